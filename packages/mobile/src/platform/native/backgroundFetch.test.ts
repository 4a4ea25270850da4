import BackgroundFetch from 'react-native-background-fetch';

import { backgroundFetch, registerHeadlessFetchTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const task = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  task.mockResolvedValue(undefined);
  BackgroundFetch.configure.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

async function startBackgroundFetch() {
  await backgroundFetch.start(task);
  const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { config, onEvent, onTimeout };
}

function runHeadlessTask(event) {
  registerHeadlessFetchTask(task);
  return BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);
}

it('resolves to true when background refresh is available', async () => {
  expect(await backgroundFetch.start(task)).toBe(true);
});

it('resolves to false when background refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('denied'));
  expect(await backgroundFetch.start(task)).toBe(false);
});

it('keeps the schedule after termination and reboot', async () => {
  const { config } = await startBackgroundFetch();
  expect(config).toMatchObject({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false });
});

it('reports completion of a failed task', async () => {
  task.mockRejectedValue(new Error('Network Error'));
  const { onEvent } = await startBackgroundFetch();
  await onEvent('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('reports completion on a timeout', async () => {
  const { onTimeout } = await startBackgroundFetch();
  onTimeout('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('runs the headless task and reports completion', async () => {
  await runHeadlessTask({ taskId: 'task-1', timeout: false });
  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('only reports completion on a headless timeout', async () => {
  await runHeadlessTask({ taskId: 'task-1', timeout: true });
  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
