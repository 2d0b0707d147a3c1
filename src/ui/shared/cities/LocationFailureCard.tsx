import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText } from '../components/AlertText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';
import { createThemedStyles, radii, spacing } from '../theme';
import type { LocationFailure } from './useCityLocator';

interface LocationFailureCardProps {
  failure: LocationFailure;
  onDismiss: () => void;
}

export function LocationFailureCard({ failure, onDismiss }: LocationFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showError = useShowError();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.card}>
      <Column gap="sm" isFlexible style={styles.content}>
        <AlertText variant="label" color="warning">
          {t(`cities.location.failures.${failure}`)}
        </AlertText>
        {failure === 'blocked' && (
          <Button
            variant="secondary"
            isCompact
            label={t('cities.location.openSettings')}
            onPress={() => permissions.openSystemSettings().catch(showError)}
          />
        )}
      </Column>
      <IconButton
        icon="close"
        color="warning"
        label={t('cities.location.dismiss')}
        onPress={onDismiss}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'flex-start',
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  content: { alignItems: 'flex-start', paddingVertical: spacing.md, paddingLeft: spacing.lg },
}));
