import type { City } from '@sidefoot/api-contract';
import { MAX_MAP_MATCHES } from '@sidefoot/api-contract/constants';
import { LocationFailureCard } from '@ui/shared/cities/LocationFailureCard';
import { useCityLocator } from '@ui/shared/cities/useCityLocator';
import { IconButton } from '@ui/shared/components/IconButton';
import { Notice } from '@ui/shared/components/Notice';
import { Column, Row } from '@ui/shared/components/Stack';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { sizes, spacing, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

interface MapControlsProps {
  isLoading: boolean;
  isTruncated: boolean;
  onLocate: (city: City) => void;
}

export function MapControls({ isLoading, isTruncated, onLocate }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { locateCity, isLocating, failure, clearFailure } = useCityLocator(onLocate);
  return (
    <Row style={styles.controls}>
      <Column isFlexible>
        {failure ? (
          <LocationFailureCard failure={failure} onDismiss={clearFailure} />
        ) : (
          isTruncated && <Notice message={t('discover.map.truncated', { max: MAX_MAP_MATCHES })} />
        )}
      </Column>
      {(isLoading || isLocating) && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t('cities.location.action')}
        isBordered
        isDisabled={isLocating || !isOnline}
        onPress={locateCity}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  spinner: { height: sizes.iconButton },
});
