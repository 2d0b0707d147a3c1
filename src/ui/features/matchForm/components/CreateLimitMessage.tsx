import { CenteredScreen } from '@ui/shared/components/CenteredScreen';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CreateLimitMessageProps {
  resetsAt: string;
  onUpgrade: () => void;
}

export function CreateLimitMessage({ resetsAt, onUpgrade }: CreateLimitMessageProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { formatInstant } = useFormatters();
  const messageKey = billing.isAvailable ? 'create.message' : 'messageWithoutStore';
  return (
    <CenteredScreen>
      <EmptyState
        icon="lock-outline"
        tone="warning"
        title={t('membership.limits.create.title')}
        message={t(`membership.limits.${messageKey}`, { time: formatInstant(resetsAt) })}
        action={{ label: t('membership.limits.action'), onPress: onUpgrade }}
      />
    </CenteredScreen>
  );
}
