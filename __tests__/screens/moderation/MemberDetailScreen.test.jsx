import {screen, userEvent} from '@testing-library/react-native';
import MemberDetailScreen from '../../../src/screens/moderation/MemberDetailScreen';
import {
  buildErrorResponse,
  buildPage,
  buildStaffUser,
  fakeApi,
  pressButton,
  renderScreen,
} from '../../support';
import {buildMember} from '../../support/moderationFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const ROUTE = 'GET /staff/users/member-1';
const UPDATE_ROUTE = 'PATCH /staff/users/member-1';
const AUDIT_ROUTE = 'GET /staff/users/member-1/audit-entries';
const SUSPENDED_AT = '2027-01-08T12:00:00Z';

function renderDetail(user = buildStaffUser()) {
  return renderScreen(<MemberDetailScreen />, {
    user,
    params: {userId: 'member-1'},
  });
}

function renderMember(overrides, user) {
  fakeApi.mockRoute(ROUTE, buildMember(overrides));
  return renderDetail(user);
}

/** Make `route` apply `changes`, or else the request's body, to the member. */
function mockChange(route, changes) {
  fakeApi.mockRoute(route, ({body}) => {
    const member = buildMember(changes ?? body);
    fakeApi.mockRoute(ROUTE, member);
    return member;
  });
}

async function pressSwitch(name) {
  await userEvent.press(await screen.findByRole('switch', {name}));
}

defineQueryStateTests({
  route: ROUTE,
  response: buildMember(),
  expectedText: 'Tom, 31',
  render: renderDetail,
});

test('grants early access', async () => {
  mockChange(UPDATE_ROUTE);
  await renderMember();

  await pressSwitch('Early access');

  await screen.findByText('Early access is on');
  expect(screen.getByRole('switch', {name: 'Early access'})).toBeChecked();
});

test('restores the early access switch after a failure', async () => {
  fakeApi.mockRoute(UPDATE_ROUTE, buildErrorResponse(500, 'internal_error'));
  await renderMember();

  await pressSwitch('Early access');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('switch', {name: 'Early access'})).not.toBeChecked();
});

test('grants the staff role only after confirmation', async () => {
  mockChange(UPDATE_ROUTE);
  await renderMember();

  await pressSwitch('Staff');
  expect(fakeApi.getRequests(UPDATE_ROUTE)).toEqual([]);
  await pressButton('Make staff');

  expect(
    await screen.findByRole('switch', {name: 'Staff', checked: true}),
  ).toBeVisible();
});

test('explains that the last staff account keeps its role', async () => {
  fakeApi.mockRoute(
    UPDATE_ROUTE,
    buildErrorResponse(409, 'last_staff_account'),
  );
  await renderMember({role: 'staff'});

  await pressSwitch('Staff');
  await pressButton('Remove from staff');

  expect(await screen.findByText(/only staff account/)).toBeOnTheScreen();
});

test('suspends a member', async () => {
  mockChange('POST /staff/users/member-1/suspend', {suspendedAt: SUSPENDED_AT});
  await renderMember();

  await pressButton('Suspend account');
  await pressButton('Suspend');

  expect(await screen.findByText(/^Since 8 January 2027/)).toBeVisible();
});

test('reinstates a suspended member', async () => {
  mockChange('POST /staff/users/member-1/reinstate', {suspendedAt: null});
  await renderMember({suspendedAt: SUSPENDED_AT});

  await pressButton('Reinstate account');
  await pressButton('Reinstate');

  expect(
    await screen.findByRole('button', {name: 'Suspend account'}),
  ).toBeVisible();
});

test("offers no suspension of the staff member's own account", async () => {
  await renderMember({}, buildStaffUser({id: 'member-1'}));

  await screen.findByText('Tom, 31');

  expect(screen.queryByRole('button', {name: 'Suspend account'})).toBeNull();
});

test('shows a member who has no profile', async () => {
  await renderMember({firstName: null, age: null, city: null, photos: []});

  expect(await screen.findByText('No profile yet')).toBeVisible();
});

test("shows an audit entry's action, amount, event and staff member", async () => {
  const entry = {
    id: 1,
    action: 'booking_refunded',
    actor: buildMember({firstName: 'Hannah'}),
    eventTitle: 'Canal Loop 5k',
    amountPence: 500,
    createdAt: '2027-01-08T12:00:00Z',
  };
  fakeApi.mockRoute(AUDIT_ROUTE, buildPage([entry]));

  await renderMember();

  expect(await screen.findByText('Ticket refunded')).toBeVisible();
  expect(screen.getByText('£5 · Canal Loop 5k')).toBeVisible();
  expect(screen.getByText('By Hannah')).toBeVisible();
});

test('says when the audit log is empty', async () => {
  fakeApi.mockRoute(AUDIT_ROUTE, buildPage());

  await renderMember();

  expect(await screen.findByText(/Staff haven't changed/)).toBeVisible();
});
