const DAY_MS = 24 * 60 * 60 * 1000;
const GENDERS_BY_NAME = {Maya: 'woman'};
const STORE_KEY = 'wellmet.user.store';

export const LONGEST_NAME = 'Maximilian-Alexander Wolfgango';
export const LONGEST_TITLE =
  'The Extraordinarily Long Midwinter Singles Supper Club and Late-Night Ceilidh XL';

/** Create an event whose picks are open, with an attendee checked in for each of `firstNames`. */
export async function createRound(server, firstNames, eventFields) {
  const event = await server.callFactory('create_ended_event', {
    title: 'Sunday Social 5k',
    type: 'run_club',
    ...eventFields,
  });
  const users = [];
  for (const firstName of firstNames) {
    const gender = GENDERS_BY_NAME[firstName] ?? 'man';
    users.push(
      await server.callFactory('create_checked_in_attendee', {
        eventId: event.id,
        firstName,
        gender,
      }),
    );
  }
  return {event, users};
}

/** Create a match between Maya (`user`) and `otherUser`, made `ageInDays` days ago. */
export async function createMatch(
  server,
  {ageInDays = 0.5, otherName = 'Tom', eventFields} = {},
) {
  const {event, users} = await createRound(server, ['Maya', otherName], {
    status: 'completed',
    ...eventFields,
  });
  const [user, otherUser] = users;
  const match = await server.callFactory('create_match', {
    eventId: event.id,
    userId: user.id,
    otherUserId: otherUser.id,
    createdAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
  });
  return {match, user, otherUser};
}

export function togglePick(app, firstName) {
  return app.page
    .getByRole('checkbox', {name: new RegExp(`^${firstName}`)})
    .click();
}

export function getMatchRow(app, firstName) {
  return app.page.getByRole('button', {name: new RegExp(`^${firstName}, `)});
}

export function getComposer(app) {
  return app.page.getByRole('textbox', {name: /^Message /});
}

export function getMessage(app, text) {
  return app.page
    .getByLabel('Messages', {exact: true})
    .getByText(text, {exact: true});
}

export async function openChat(app, firstName) {
  await app.openTab('Matches');
  await getMatchRow(app, firstName).click();
}

export async function sendMessage(app, text) {
  await getComposer(app).fill(text);
  await app.pressButton('Send');
}

/** Restart the app with `state` as the saved state of the Redux slice `sliceName`. */
export async function saveSlice(app, sliceName, state) {
  const savedStore = JSON.stringify({[sliceName]: JSON.stringify(state)});
  // The running app would overwrite the value.
  await app.page.goto('/favicon.svg');
  await app.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORE_KEY, savedStore],
  );
  await app.page.goto('/');
  await app.getTab('Matches').waitFor();
}
