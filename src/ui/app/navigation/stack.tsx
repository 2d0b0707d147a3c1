import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { IconButton } from '@ui/shared/components/IconButton';
import type { RootStackParamList } from '@ui/shared/navigation/routes';
import { typography } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const Stack = createNativeStackNavigator<RootStackParamList>();

function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />;
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontSize: typography.bodyStrong.fontSize,
    fontWeight: typography.bodyStrong.fontWeight,
  },
  headerBackButtonDisplayMode: 'minimal',
  // The long-press menu of iOS's back button would bypass useDiscardGuard.
  headerBackButtonMenuEnabled: false,
};

/** Looks like a modal but is a pushed screen: on iOS a native modal would cover sheets and toasts. */
export function createModalOptions(title: string): NativeStackNavigationOptions {
  return {
    title,
    animation: 'slide_from_bottom',
    gestureEnabled: false,
    headerLeft: () => <CloseButton />,
  };
}
