import { getRegionAround } from '@domain/maps';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { Column } from '@ui/shared/components/Stack';
import { useNativeViews } from '@ui/shared/context/NativeViewsContext';
import { sendPickedPin } from '@ui/shared/navigation/pickers';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPinNearCity } from '../pinRule';

const CITY_RADIUS_KM = 6;
const PIN_RADIUS_KM = 1;

export function VenuePinScreen({ navigation, route }: ScreenProps<'VenuePin'>): ReactNode {
  const { pickerId, city, pin: formPin } = route.params;
  const { t } = useTranslation();
  const { MapView } = useNativeViews();
  // The form's pin can be left over from another city.
  const initialPin = formPin && isPinNearCity(formPin, city) ? formPin : null;
  const [pin, setPin] = useState(initialPin);
  const isTooFar = pin !== null && !isPinNearCity(pin, city);

  function confirmPin(): void {
    sendPickedPin(pickerId, pin);
    navigation.goBack();
  }

  return (
    <Column isFlexible>
      <Column isFlexible>
        {MapView && (
          <MapView
            region={
              initialPin
                ? getRegionAround(initialPin, PIN_RADIUS_KM)
                : getRegionAround(city, CITY_RADIUS_KM)
            }
            markers={[
              {
                id: 'pin',
                position: pin ?? city,
                accessibilityLabel: t('venues.pin.marker'),
                onDragEnd: setPin,
              },
            ]}
            onPress={setPin}
          />
        )}
      </Column>
      <ActionBar
        hint={isTooFar ? t('venues.pin.tooFar', { city: city.name }) : t('venues.pin.instruction')}
      >
        <Button
          label={t('venues.pin.confirm')}
          isDisabled={!pin || isTooFar}
          onPress={confirmPin}
        />
      </ActionBar>
    </Column>
  );
}
