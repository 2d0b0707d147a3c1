import type { Product } from '@domain/Billing';
import { AppText } from '@ui/shared/components/AppText';
import { LegalLinks } from '@ui/shared/components/LegalLinks';
import { Column, Row } from '@ui/shared/components/Stack';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RestoreButton } from './RestoreButton';

/** What the stores require on a paywall: the renewal terms, Restore, and the legal links. */
export function PurchaseTerms({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      {product && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`membership.products.${product.plan}.terms`, { displayPrice: product.displayPrice })}
        </AppText>
      )}
      <Row wraps style={styles.links}>
        <RestoreButton />
        <LegalLinks />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already supply the bottom padding.
  links: { justifyContent: 'center', rowGap: 0, marginBottom: -spacing.md },
});
