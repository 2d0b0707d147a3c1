import { queryKeys } from '@data/query/queryKeys';
import type { Match } from '@sidefoot/api-contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useEffect } from 'react';

const HAS_PROMPTED_KEY = 'hasPromptedForPush';

/** Asks once, when the user is first on a roster. Both a join and a creation end on Match detail. */
export function usePushPermissionPrompt({ viewerState }: Match): void {
  const { errorReporter, push } = useServices();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const isOnRoster = viewerState !== null && viewerState !== 'removed';

  useEffect(() => {
    async function requestPermissionOnce(): Promise<void> {
      if ((await storage.getItem(HAS_PROMPTED_KEY)) === null) {
        await storage.setItem(HAS_PROMPTED_KEY, 'true');
        await push.requestPermission();
        await queryClient.invalidateQueries({ queryKey: queryKeys.permission('notifications') });
      }
    }
    if (isOnRoster) {
      requestPermissionOnce().catch(errorReporter.reportError);
    }
  }, [errorReporter, isOnRoster, push, queryClient, storage]);
}
