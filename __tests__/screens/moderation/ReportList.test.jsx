import {screen} from '@testing-library/react-native';
import ReportList from '../../../src/screens/moderation/ReportList';
import {
  buildPage,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../support';
import {
  buildReport,
  buildResolvedReport,
} from '../../support/moderationFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const ROUTE = 'GET /staff/reports';

defineQueryStateTests({
  route: ROUTE,
  response: buildPage([buildReport()]),
  expectedText: 'Reported by Zara',
  render: () => renderScreen(<ReportList />),
});

test('says when no report is open', async () => {
  fakeApi.mockRoute(ROUTE, buildPage());

  await renderScreen(<ReportList />);

  expect(await screen.findByText('No open reports')).toBeVisible();
});

test('opens a report', async () => {
  fakeApi.mockRoute(ROUTE, buildPage([buildReport()]));
  await renderScreen(<ReportList />);

  await pressButton('Tom, Harassment');

  expect(getCurrentRoute()).toEqual({
    name: 'ReportDetail',
    params: {reportId: 'report-1'},
  });
});

test('switches to the resolved reports', async () => {
  fakeApi.mockRoute(ROUTE, ({query}) =>
    buildPage(query.status === 'resolved' ? [buildResolvedReport()] : []),
  );
  await renderScreen(<ReportList />);

  await pressButton('Show resolved');

  expect(await screen.findByText('Dismissed')).toBeVisible();
});
