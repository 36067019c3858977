import {screen} from '@testing-library/react-native';
import StaffEventGroupScreen from '../../../src/screens/host/StaffEventGroupScreen';
import {buildPage, fakeApi, renderScreen} from '../../support';
import {buildStaffEvent} from '../../support/hostFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

function renderGroup(group) {
  return renderScreen(<StaffEventGroupScreen />, {params: {group}});
}

defineQueryStateTests({
  route: 'GET /staff/events',
  response: buildPage([buildStaffEvent({phase: 'completed'})]),
  expectedText: 'Thu 11 Feb 2038 · 23 sold',
  render: () => renderGroup('past'),
});

test.each([
  ['drafts', 'No drafts'],
  ['past', 'No past events yet'],
])('explains an empty %s group', async (group, expectedTitle) => {
  fakeApi.mockRoute('GET /staff/events', buildPage());

  await renderGroup(group);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
