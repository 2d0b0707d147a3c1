import { discardBlockableContent } from '@data/query/discardBlockableContent';
import { useQueryClient } from '@tanstack/react-query';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useEffect, useRef } from 'react';

/**
 * Discards cached content when the user's blocks change. The version is persisted with the cache,
 * so this also covers a block that was made on another device while the app was closed.
 */
export function useBlockListSync(): void {
  const queryClient = useQueryClient();
  const { blockListVersion } = useCurrentUser();
  const cachedVersion = useRef(blockListVersion);

  useEffect(() => {
    if (cachedVersion.current !== blockListVersion) {
      cachedVersion.current = blockListVersion;
      void discardBlockableContent(queryClient);
    }
  }, [queryClient, blockListVersion]);
}
