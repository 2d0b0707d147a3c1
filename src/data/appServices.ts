import type { AppDependencies } from '@domain/AppDependencies';

import { eraseAccountData } from './accountStorage';
import { ApiClient } from './api/ApiClient';
import { ConnectivityMonitor } from './api/ConnectivityMonitor';
import { SessionStore } from './api/SessionStore';
import { ignoreRequestFailure, stopPushDelivery } from './pushDelivery';
import { RealtimeClient } from './realtime/RealtimeClient';

/** The dependencies, and the objects that live as long as the app. None of them needs React. */
export interface AppServices extends AppDependencies {
  api: ApiClient;
  connectivityMonitor: ConnectivityMonitor;
  realtime: RealtimeClient;
  sessionStore: SessionStore;
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const { apiUrl, errorReporter, keyValueStorage, networkMonitor, secureStorage } = dependencies;
  const sessionStore = new SessionStore(secureStorage);
  const connectivityMonitor = new ConnectivityMonitor(apiUrl, networkMonitor);
  const api = new ApiClient(apiUrl, sessionStore, () => void connectivityMonitor.probeServer());

  sessionStore.subscribe(() => {
    if (!sessionStore.getSession()) {
      eraseAccountData(keyValueStorage).catch(errorReporter.reportError);
      stopPushDelivery({ ...dependencies, api, sessionStore })
        .catch(ignoreRequestFailure)
        .catch(errorReporter.reportError);
    }
  });

  return {
    ...dependencies,
    api,
    connectivityMonitor,
    realtime: new RealtimeClient(api),
    sessionStore,
  };
}
