import {screen, userEvent} from '@testing-library/react-native';
import MemberList from '../../../src/screens/moderation/MemberList';
import {
  buildPage,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../support';
import {buildMember} from '../../support/moderationFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const ROUTE = 'GET /staff/users';

function renderMember(overrides) {
  fakeApi.mockRoute(ROUTE, ({query}) =>
    buildPage(query.search ? [] : [buildMember(overrides)]),
  );
  return renderScreen(<MemberList />);
}

defineQueryStateTests({
  route: ROUTE,
  response: buildPage([buildMember()]),
  expectedText: 'tom@example.com',
  render: () => renderScreen(<MemberList />),
});

test('opens a member', async () => {
  await renderMember();

  await pressButton('Tom, tom@example.com');

  expect(getCurrentRoute()).toEqual({
    name: 'MemberDetail',
    params: {userId: 'member-1'},
  });
});

test.each([
  ['Staff', {role: 'staff'}],
  ['Early access', {earlyAccess: true}],
  ['Suspended', {suspendedAt: '2027-01-08T12:00:00Z'}],
  ['No profile', {firstName: null}],
])('marks a member "%s"', async (expectedText, overrides) => {
  await renderMember(overrides);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('searches for the trimmed text and says when nobody matches', async () => {
  await renderMember();

  await userEvent.paste(screen.getByLabelText('Search members'), ' Xavier ');

  expect(await screen.findByText('No members found')).toBeVisible();
  expect(fakeApi.getRequests(ROUTE).at(-1).query.search).toBe('Xavier');
});
