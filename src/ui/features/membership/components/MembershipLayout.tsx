import type { Membership } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { HeroScrollView } from '@ui/shared/components/HeroScrollView';
import { Icon } from '@ui/shared/components/Icon';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { Row } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { AllowanceMeters } from '@ui/shared/membership/AllowanceMeters';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import type { Upsell } from '@ui/shared/navigation/routes';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MembershipHero } from './MembershipHero';

interface MembershipLayoutProps {
  membership: Membership;
  upsell?: Upsell;
  children: ReactNode;
}

/** The hero and the usage card, with which Membership starts on either plan. */
export function MembershipLayout({
  membership,
  upsell,
  children,
}: MembershipLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { refetch, dataUpdatedAt } = useMembershipQuery();
  const refreshControl = useRefreshControl(refetch);
  return (
    <HeroScrollView
      title={t('membership.title')}
      heroTitle={t('membership.title')}
      hero={<MembershipHero membership={membership} upsell={upsell} />}
      refreshControl={refreshControl}
    >
      <CardGroup>
        <AllowanceMeters membership={membership} />
        <Row style={styles.resetRow}>
          <Icon name="refresh" size="small" color="textSecondary" />
          <Row gap="xxs" wraps isFlexible style={styles.resetText}>
            <AppText variant="label">
              {t('membership.resets', { time: formatInstant(membership.resetsAt) })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('membership.localTime')}
            </AppText>
          </Row>
        </Row>
      </CardGroup>
      <OfflineBanner savedAtMs={dataUpdatedAt} />
      {children}
    </HeroScrollView>
  );
}

const styles = StyleSheet.create({
  resetRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  resetText: { justifyContent: 'space-between' },
});
