import { hasErrorCode } from '@data/api/errors';
import { deliverPurchase, deliverPurchases } from '@data/purchases';
import { queryKeys } from '@data/query/queryKeys';
import type { PurchaseResult } from '@domain/Billing';
import type { BillingPeriod } from '@sidefoot/api-contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useTranslation } from 'react-i18next';

import { refetchPlan } from '../refetchPlan';

/** `undelivered` means that the store has charged the user and the server has not confirmed it. */
type PurchaseOutcome = PurchaseResult['status'] | 'failed' | 'undelivered' | 'linkedToOtherAccount';

/** After a charge, it fails only when the server rejects the transaction, which no retry would change. */
export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, BillingPeriod> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const userId = useCurrentUser().id;

  async function purchasePlan(plan: BillingPeriod): Promise<PurchaseOutcome> {
    const result = await services.billing.purchase(plan, userId).catch((error: unknown) => {
      services.errorReporter.reportError(error);
      return { status: 'failed' } as const;
    });
    if (result.status !== 'purchased') {
      return result.status;
    }
    try {
      queryClient.setQueryData(
        queryKeys.membership,
        await deliverPurchase(services, result.purchase),
      );
    } catch (error) {
      if (
        hasErrorCode(error, 'invalid_transaction') ||
        hasErrorCode(error, 'purchase_linked_to_other_account')
      ) {
        throw error;
      }
      return 'undelivered';
    }
    showToast(t('membership.purchase.purchased'));
    return 'purchased';
  }

  /** The store would renew its account's earlier subscription, whichever Sidefoot account owns it. */
  async function subscribeToPlan(plan: BillingPeriod): Promise<PurchaseOutcome> {
    switch (await deliverPurchases(services, await services.billing.listLatestPurchases())) {
      case 'linkedToOtherAccount':
        return 'linkedToOtherAccount';
      case 'restored':
        showToast(t('membership.restore.restored'));
        return 'purchased';
      case 'nothingFound':
        return purchasePlan(plan);
    }
  }

  return useMutation({ mutationFn: subscribeToPlan, onSettled: () => refetchPlan(queryClient) });
}
