import {
  createBookingData,
  getEveningInDays,
  openEventCard,
} from './support/booking';
import {expect, test} from './support/test';

function getEventCards(page) {
  return page.getByRole('button', {name: /seats? left/});
}

async function chooseFilter(app, filterName, optionName) {
  await app.pressButton(filterName);
  await app.page.getByRole('radio', {name: optionName}).click();
}

test('acceptance check 2: with no published events, the empty state has no sample data', async ({
  app,
  page,
  server,
}) => {
  const {user} = await createBookingData(server, {
    eventColumns: {status: 'draft'},
  });

  await app.signIn(user.email);

  await expect(page.getByText('Nothing announced yet')).toBeVisible();
  await expect(getEventCards(page)).toHaveCount(0);
});

test('acceptance check 3: the city, age and type filters list only the matching event', async ({
  app,
  page,
  server,
}) => {
  const runClub = {type: 'run_club', city: 'Leeds', ageMin: 25, ageMax: 35};
  for (const difference of [
    {city: 'York'},
    {ageMin: 30, ageMax: 45},
    {type: 'party'},
  ]) {
    await server.callFactory('create_event', {...runClub, ...difference});
  }
  const {user} = await createBookingData(server, {
    eventColumns: {...runClub, title: 'Canal Loop 5k'},
  });
  await app.signIn(user.email);
  await expect(getEventCards(page)).toHaveCount(4);

  await page.getByRole('searchbox').fill('Leeds');
  await chooseFilter(app, 'Age group', '25–35');
  await chooseFilter(app, 'Event type', 'Run club');

  await expect(getEventCards(page)).toHaveText([/Canal Loop 5k/]);
});

test('scrolling loads the second page of events', async ({
  app,
  page,
  server,
}) => {
  await Promise.all(
    Array.from({length: 22}, () => server.callFactory('create_event')),
  );
  const {user} = await createBookingData(server, {
    eventColumns: {title: 'The Last Dance', startsAt: getEveningInDays(30)},
  });
  await app.signIn(user.email);

  await expect(async () => {
    await getEventCards(page).last().scrollIntoViewIfNeeded();
    await expect(page.getByText('The Last Dance')).toBeVisible({timeout: 500});
  }).toPass();
});

test('an offline cold start shows the details of a saved event that was never opened', async ({
  app,
  page,
  server,
}) => {
  const {event, user} = await createBookingData(server);
  await app.signIn(user.email);
  await app.waitUntilSaved(event.title);
  await app.goOffline();

  await page.reload();
  await expect(page.getByText('Offline – showing saved events')).toBeVisible();
  await openEventCard(app, event);

  await expect(page.getByText(event.description)).toBeVisible();
});
