import {screen, userEvent} from '@testing-library/react-native';
import LegalScreen from '../../../src/screens/account/LegalScreen';
import {fakeApi, renderScreen} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const TERMS = {
  title: 'Terms of use',
  summary: 'By signing in, you accept them.',
  updatedOn: '2027-01-09',
  sections: [
    {
      heading: 'How to behave',
      paragraphs: ['You must not:'],
      items: ['harass anyone'],
    },
  ],
};

function renderTerms() {
  return renderScreen(<LegalScreen />, {
    user: null,
    params: {documentId: 'terms'},
  });
}

defineQueryStateTests({
  route: 'GET /legal-documents/terms',
  response: TERMS,
  expectedText: 'Terms of use',
  render: renderTerms,
  isRefreshable: false,
});

test('shows the whole document to a signed-out user', async () => {
  fakeApi.mockRoute('GET /legal-documents/terms', TERMS);

  await renderTerms();

  expect(await screen.findByText('Updated 9 January 2027')).toBeVisible();
  expect(screen.getByRole('heading', {name: 'How to behave'})).toBeVisible();
  expect(screen.getByText('You must not:')).toBeVisible();
  expect(screen.getByText('harass anyone')).toBeVisible();
});

test('switches to the privacy notice', async () => {
  fakeApi.mockRoute('GET /legal-documents/privacy', {
    ...TERMS,
    summary: "We don't sell your data.",
  });
  await renderTerms();

  await userEvent.press(screen.getByRole('tab', {name: 'Privacy notice'}));

  expect(await screen.findByText("We don't sell your data.")).toBeVisible();
});
