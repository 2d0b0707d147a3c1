import { deleteComment, deletePost } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { Comment, Group, Post } from '@sidefoot/api-contract';
import { ActionSheet, type SheetAction } from '@ui/shared/components/ActionSheet';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useSafetyActions } from '@ui/shared/safety/useSafetyActions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type MenuTarget = { type: 'post'; content: Post } | { type: 'comment'; content: Comment };

interface ContentMenuProps {
  group: Group;
  /** The sheet is open while this is set. */
  target: MenuTarget | undefined;
  /** On a post's own screen, the post's author. */
  threadAuthorId?: string;
  onClose: () => void;
  onPostDeleted?: () => void;
}

/** The options of a post or a comment. A screen has one, because list cells are recycled. */
export function ContentMenu({
  group,
  target,
  threadAuthorId,
  onClose,
  onPostDeleted,
}: ContentMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const listSafetyActions = useSafetyActions();
  const askConfirmation = useConfirm();
  const deleteMutation = useApiMutation(
    queryKeys.allGroups,
    async (api, { type, content }: MenuTarget) => {
      if (type === 'comment') {
        return deleteComment(api, content.id);
      }
      await deletePost(api, content.id);
      onPostDeleted?.();
    },
  );

  function confirmDeletion(menuTarget: MenuTarget): void {
    const { type } = menuTarget;
    askConfirmation({
      title: t(`groups.${type}.deleteTitle`),
      message: t(`groups.${type}.deleteMessage`),
      confirmLabel: t(`groups.${type}.delete`),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(menuTarget),
    });
  }

  function listActions(menuTarget: MenuTarget): SheetAction[] {
    const { type, content } = menuTarget;
    const actions: SheetAction[] = [
      {
        icon: 'account-outline',
        title: t('chat.viewProfile'),
        subtitle: content.author.displayName,
        onPress: () => navigation.navigate('PlayerProfile', { userId: content.authorId }),
      },
    ];
    if (content.authorId === userId || group.viewerRole === 'owner') {
      actions.push({
        icon: 'delete-outline',
        title: t(`groups.${type}.delete`),
        isDestructive: true,
        isDisabled: !isOnline,
        onPress: () => confirmDeletion(menuTarget),
      });
    }
    return actions.concat(
      listSafetyActions({
        target: { targetType: type, targetId: content.id },
        author: content.author,
        closesScreenOnBlock: content.authorId === threadAuthorId,
      }),
    );
  }

  return (
    <ActionSheet
      isOpen={target !== undefined}
      title={t(`groups.${target?.type ?? 'post'}.title`)}
      actions={target ? listActions(target) : []}
      onClose={onClose}
    />
  );
}
