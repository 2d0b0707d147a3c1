import { fetchCurrentUser } from '@data/endpoints/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNativeViews, type RemoteImageProps } from '../context/NativeViewsContext';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';

interface ProtectedImageProps extends Pick<RemoteImageProps, 'resizeMode'> {
  /** A path on the API. */
  path: string;
}

function ImageLoader({ path, resizeMode }: ProtectedImageProps): ReactNode {
  const { api, sessionStore } = useServices();
  const { RemoteImage } = useNativeViews();
  // Held in state, so that a token refresh does not reload the images that are already shown.
  const [accessToken, setAccessToken] = useState(sessionStore.getSession()?.accessToken);

  /** An image error carries no status. Any API request refreshes an expired token. */
  async function retryWithCurrentToken(): Promise<void> {
    await Promise.allSettled([fetchCurrentUser(api)]);
    setAccessToken(sessionStore.getSession()?.accessToken);
  }

  return (
    <RemoteImage
      uri={api.apiUrl + path}
      authorization={`Bearer ${accessToken}`}
      key={accessToken}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onError={retryWithCurrentToken}
    />
  );
}

/** Fills its parent with an image that needs the access token. The parent's content shows until it loads. */
export function ProtectedImage(props: ProtectedImageProps): ReactNode {
  const isOnline = useIsOnline();
  // The key restarts loading in a recycled list cell, and when the network returns.
  return <ImageLoader key={`${props.path}:${isOnline}`} {...props} />;
}
