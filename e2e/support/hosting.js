import {getEveningInDays} from './booking';
import {chooseDate} from './standIns';

export const SEED_STAFF_EMAIL = 'staff@wellmet.test';

export function getDateInDays(dayCount) {
  return getEveningInDays(dayCount).slice(0, 10);
}

export async function signInAsStaff(app) {
  const staff = await app.server.callFactory('create_attendee', {
    firstName: 'Priya',
    role: 'staff',
  });
  await app.signIn(staff.email);
}

export async function openHostTab(app) {
  await signInAsStaff(app);
  await app.openTab('Host');
}

export async function openSeededHostTab(app) {
  await app.server.loadSeed();
  await app.signIn(SEED_STAFF_EMAIL);
  await app.openTab('Host');
}

/** Presses the row whose accessible name starts with `title`. */
export function pressRow(app, title) {
  return app.page
    .getByRole('button', {name: `${title}, `})
    .first()
    .click();
}

export function getField(app, label) {
  return app.page.getByRole('textbox', {name: label, exact: true});
}

export async function pickDateOrTime(app, label, value) {
  await app.pressButton(label);
  await chooseDate(app.page, value);
}

/** Fills every required field of the event editor. `textsByLabel` overrides the text fields. */
export async function fillEventForm(app, textsByLabel) {
  const texts = {
    Title: 'Canal Loop 5k',
    Seats: '40',
    Price: '£5.00',
    Venue: 'Lock Keeper Café',
    Address: '1 Granary Wharf',
    City: 'Leeds',
    ...textsByLabel,
  };
  for (const [label, text] of Object.entries(texts)) {
    await getField(app, label).fill(text);
  }
  await pickDateOrTime(app, 'Date', getDateInDays(14));
}
