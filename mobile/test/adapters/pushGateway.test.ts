import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { pushGateway } from '../../src/adapters/native/pushGateway';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// Importing the module defines the task, as a headless launch requires.
const [taskName, runTask] = defineTask.mock.lastCall;

test('register schedules the defined task at the shortest interval', async () => {
  await pushGateway.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task succeeds only after the listener has finished', async () => {
  let isFinished = false;
  const unsubscribe = pushGateway.onMessage(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isFinished = true;
  });

  const result = await runTask();
  unsubscribe();

  expect({ result, isFinished }).toEqual({ result: BackgroundTaskResult.Success, isFinished: true });
});

test('the task fails when the listener rejects', async () => {
  const unsubscribe = pushGateway.onMessage(() => Promise.reject(new Error('Network Error')));

  const result = await runTask();
  unsubscribe();

  expect(result).toBe(BackgroundTaskResult.Failed);
});

test('the task does not call an unsubscribed listener', async () => {
  const listener = jest.fn();
  const unsubscribe = pushGateway.onMessage(listener);

  unsubscribe();
  await runTask();

  expect(listener).not.toHaveBeenCalled();
});
