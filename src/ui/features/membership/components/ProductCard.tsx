import type { Product } from '@domain/Billing';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

/** At the default font scale. With larger text the cards wrap, so that no price is broken. */
const MIN_CARD_WIDTH = 130;

interface ProductCardProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductCard({
  product,
  savingPercent,
  isSelected,
  onPress,
}: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { plan, displayPrice, displayPricePerMonth } = product;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.card,
        isSelected && styles.selected,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
      ]}
      onPress={onPress}
    >
      <Row>
        <AppText variant="label" isFlexible>
          {t(`membership.products.${plan}.name`)}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </Row>
      <AppText variant="title">{displayPrice}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`membership.products.${plan}.period`, { displayPricePerMonth })}
      </AppText>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <Badge
            tone="primary"
            label={t('membership.products.saving', { percent: savingPercent })}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  saving: { position: 'absolute', top: -sizes.badge / 2, right: spacing.xxxl },
}));
