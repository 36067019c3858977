import BackgroundFetch from 'react-native-background-fetch';

const CONFIG = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // These three keep the task running on Android after the app closes or the phone restarts.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Runs `task` as often as the operating system allows. Call it once, outside React. */
async function registerTask(task) {
  async function runTask(taskId) {
    // A failed run, usually for lack of a connection, is made up for by the next one.
    await Promise.allSettled([task()]);
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // configure rejects when the user has turned off Background App Refresh.
  await Promise.allSettled([
    BackgroundFetch.configure(CONFIG, runTask, BackgroundFetch.finish),
  ]);
}

export const backgroundFetch = {registerTask};
