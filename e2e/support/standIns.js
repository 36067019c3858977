// Drives the browser stand-ins in dev/standIns.
import path from 'node:path';

import {DENIED_PERMISSIONS_KEY} from '../../dev/standIns/permissions';

const SAMPLE_PHOTO_PATH = path.resolve('e2e/support/samplePhoto.png');
const PAYMENT_BUTTON_NAMES = {
  success: 'Approve payment',
  decline: 'Decline',
  timeout: 'Time out',
  cancel: 'Close',
};

/** Presses `button`, which opens the photo picker, and picks a portrait. */
export async function choosePhoto(page, button) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await button.click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(SAMPLE_PHOTO_PATH);
}

/** Confirms the open date picker with value, 'YYYY-MM-DD' or 'HH:mm'. */
export async function chooseDate(page, value) {
  const input = page.getByLabel(/^Choose a (date|time)$/);
  await input.fill(value);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await input.waitFor({state: 'detached'});
}

/** Holds a QR code in front of the camera. */
export async function presentCode(page, code) {
  await page.getByLabel('QR code content').fill(code);
  await page.getByRole('button', {name: 'Hold it up'}).click();
}

/** @param {'success' | 'decline' | 'timeout' | 'cancel'} outcome */
export async function finishPayment(page, outcome) {
  await page
    .getByRole('dialog', {name: 'Test payment'})
    .getByRole('button', {name: PAYMENT_BUTTON_NAMES[outcome], exact: true})
    .click();
}

/**
 * Denies the permissions from the next page load.
 *
 * @param {Array<'photos' | 'camera' | 'notifications'>} names
 */
export async function denyPermissions(page, names) {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [DENIED_PERMISSIONS_KEY, names.join(',')],
  );
}
