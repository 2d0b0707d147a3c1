import { getAllowance, type Allowance, type AllowanceAction } from '@domain/membership';
import type { Membership } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Column, Row } from '../components/Stack';
import { radii, sizes, spacing, useTheme } from '../theme';

function MeterSegments({ usedCount, limit, remainingCount }: Allowance): ReactNode {
  const { colors } = useTheme();
  const fillColor = remainingCount === 0 ? colors.warningFill : colors.primary;
  return (
    <Row gap="xs">
      {Array.from({ length: limit }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < usedCount ? fillColor : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

function Meter({
  membership,
  action,
}: {
  membership: Membership;
  action: AllowanceAction;
}): ReactNode {
  const { t } = useTranslation();
  const allowance = getAllowance(membership, action);
  const { usedCount, limit, remainingCount } = allowance;
  const isUnlimited = membership.plan === 'paid';
  const name = t(`membership.meters.${action}`);
  return (
    <Column
      accessible
      aria-label={t(`membership.meters.${isUnlimited ? 'unlimitedLabel' : 'limitedLabel'}`, {
        name,
        usedCount,
        limit,
      })}
      gap="xs"
      style={styles.meter}
    >
      <Row gap="xs" style={styles.heading}>
        <AppText variant="label" color="textSecondary">
          {name}
        </AppText>
        {!isUnlimited && (
          <AppText variant="heading" color={remainingCount === 0 ? 'warning' : 'text'}>
            {t('membership.meters.fraction', { usedCount, limit })}
          </AppText>
        )}
      </Row>
      {isUnlimited ? (
        <Row wraps>
          <AppText variant="heading">{usedCount}</AppText>
          <Badge tone="success" icon="infinity" label={t('membership.meters.unlimited')} />
        </Row>
      ) : (
        <MeterSegments {...allowance} />
      )}
    </Column>
  );
}

/** A row of a CardGroup with this month's joins and creations. */
export function AllowanceMeters({ membership }: { membership: Membership }): ReactNode {
  return (
    <Row gap="xxl" wraps style={styles.meters}>
      <Meter membership={membership} action="join" />
      <Meter membership={membership} action="create" />
    </Row>
  );
}

const styles = StyleSheet.create({
  meters: { padding: spacing.lg, paddingTop: spacing.md },
  meter: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' },
  heading: { alignItems: 'baseline', justifyContent: 'space-between' },
  segment: { flex: 1, height: sizes.bar, borderRadius: radii.full },
});
