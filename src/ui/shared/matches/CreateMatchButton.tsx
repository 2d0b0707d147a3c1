import { useNavigation } from '@react-navigation/native';
import type { City } from '@sidefoot/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { useIsOnline } from '../hooks/useIsOnline';

/** A screen header's button that starts a match near `city`. */
export function CreateMatchButton({ city }: { city: City }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon="plus"
      label={t('common.createMatch')}
      isBordered
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('CreateMatch', { city })}
    />
  );
}
