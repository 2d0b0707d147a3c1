import type { RemoteImageProps } from '@ui/shared/context/NativeViewsContext';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Image } from 'react-native';

async function fetchObjectUrl(uri: string, authorization: string): Promise<string> {
  const response = await fetch(uri, { headers: { authorization } });
  if (!response.ok) {
    throw new Error(`Image request failed (status=${response.status})`);
  }
  return URL.createObjectURL(await response.blob());
}

/** A browser's image element cannot send a header, so this fetches the file first. */
export function BrowserRemoteImage({
  uri,
  authorization,
  onError,
  ...imageProps
}: RemoteImageProps): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    fetchObjectUrl(uri, authorization).then(setObjectUrl, () => reportFailure());
  }, [uri, authorization]);

  return objectUrl && <Image {...imageProps} source={{ uri: objectUrl }} />;
}
