import BackgroundFetch from 'react-native-background-fetch';
import {backgroundFetch} from '../../src/adapters/backgroundFetch';

jest.mock(
  'react-native-background-fetch',
  () => require('../support/fakeNativeNotifications').fakeBackgroundFetch,
);

async function registerTask(task) {
  BackgroundFetch.finish.mockClear();
  await backgroundFetch.registerTask(task);
  const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {config, onEvent, onTimeout, headlessTask};
}

test('keeps fetching after the app closes or the phone restarts', async () => {
  const {config} = await registerTask(jest.fn());

  expect(config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes a fetch only after its task has completed', async () => {
  let completeTask;
  const {onEvent} = await registerTask(
    () => new Promise(resolve => (completeTask = resolve)),
  );

  const fetchEvent = onEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  completeTask();
  await fetchEvent;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a fetch whose task fails', async () => {
  const {onEvent} = await registerTask(() =>
    Promise.reject(new Error('offline')),
  );

  await onEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a fetch that times out', async () => {
  const {onTimeout} = await registerTask(jest.fn());

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('runs the task headless', async () => {
  const task = jest.fn();
  const {headlessTask} = await registerTask(task);

  await headlessTask({taskId: 'task-1', timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
});

test('a headless timeout finishes without running the task', async () => {
  const task = jest.fn();
  const {headlessTask} = await registerTask(task);

  await headlessTask({taskId: 'task-1', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('tolerates Background App Refresh being off', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('status=1'));

  await expect(
    backgroundFetch.registerTask(jest.fn()),
  ).resolves.toBeUndefined();
});
