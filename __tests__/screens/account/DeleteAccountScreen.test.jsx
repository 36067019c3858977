import {screen} from '@testing-library/react-native';
import DeleteAccountScreen from '../../../src/screens/account/DeleteAccountScreen';
import {
  buildErrorResponse,
  buildEvent,
  fakeApi,
  pressButton,
  renderScreen,
} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const ROUTE = 'GET /me/deletion-preview';
const EMPTY_PREVIEW = {
  tickets: [],
  refundPence: 0,
  forfeitPence: 0,
  waitlistCount: 0,
  chats: [],
  isLastStaff: false,
};

function renderPreview(overrides) {
  fakeApi.mockRoute(ROUTE, {...EMPTY_PREVIEW, ...overrides});
  return renderScreen(<DeleteAccountScreen />);
}

defineQueryStateTests({
  route: ROUTE,
  response: EMPTY_PREVIEW,
  expectedText: 'No upcoming tickets',
  render: () => renderScreen(<DeleteAccountScreen />),
});

test.each([
  ['You get £22 back', {amountPence: 2200, isRefundable: true}],
  ['You lose £15.50', {amountPence: 1550, isRefundable: false}],
  ['Free ticket, cancelled', {amountPence: 0, isRefundable: false}],
])('labels a ticket "%s"', async (expectedText, fields) => {
  const ticket = {
    bookingId: 'booking-1',
    event: buildEvent(),
    currency: 'GBP',
    ...fields,
  };

  await renderPreview({tickets: [ticket]});

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('names each open chat', async () => {
  await renderPreview({
    chats: [{matchId: 'match-1', firstName: 'Tom', thumbnailUrl: null}],
  });

  expect(await screen.findByText('Tom')).toBeVisible();
});

test('counts the waitlists that the user leaves', async () => {
  await renderPreview({waitlistCount: 2});

  expect(await screen.findByText('You leave 2 waitlists')).toBeVisible();
});

test('is disabled for the last staff account', async () => {
  await renderPreview({isLastStaff: true});

  expect(await screen.findByText("You're the only staff member")).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});

test('confirms with the current amounts after a refund deadline has passed', async () => {
  await renderPreview({refundPence: 2200});
  await screen.findByText('Your tickets');

  fakeApi.mockRoute(ROUTE, {...EMPTY_PREVIEW, forfeitPence: 2200});
  await pressButton('Delete my account');

  expect(await screen.findByText(/^You'll lose £22/)).toBeOnTheScreen();
});

test('promises no refund when the amounts cannot be refreshed', async () => {
  await renderPreview({refundPence: 2200});
  await screen.findByText('Your tickets');

  fakeApi.mockRoute(ROUTE, buildErrorResponse(500, 'internal_error'));
  await pressButton('Delete my account');

  await screen.findByText(/went wrong/);
  expect(screen.queryByText(/^We'll refund/)).toBeNull();
});

test('clears the phone after the deletion', async () => {
  fakeApi.mockRoute('DELETE /me');
  const {adapters} = await renderPreview();

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Your account has been deleted');
  expect(adapters.tokenStore.clearToken).toHaveBeenCalled();
});

test('stays signed in and explains a refused deletion', async () => {
  fakeApi.mockRoute(
    'DELETE /me',
    buildErrorResponse(409, 'last_staff_account'),
  );
  const {adapters} = await renderPreview();

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/only staff account/)).toBeOnTheScreen();
  expect(adapters.tokenStore.clearToken).not.toHaveBeenCalled();
});

test('sends nothing when the user keeps the account', async () => {
  await renderPreview();

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
});
