import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../components/Badge';

export function PlusBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="success" icon="lock-outline" label={t('membership.shortPlans.paid')} />;
}
