import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {ServerDriver} from './ServerDriver';

export {expect};

async function provideExtraApp({browser, server, baseURL}, provideFixture) {
  const context = await browser.newContext();
  const app = new AppDriver(await context.newPage(), server, baseURL);
  await provideFixture(app);
  await context.close();
  expect(app.uncaughtErrors).toEqual([]);
}

/** Each test starts with an empty database, and fails on an uncaught error in the app. */
export const test = baseTest.extend({
  apiUrl: ['', {option: true}],

  server: async ({request, apiUrl}, provideFixture) => {
    const server = new ServerDriver(request, apiUrl);
    await server.resetDatabase();
    await provideFixture(server);
  },

  app: async ({page, server, baseURL}, provideFixture) => {
    const app = new AppDriver(page, server, baseURL);
    await provideFixture(app);
    await app.restoreRequests();
    expect(app.uncaughtErrors).toEqual([]);
  },

  /** A second and a third phone. Each has its own `page`. */
  otherApp: provideExtraApp,
  staffApp: provideExtraApp,
});
