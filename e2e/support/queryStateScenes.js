import {scene} from './scenes';

/**
 * Defines the loading, failure and offline scenes of the screen that `open(app)` shows
 * after `signIn(app)`, and that loads its data from `route`.
 */
export function defineQueryStateScenes(name, {route, signIn, open}) {
  scene(`${name} loading`, async ({app, page, capture}) => {
    await app.stallRequests(route);
    await signIn(app);
    await open(app);
    await capture(page.getByRole('progressbar', {name: 'Loading'}));
  });

  scene(`${name} failure`, async ({app, capture}) => {
    await app.failRequests(route);
    await signIn(app);
    await open(app);
    await capture(app.getButton('Try again'));
  });

  scene(`${name} offline`, async ({app, page, capture}) => {
    await signIn(app);
    await page.waitForLoadState('networkidle');
    await app.goOffline();
    await open(app);
    await capture(page.getByRole('heading', {name: "You're offline"}));
  });
}
