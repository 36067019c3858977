import {waitUntilPainted} from '../support/scenes';
import {test} from '../support/test';

const OUTPUT_DIRECTORY = 'docs/images';
const JPEG_QUALITY = 80;
const HIDE_HOME_INDICATOR_STYLE = '.system-bars::after { display: none; }';

// At a device scale factor of 2, each phone is 560 pixels wide in the output.
const STRIP_STYLE = `<style>
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 28px; background: #dde2ec; }
  img { width: 280px; border: 5px solid #11172b; border-radius: 40px; box-shadow: 0 8px 18px #1e2b4f40; }
</style>`;

async function writeStrip(page, stripName, screenshots) {
  const images = screenshots.map(
    screenshot =>
      `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(`<!doctype html>${STRIP_STYLE}${images.join('')}`);
  await page.locator('body').screenshot({
    path: `${OUTPUT_DIRECTORY}/${stripName}.jpg`,
    quality: JPEG_QUALITY,
  });
}

/**
 * Defines the test that writes docs/images/<stripName>.jpg. Each of `screenOpeners`
 * starts from the development seed and leaves the app on the screen to capture.
 */
export function defineStrip(stripName, screenOpeners) {
  test(stripName, async ({app, page, server}) => {
    test.slow();
    const screenshots = [];
    for (const openScreen of screenOpeners) {
      await page.goto('/favicon.svg');
      await page.evaluate(() => localStorage.clear());
      await server.loadSeed();
      await openScreen(app);
      await page
        .getByRole('progressbar', {name: 'Loading'})
        .waitFor({state: 'hidden'});
      await page.evaluate(() => document.activeElement.blur());
      await waitUntilPainted(page);
      screenshots.push(
        await page.screenshot({
          path: `out/gallery/${openScreen.name}.png`,
          style: HIDE_HOME_INDICATOR_STYLE,
        }),
      );
    }
    await writeStrip(page, stripName, screenshots);
  });
}
