import {
  LONGEST_EVENT_TEXT,
  createBookingData,
  getEveningInDays,
} from '../support/booking';
import {
  getField,
  openSeededHostTab,
  pressRow,
  signInAsStaff,
} from '../support/hosting';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

async function openFeedback(
  app,
  {eventColumns, bookingMethod = 'create_checked_in_booking'},
) {
  const {event, user} = await createBookingData(app.server, {
    eventColumns: {
      startsAt: getEveningInDays(-9),
      status: 'completed',
      ...eventColumns,
    },
    bookingMethod,
  });
  await app.signIn(user.email);
  await app.openScreen('Feedback', {eventId: event.id});
}

scene('form', async ({app, page, capture}) => {
  await openFeedback(app, {
    eventColumns: {title: 'Board Games and Bao', type: 'other'},
  });
  await getField(app, 'Anything to add?').fill(
    'Lovely hosts. The music was a bit loud by the bar.',
  );
  await page.getByRole('radio', {name: '4 stars'}).click();
  await capture(page.getByText('Really good'));
});

scene('form longest text without a rating', async ({app, page, capture}) => {
  await openFeedback(app, {eventColumns: LONGEST_EVENT_TEXT});
  await app.pressButton('Send feedback');
  await capture(page.getByText('Choose a rating'));
});

scene('form not checked in', async ({app, capture}) => {
  await openFeedback(app, {bookingMethod: 'create_paid_booking'});
  await capture(app.getButton('Go back'));
});

scene('summary', async ({app, page, capture}) => {
  await openSeededHostTab(app);
  await app.pressButton('Past');
  await pressRow(app, 'Roundhay Social 5k');
  await pressRow(app, 'Feedback');
  await capture(page.getByText('guests replied'));
});

scene('summary empty', async ({app, page, capture}) => {
  await openSeededHostTab(app);
  await pressRow(app, 'Rooftop Mixer');
  await pressRow(app, 'Feedback');
  await capture(page.getByText('No comments yet'));
});

defineQueryStateScenes('form', {
  route: 'GET /events/:eventId/feedback',
  signIn: signInAsStaff,
  open: app => app.openScreen('Feedback', {eventId: 'event-1'}),
});

defineQueryStateScenes('summary', {
  route: 'GET /staff/events/:eventId/feedback',
  signIn: signInAsStaff,
  open: app => app.openScreen('FeedbackSummary', {eventId: 'event-1'}),
});
