import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { PushGateway } from '../notifications';

const TASK_NAME = 'synchronize';
const MIN_INTERVAL_MINUTES = 15;

const listeners = new Set<() => Promise<void>>();

// The task is defined at module scope because a background launch runs the bundle without mounting a component.
defineTask(TASK_NAME, async () => {
  const results = await Promise.allSettled([...listeners].map((listener) => listener()));
  return results.some(({ status }) => status === 'rejected')
    ? BackgroundTaskResult.Failed
    : BackgroundTaskResult.Success;
});

/** Uses no push service: each run of the OS's periodic background task counts as a message. */
export const pushGateway: PushGateway = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),

  onMessage(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
