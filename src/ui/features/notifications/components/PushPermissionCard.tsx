import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePermission } from '@ui/shared/hooks/usePermission';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Renders nothing unless the user can still turn push on. */
export function PushPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission('notifications');
  const showError = useShowError();
  if (status !== 'denied' && status !== 'blocked') {
    return null;
  }
  const enablePush = (): Promise<unknown> =>
    status === 'blocked' ? permissions.openSystemSettings() : requestPermission();

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{t('notifications.pushOff.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('notifications.pushOff.message')}
          </AppText>
        </Column>
        <Button
          isCompact
          variant="secondary"
          label={t(`notifications.pushOff.actions.${status}`)}
          onPress={() => enablePush().catch(showError)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
