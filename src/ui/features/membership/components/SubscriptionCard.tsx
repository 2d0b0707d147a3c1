import { MANAGE_SUBSCRIPTION_URL } from '@domain/membership';
import type { Membership } from '@sidefoot/api-contract';
import { CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Notice } from '@ui/shared/components/Notice';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** Renders nothing on the free plan. */
export function SubscriptionCard({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const showError = useShowError();
  if (!membership.subscription || !membership.planExpiresAt) {
    return null;
  }
  const { billingPeriod, renewalStatus } = membership.subscription;
  const time = formatInstant(membership.planExpiresAt);
  return (
    <>
      {renewalStatus === 'grace_period' && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('membership.renewal.gracePeriodNotice', { time })}
        />
      )}
      <CardGroup>
        <ListRow
          icon={renewalStatus === 'renewing' ? 'autorenew' : 'clock-outline'}
          title={t(`membership.products.${billingPeriod}.subscription`)}
          subtitle={t(`membership.renewal.${renewalStatus}`, { time })}
        />
        <ListRow
          icon="star-circle-outline"
          title={t('membership.renewal.manage')}
          subtitle={t('membership.renewal.manageHint')}
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => Linking.openURL(MANAGE_SUBSCRIPTION_URL).catch(showError)}
        />
      </CardGroup>
    </>
  );
}
