import type { Plan } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Column, Row } from '@ui/shared/components/Stack';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'alerts', icon: 'bell-ring-outline' },
  { name: 'saved', icon: 'heart-outline' },
  { name: 'insights', icon: 'chart-bar' },
  { name: 'templates', icon: 'repeat' },
  { name: 'attendance', icon: 'clipboard-check-outline' },
] as const;

export function BenefitList({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.list}>
      <AppText role="heading" variant="heading">
        {t(`membership.benefits.${plan}`)}{' '}
        <AppText variant="heading" color="primary">
          {t('membership.plans.paid')}
        </AppText>
      </AppText>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="primary" />
          <AppText>{t(`membership.benefits.${name}`)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: spacing.sm } });
