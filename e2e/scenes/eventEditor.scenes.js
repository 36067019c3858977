import {LONGEST_EVENT_TEXT, createBookingData} from '../support/booking';
import {
  fillEventForm,
  getDateInDays,
  getField,
  pickDateOrTime,
  signInAsStaff,
} from '../support/hosting';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';
import {choosePhoto, denyPermissions} from '../support/standIns';

async function openEditor(app, params) {
  await signInAsStaff(app);
  await app.openScreen('EventEditor', params);
}

scene('new', async ({app, capture}) => {
  await openEditor(app);
  await capture(app.getButton('Add a cover photo'));
});

scene('filled', async ({app, page, capture}) => {
  await openEditor(app);
  await fillEventForm(app);
  await pickDateOrTime(app, 'Ends', '00:30');
  await page.getByRole('radio', {name: 'Run club'}).click();
  await capture(app.getButton('Add a cover photo'));
});

scene('field errors', async ({app, capture}) => {
  await openEditor(app);
  await fillEventForm(app, {Price: '1,500', Seats: '', Venue: ''});
  await app.pressButton('Publish');
  await capture(getField(app, 'Venue'));
});

scene('seat quotas and early access', async ({app, page, capture}) => {
  await openEditor(app);
  await fillEventForm(app, {Seats: '24'});
  await page.getByRole('radio', {name: 'Women meet men'}).click();
  await page.getByRole('switch', {name: 'Balance the seats'}).click();
  await page.getByRole('radio', {name: 'Early access first'}).click();
  await pickDateOrTime(app, 'Early access opens date', getDateInDays(2));
  await capture(app.getButton('Opens to all date'));
});

scene('time zone', async ({app, page, capture}) => {
  await openEditor(app);
  await app.pressButton('Time zone');
  await capture(page.getByRole('dialog'));
});

scene('cover photo', async ({app, page, capture}) => {
  await openEditor(app);
  await choosePhoto(page, app.getButton('Add a cover photo'));
  await capture(app.getButton('Remove photo'));
});

scene('photos denied', async ({app, page, capture}) => {
  await denyPermissions(page, ['photos']);
  await openEditor(app);
  await app.pressButton('Add a cover photo');
  await capture(app.getButton('Open Settings'));
});

scene('saving offline', async ({app, page, capture}) => {
  await openEditor(app);
  await fillEventForm(app);
  await app.goOffline();
  await app.pressButton('Publish');
  await capture(page.getByRole('alert').last());
});

scene('discard changes', async ({app, page, capture}) => {
  await openEditor(app);
  await getField(app, 'Title').fill('Canal Loop 5k');
  await app.pressButton('Back');
  await capture(page.getByRole('dialog'));
});

scene('edit longest text', async ({app, page, server, capture}) => {
  const {event} = await createBookingData(server, {
    eventColumns: LONGEST_EVENT_TEXT,
    bookingMethod: 'create_paid_booking',
  });
  await openEditor(app, {eventId: event.id});
  await capture(page.getByText('Tickets have been sold'));
});

defineQueryStateScenes('edit', {
  route: 'GET /staff/events/:eventId',
  signIn: signInAsStaff,
  open: app => app.openScreen('EventEditor', {eventId: 'event-1'}),
});
