import {screen, userEvent} from '@testing-library/react-native';
import ReportDetailScreen from '../../../src/screens/moderation/ReportDetailScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../support';
import {
  buildMember,
  buildPhoto,
  buildReport,
  buildResolvedReport,
} from '../../support/moderationFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const ROUTE = 'GET /staff/reports/report-1';
const MESSAGES_ROUTE = 'GET /staff/reports/report-1/messages';
const RESOLVE_ROUTE = 'POST /staff/reports/report-1/resolve';

function renderDetail() {
  return renderScreen(<ReportDetailScreen />, {params: {reportId: 'report-1'}});
}

function renderReport(overrides) {
  fakeApi.mockRoute(ROUTE, buildReport(overrides));
  fakeApi.mockRoute(RESOLVE_ROUTE, ({body}) => {
    const report = buildResolvedReport({resolution: body.resolution});
    fakeApi.mockRoute(ROUTE, report);
    return report;
  });
  return renderDetail();
}

function buildMessage(sequence) {
  return {
    sequence,
    isFromReported: true,
    text: `Message ${sequence}`,
    sentAt: '2027-01-08T11:00:00Z',
  };
}

async function chooseResolution(name) {
  await pressButton('Resolve report');
  await pressButton(name);
}

defineQueryStateTests({
  route: ROUTE,
  response: buildReport(),
  expectedText: '“He asked where I work”',
  render: renderDetail,
});

test('puts earlier messages above later ones', async () => {
  fakeApi.mockRoute(MESSAGES_ROUTE, ({query}) =>
    query.cursor
      ? buildPage([buildMessage(1)])
      : buildPage([buildMessage(3), buildMessage(2)], 'cursor-1'),
  );
  await renderReport({hasThread: true});

  await pressButton('Show earlier messages');

  await screen.findByText('Message 1');
  expect(
    screen.getAllByText(/^Message/).map(text => text.props.children),
  ).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

test('says when the reported chat is empty', async () => {
  fakeApi.mockRoute(MESSAGES_ROUTE, buildPage());

  await renderReport({hasThread: true});

  expect(
    await screen.findByText('Neither of them sent a message.'),
  ).toBeVisible();
});

test('retries a thread that failed to load', async () => {
  fakeApi.mockRoute(MESSAGES_ROUTE, buildErrorResponse(500, 'internal_error'));
  await renderReport({hasThread: true});
  await screen.findByText(/Something went wrong/);

  fakeApi.mockRoute(MESSAGES_ROUTE, buildPage([buildMessage(1)]));
  await pressButton('Try again');

  expect(await screen.findByText('Message 1')).toBeVisible();
});

test('requests no thread for a report from the picks grid', async () => {
  await renderReport({hasThread: false});

  expect(await screen.findByText('From the picks grid')).toBeVisible();
  expect(fakeApi.getRequests(MESSAGES_ROUTE)).toEqual([]);
});

test('opens another report on the same person', async () => {
  await renderReport({otherReports: [buildResolvedReport({id: 'report-2'})]});

  await pressButton('Harassment, Dismissed');

  expect(getCurrentRoute().params).toEqual({reportId: 'report-2'});
});

test("opens the reported member's details", async () => {
  await renderReport();

  await pressButton('Tom, tom@example.com');

  expect(getCurrentRoute()).toEqual({
    name: 'MemberDetail',
    params: {userId: 'member-1'},
  });
});

test('replaces the action with the outcome after a dismissal', async () => {
  await renderReport();

  await chooseResolution(/^Dismiss report/);
  await pressButton('Dismiss report');

  expect(await screen.findByText('Dismissed')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Resolve report'})).toBeNull();
});

test('removes the selected photo', async () => {
  const photos = [buildPhoto('photo-1'), buildPhoto('photo-2')];
  await renderReport({reported: buildMember({photos})});

  await chooseResolution(/^Remove a photo/);
  await userEvent.press(await screen.findByRole('radio', {name: 'Photo 2'}));
  await pressButton('Remove');

  await screen.findByText(/^By Hannah/);
  expect(fakeApi.getRequests(RESOLVE_ROUTE)[0].body).toEqual({
    resolution: 'photo_removed',
    photoId: 'photo-2',
  });
});

test('states the refunds before a suspension', async () => {
  await renderReport({reported: buildMember({upcomingTicketCount: 2})});

  await chooseResolution(/^Suspend account/);

  expect(
    await screen.findByText(/refund their 2 upcoming tickets/),
  ).toBeOnTheScreen();
});

test("offers to suspend a deleted account's address", async () => {
  const reported = buildMember({
    isDeleted: true,
    firstName: null,
    email: null,
    photos: [],
  });
  await renderReport({reported});

  await chooseResolution(/^Suspend account/);

  expect(
    await screen.findByText(/never be able to sign up again/),
  ).toBeOnTheScreen();
});

test('explains that a colleague resolved the report first', async () => {
  await renderReport();
  fakeApi.mockRoute(RESOLVE_ROUTE, buildErrorResponse(409, 'report_resolved'));

  await chooseResolution(/^Suspend account/);
  await pressButton('Suspend');

  expect(await screen.findByText(/already dealt with/)).toBeOnTheScreen();
});
