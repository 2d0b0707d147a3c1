import type { BillingPeriod, Membership } from '@sidefoot/api-contract';
import { ActionBar } from '@ui/shared/components/ActionBar';
import type { Upsell } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useProductsQuery } from '../hooks/useProductsQuery';
import { BenefitList } from './BenefitList';
import { MembershipLayout } from './MembershipLayout';
import { ProductPicker } from './ProductPicker';
import { PurchaseTerms } from './PurchaseTerms';
import { SubscribeButton } from './SubscribeButton';

/** At the default font scale. In a shorter window, pinned terms would leave too little room to scroll. */
const MIN_HEIGHT_FOR_PINNED_TERMS = 700;

export function Paywall({
  membership,
  upsell,
}: {
  membership: Membership;
  upsell?: Upsell;
}): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const productsQuery = useProductsQuery();
  const [selectedPlan, setSelectedPlan] = useState<BillingPeriod>('yearly');
  const products = productsQuery.data ?? [];
  const product = products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  const areTermsPinned = product !== undefined && height / fontScale >= MIN_HEIGHT_FOR_PINNED_TERMS;

  return (
    <>
      <MembershipLayout membership={membership} upsell={upsell}>
        <BenefitList plan="free" />
        <ProductPicker
          query={productsQuery}
          selectedPlan={product?.plan}
          onSelect={setSelectedPlan}
        />
        {!areTermsPinned && <PurchaseTerms product={product} />}
      </MembershipLayout>
      {product && (
        <ActionBar>
          <SubscribeButton product={product} />
          {areTermsPinned && <PurchaseTerms product={product} />}
        </ActionBar>
      )}
    </>
  );
}
