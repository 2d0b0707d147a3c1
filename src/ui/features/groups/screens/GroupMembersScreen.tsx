import { fetchGroupMembers, removeGroupMember } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import type { Author } from '@sidefoot/api-contract';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { ProfileAvatarButton } from '@ui/shared/components/ProfileAvatarButton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroupQuery } from '../hooks/useGroupQuery';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const askConfirmation = useConfirm();
  const { data: group } = useGroupQuery(groupId);
  const query = usePagedQuery({
    queryKey: queryKeys.groupMembers(groupId),
    fetchPage: cursor => fetchGroupMembers(api, groupId, cursor),
  });
  const removeMutation = useApiMutation(queryKeys.allGroups, (client, userId: string) =>
    removeGroupMember(client, groupId, userId),
  );

  function confirmRemoval({ userId, displayName }: Author): void {
    askConfirmation({
      title: t('groups.members.removeTitle', { name: displayName }),
      message: t('groups.members.removeMessage'),
      confirmLabel: t('groups.members.remove'),
      isDestructive: true,
      onConfirm: () => removeMutation.mutate(userId),
    });
  }

  function renderTrailing(member: Author): ReactNode {
    if (member.userId === group?.ownerId) {
      return <Badge tone="primary" label={t('groups.owner')} />;
    }
    return (
      group?.viewerRole === 'owner' && (
        <Button
          variant="secondary"
          isCompact
          label={t('groups.members.remove')}
          accessibilityLabel={t('groups.members.removeLabel', { name: member.displayName })}
          isLoading={removeMutation.isPending && removeMutation.variables === member.userId}
          requiresNetwork
          onPress={() => confirmRemoval(member)}
        />
      )
    );
  }

  return (
    <>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <PagedRowList
        query={query}
        getKey={member => member.userId}
        emptyState={<EmptyState icon="account-group" title={t('groups.members.empty')} />}
        renderRow={member => (
          <ListRow
            leading={<ProfileAvatarButton player={member} />}
            title={member.displayName}
            subtitle={member.isBlocked ? t('safety.blockedLabel') : undefined}
            trailing={renderTrailing(member)}
          />
        )}
      />
    </>
  );
}
