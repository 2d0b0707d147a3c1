import { CenteredScreen } from '@ui/shared/components/CenteredScreen';
import { EmptyState } from '@ui/shared/components/EmptyState';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.unexpected')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </CenteredScreen>
  );
}
