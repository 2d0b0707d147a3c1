import { createAccountStorage } from '@data/accountStorage';
import { createPersistOptions } from '@data/query/persistence';
import { createQueryClient } from '@data/query/queryClient';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { AccountContext } from '@ui/shared/context/AccountContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

function AccountScope({
  userId,
  children,
}: {
  userId: string | null;
  children: ReactNode;
}): ReactNode {
  const { keyValueStorage, sessionStore } = useServices();
  const [account] = useState(() => ({
    userId,
    storage: createAccountStorage(keyValueStorage, sessionStore, userId),
  }));
  const [persistOptions] = useState(() => createPersistOptions(account.storage));
  const [queryClient] = useState(createQueryClient);

  // The cache's garbage collection timers would keep a signed-out account's data in memory for days.
  useEffect(
    () => () => {
      if (sessionStore.getSession()?.userId !== userId) {
        // Deferred, because the screens unsubscribe after this cleanup, which restarts the timers.
        setTimeout(() => queryClient.clear(), 0);
      }
    },
    [queryClient, sessionStore, userId],
  );

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

/** Gives each account its own query cache, storage and screens, so that nothing carries over to the next. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { errorReporter, sessionStore } = useServices();
  const userId = useSyncExternalStore(
    sessionStore.subscribe,
    () => sessionStore.getSession()?.userId ?? null,
  );
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    // When the keystore cannot be read, the user signs in again.
    void sessionStore
      .restoreSession()
      .catch(errorReporter.reportError)
      .then(() => setIsSessionRestored(true));
  }, [errorReporter, sessionStore]);

  return (
    isSessionRestored && (
      <AccountScope key={userId} userId={userId}>
        {children}
      </AccountScope>
    )
  );
}
