import type { Product } from '@domain/Billing';
import { getYearlySavingPercent } from '@domain/membership';
import type { BillingPeriod } from '@sidefoot/api-contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Notice } from '@ui/shared/components/Notice';
import { SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Row } from '@ui/shared/components/Stack';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductCard } from './ProductCard';

interface ProductPickerProps {
  query: UseQueryResult<Product[]>;
  selectedPlan?: BillingPeriod;
  onSelect: (plan: BillingPeriod) => void;
}

export function ProductPicker({ query, selectedPlan, onSelect }: ProductPickerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const products = query.data;

  if (products) {
    return (
      <Row
        role="radiogroup"
        aria-label={t('membership.products.label')}
        gap="md"
        wraps
        style={styles.cards}
      >
        {products.map(product => (
          <ProductCard
            key={product.plan}
            product={product}
            savingPercent={product.plan === 'yearly' ? getYearlySavingPercent(products) : 0}
            isSelected={product.plan === selectedPlan}
            onPress={() => onSelect(product.plan)}
          />
        ))}
      </Row>
    );
  }
  if (!isOnline) {
    return <Notice message={t('membership.products.offline')} />;
  }
  if (query.isError) {
    return (
      <Card>
        <AppText color="textSecondary" isCentered>
          {t('membership.products.loadError')}
        </AppText>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          isCompact
          onPress={query.refetch}
        />
      </Card>
    );
  }
  return <SkeletonBlock height={sizes.logo} radius="card" />;
}

const styles = StyleSheet.create({ cards: { alignItems: 'stretch' } });
