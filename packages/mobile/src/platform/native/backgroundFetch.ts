// Periodic background execution: BGTaskScheduler on iOS, JobScheduler on Android.
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetchService } from '../notifications';

/** The system throttles an app whose task does not report completion, so a failed task does too. */
async function runTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch {
    // Usually a lost connection. The next run retries, and there is no user to tell.
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundFetch: BackgroundFetchService = {
  start: task =>
    BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    ).then(
      status => status === BackgroundFetch.STATUS_AVAILABLE,
      // iOS rejects when Background App Refresh is off.
      () => false,
    ),

  async stop() {
    await BackgroundFetch.stop();
  },
};

/**
 * Registers the task that Android runs in place of `start`'s once the app has been closed. No
 * component is mounted then, so call this from index.js.
 */
export function registerHeadlessFetchTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
