import type { Group } from '@sidefoot/api-contract';
import { Badge } from '@ui/shared/components/Badge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function GroupRoleBadge({ group: { viewerRole } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  if (viewerRole === 'owner') {
    return <Badge tone="primary" label={t('groups.owner')} />;
  }
  return (
    viewerRole === 'member' && <Badge tone="success" icon="check" label={t('groups.joined')} />
  );
}
