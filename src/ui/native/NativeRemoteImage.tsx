import type { RemoteImageProps } from '@ui/shared/context/NativeViewsContext';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function NativeRemoteImage({
  uri,
  authorization,
  ...imageProps
}: RemoteImageProps): ReactNode {
  // An array, because Android drops the headers of an object source.
  return <Image {...imageProps} source={[{ uri, headers: { Authorization: authorization } }]} />;
}
