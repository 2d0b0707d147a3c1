import { NetworkError } from '@data/api/errors';
import { deliverPurchases } from '@data/purchases';
import type { Purchase } from '@domain/Billing';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsForeground } from '@ui/shared/hooks/useIsForeground';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import { useEffect } from 'react';

import { refetchPlan } from '../refetchPlan';

/** Sends the store's purchases to the server when they change, and whenever the app comes online or to the foreground. */
export function useMembershipSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // An observed query is refetched when it is invalidated, so no screen opens on an outdated allowance.
  useMembershipQuery();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const { billing, errorReporter } = services;

    async function syncPurchases(changedPurchase?: Purchase): Promise<void> {
      try {
        const purchases = changedPurchase ? [changedPurchase] : await billing.listPurchases();
        if (purchases.length > 0) {
          await deliverPurchases(services, purchases).finally(() => refetchPlan(queryClient));
        }
      } catch (error) {
        // An undelivered purchase stays unfinished, so the next sync sends it again.
        if (!(error instanceof NetworkError)) {
          errorReporter.reportError(error);
        }
      }
    }

    void syncPurchases();
    return billing.onEntitlementChange(purchase => void syncPurchases(purchase));
  }, [services, queryClient, isOnline, isForeground]);
}
