import path from 'node:path';
import {
  getScreenshotPath,
  VIEWPORTS,
  writeContactSheets,
} from './contactSheets';
import {test} from './test';

// After a resize or a scroll, insets and layout handlers take a few frames to apply.
const LAYOUT_DELAY_MS = 250;

export async function waitUntilPainted(page) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]).then(() => {}),
  );
}

/**
 * A scene is a Playwright test that arranges one state of a screen and then calls
 * `capture(locator)`. That waits for `locator`, scrolls it into view and saves a
 * screenshot at each viewport, named after the scene.
 */
export const scene = test.extend({
  capturedFeatures: [
    async ({browser}, provideFixture) => {
      const featureNames = new Set();
      await provideFixture(featureNames);
      for (const featureName of featureNames) {
        await writeContactSheets(browser, featureName);
      }
    },
    {scope: 'worker', timeout: 300_000},
  ],

  capture: async ({page, capturedFeatures}, provideFixture, testInfo) => {
    const featureName = path.basename(testInfo.titlePath[0], '.scenes.js');
    const fileName = `${testInfo.title.replace(/\W+/g, '-')}.png`;

    await provideFixture(async locator => {
      await locator.first().waitFor();
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await waitUntilPainted(page);
        await locator.first().scrollIntoViewIfNeeded();
        await waitUntilPainted(page);
        await page.screenshot({
          path: getScreenshotPath(featureName, viewport, fileName),
        });
      }
      capturedFeatures.add(featureName);
    });
  },
});
