import {screen} from '@testing-library/react-native';
import SafetyAdviceScreen from '../../../src/screens/account/SafetyAdviceScreen';
import {goOffline, pressButton, renderScreen} from '../../support';

test('shows the emergency number and the advice while offline', async () => {
  goOffline();

  await renderScreen(<SafetyAdviceScreen />);

  expect(await screen.findByText('In danger? Call 999')).toBeVisible();
  expect(screen.getByText(/Meet somewhere public/)).toBeVisible();
});

test('explains that an unsaved support address needs a connection', async () => {
  goOffline();
  await renderScreen(<SafetyAdviceScreen />);

  await pressButton('Contact support');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
