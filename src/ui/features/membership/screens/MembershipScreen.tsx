import { CardGroup } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '../components/BenefitList';
import { MembershipLayout } from '../components/MembershipLayout';
import { MembershipSkeleton } from '../components/MembershipSkeleton';
import { Paywall } from '../components/Paywall';
import { RestoreButton } from '../components/RestoreButton';
import { SubscriptionCard } from '../components/SubscriptionCard';

export function MembershipScreen({ navigation, route }: ScreenProps<'Membership'>): ReactNode {
  const upsell = route.params?.upsell;
  const { t } = useTranslation();
  const { billing } = useServices();
  const query = useMembershipQuery();

  const plan = query.data?.plan;
  const previousPlan = useRef(plan);
  useEffect(() => {
    const isUpgraded = previousPlan.current === 'free' && plan === 'paid';
    previousPlan.current = plan;
    if (upsell && isUpgraded && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, plan, upsell]);

  return (
    <QueryContent query={query} skeleton={<MembershipSkeleton />}>
      {membership =>
        plan === 'free' && billing.isAvailable ? (
          <Paywall membership={membership} upsell={upsell} />
        ) : (
          <MembershipLayout membership={membership} upsell={upsell}>
            <SubscriptionCard membership={membership} />
            {plan === 'free' && (
              <CardGroup>
                <EmptyState
                  icon="cellphone-off"
                  tone="neutral"
                  title={t('membership.unavailable.title')}
                  message={t('membership.unavailable.message')}
                />
              </CardGroup>
            )}
            <BenefitList plan={membership.plan} />
            {billing.isAvailable && <RestoreButton />}
          </MembershipLayout>
        )
      }
    </QueryContent>
  );
}
