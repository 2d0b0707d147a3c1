import { leaveGroup } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import { isGroupMember } from '@domain/groups';
import { useNavigation } from '@react-navigation/native';
import type { Group } from '@sidefoot/api-contract';
import type { SheetAction } from '@ui/shared/components/ActionSheet';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { HeaderMenu } from '@ui/shared/components/HeaderMenu';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function GroupMenu({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const askConfirmation = useConfirm();
  const leaveMutation = useApiMutation(queryKeys.allGroups, api => leaveGroup(api, group.id));
  const isOwner = group.viewerRole === 'owner';

  function confirmLeaving(): void {
    const roleMessage = t(isOwner ? 'groups.leave.owner' : 'groups.leave.member');
    askConfirmation({
      title: t('groups.leave.title', { name: group.name }),
      message: group.memberCount === 1 ? t('groups.leave.lastMember') : roleMessage,
      confirmLabel: t('groups.leave.confirm'),
      isDestructive: true,
      onConfirm: leaveMutation.mutate,
    });
  }

  const actions: SheetAction[] = [
    {
      icon: 'account-group',
      title: t('groups.members.title'),
      onPress: () => navigation.navigate('GroupMembers', { groupId: group.id }),
    },
  ];
  if (isOwner) {
    actions.push({
      icon: 'pencil-outline',
      title: t('groups.form.editTitle'),
      onPress: () => navigation.navigate('EditGroup', { group }),
    });
  }
  if (isGroupMember(group)) {
    actions.push({
      icon: 'logout',
      title: t('groups.leave.action'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: confirmLeaving,
    });
  }
  return <HeaderMenu label={t('groups.options')} title={group.name} actions={actions} />;
}
