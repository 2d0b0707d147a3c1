import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';
import { createDeepLinkAction, getDeepLinkPath } from '../navigation/deepLinks';

/** Returns a function that opens a share link inside the app, and passes any other URL to the system. */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const showError = useShowError();
  return url => {
    const path = getDeepLinkPath(url, apiUrl);
    const action = path && createDeepLinkAction(path);
    if (action) {
      navigation.dispatch(action);
    } else {
      Linking.openURL(url).catch(showError);
    }
  };
}
