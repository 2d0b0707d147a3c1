import { useNavigation } from '@react-navigation/native';
import type { City } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Stack';
import { FormField } from '@ui/shared/forms/FormField';
import { MapThumbnail } from '@ui/shared/maps/MapThumbnail';
import { usePinPickerId } from '@ui/shared/navigation/pickers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PinFieldProps {
  city: City;
  pin: Coordinates | null;
  error?: string;
  onChange: (pin: Coordinates | null) => void;
}

export function PinField({ city, pin, error, onChange }: PinFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickerId = usePinPickerId(onChange);
  return (
    <FormField label={t('venues.pin.label')} error={error}>
      <Card>
        <Row gap="md">
          <MapThumbnail position={pin ?? city} hasPin={pin !== null} />
          <Column gap="sm" isFlexible>
            {!pin && (
              <AppText variant="caption" color="textSecondary">
                {t('venues.pin.hint')}
              </AppText>
            )}
            <Button
              variant="secondary"
              isCompact
              icon="map-marker"
              label={t(pin ? 'venues.pin.move' : 'venues.pin.place')}
              onPress={() => navigation.navigate('VenuePin', { pickerId, city, pin })}
            />
            {pin && (
              <Button
                variant="text"
                isCompact
                label={t('venues.pin.remove')}
                onPress={() => onChange(null)}
              />
            )}
          </Column>
        </Row>
      </Card>
    </FormField>
  );
}
