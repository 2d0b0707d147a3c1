import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { AppServices } from '../../appServices';
import { ignoreRequestFailure, showQueuedPushes } from '../../pushDelivery';

/** Android's shortest interval. The system may run the task less often. */
const POLL_INTERVAL_MINUTES = 15;

/** Call it from the entry file: after the app is terminated, Android runs that file without the UI. */
export function registerBackgroundPoll(services: AppServices): void {
  if (Platform.OS !== 'android') {
    return;
  }
  const { reportError } = services.errorReporter;

  async function runTask(taskId: string, hasTimedOut: boolean): Promise<void> {
    if (!hasTimedOut) {
      await showQueuedPushes(services).catch(ignoreRequestFailure).catch(reportError);
    }
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) => runTask(taskId, timeout));
  BackgroundFetch.configure(
    {
      minimumFetchInterval: POLL_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void runTask(taskId, false),
    taskId => void runTask(taskId, true),
  ).catch(reportError);
}
