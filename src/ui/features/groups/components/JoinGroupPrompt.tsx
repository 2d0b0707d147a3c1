import { joinGroup } from '@data/endpoints/groups';
import { queryKeys } from '@data/query/queryKeys';
import type { Group } from '@sidefoot/api-contract';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What a user who is not a member sees instead of a composer. */
export function JoinGroupPrompt({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const joinMutation = useApiMutation(queryKeys.allGroups, api => joinGroup(api, group.id));
  if (group.viewerRole === 'removed') {
    return <Notice icon="lock-outline" message={t('groups.removedNotice')} />;
  }
  return (
    <Button
      label={t('groups.joinGroup')}
      isLoading={joinMutation.isPending}
      requiresNetwork
      onPress={joinMutation.mutate}
    />
  );
}
