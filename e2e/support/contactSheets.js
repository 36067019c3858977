import fs from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/screenshots';
const SCENES_PER_SHEET = 5;

export const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

export function getScreenshotPath(featureName, {width, height}, fileName = '') {
  return path.join(
    OUTPUT_DIRECTORY,
    featureName,
    `${width}x${height}`,
    fileName,
  );
}

async function renderColumn(featureName, fileName) {
  const images = await Promise.all(
    VIEWPORTS.map(async viewport => {
      const screenshotPath = getScreenshotPath(featureName, viewport, fileName);
      const content = await fs.readFile(screenshotPath, 'base64');
      return `<img src="data:image/png;base64,${content}">`;
    }),
  );
  return `<figure>${path.parse(fileName).name}${images.join('')}</figure>`;
}

const SHEET_STYLE = `<style>
  body { display: flex; width: max-content; margin: 0; padding: 8px; background: #dde2ec; }
  figure { display: grid; gap: 12px; justify-items: center; margin: 8px; font: bold 20px sans-serif; }
  img { border-radius: 16px; }
</style>`;

/** Lay out all of a feature's screenshots as `<featureName>-<n>.png`, a column per scene. */
export async function writeContactSheets(browser, featureName) {
  const fileNames = await fs.readdir(
    getScreenshotPath(featureName, VIEWPORTS.at(-1)),
  );
  const page = await browser.newPage();

  for (let index = 0; index < fileNames.length; index += SCENES_PER_SHEET) {
    const columns = await Promise.all(
      fileNames
        .slice(index, index + SCENES_PER_SHEET)
        .map(fileName => renderColumn(featureName, fileName)),
    );
    const sheetName = `${featureName}-${index / SCENES_PER_SHEET + 1}.png`;
    await page.setContent(SHEET_STYLE + columns.join(''));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, sheetName),
      fullPage: true,
    });
  }
  await page.close();
}
