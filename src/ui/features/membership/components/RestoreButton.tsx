import { deliverPurchases } from '@data/purchases';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Button } from '@ui/shared/components/Button';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { refetchPlan } from '../refetchPlan';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showError = useShowError();

  async function restorePurchases(): Promise<void> {
    const purchases = await services.billing.restore();
    if (purchases) {
      showToast(t(`membership.restore.${await deliverPurchases(services, purchases)}`));
    }
  }
  const restoreMutation = useMutation({
    mutationFn: restorePurchases,
    onError: showError,
    onSettled: () => refetchPlan(queryClient),
  });

  return (
    <Button
      variant="text"
      label={t('membership.restore.action')}
      isCompact
      isLoading={restoreMutation.isPending}
      requiresNetwork
      onPress={restoreMutation.mutate}
    />
  );
}
