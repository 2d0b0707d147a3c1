import type { Product } from '@domain/Billing';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { getErrorMessage } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchaseMutation } from '../hooks/usePurchaseMutation';

const NOTICE_STYLES = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  undelivered: { tone: 'warning', icon: 'cloud-off-outline' },
  linkedToOtherAccount: { tone: 'warning', icon: 'alert-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** Buys the product, and explains a purchase that has not granted the plan. */
export function SubscribeButton({
  product: { plan, displayPrice },
}: {
  product: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { data: outcome, error, isPending, mutate: purchasePlan } = usePurchaseMutation();
  return (
    <>
      {error && <Notice {...NOTICE_STYLES.failed} message={getErrorMessage(error)} />}
      {outcome && outcome !== 'purchased' && outcome !== 'cancelled' && (
        <Notice {...NOTICE_STYLES[outcome]} message={t(`membership.purchase.${outcome}`)} />
      )}
      <Button
        label={t(`membership.products.${plan}.subscribe`, { displayPrice })}
        isLoading={isPending}
        requiresNetwork
        onPress={() => purchasePlan(plan)}
      />
    </>
  );
}
