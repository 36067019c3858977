import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';
import CheckInScreen from '../../../src/screens/checkIn/CheckInScreen';
import {renderScreen} from '../../support';
import {createFakeQrScanner} from '../../support/fakeAdapters';

async function renderScanner({permission} = {}) {
  const {adapters} = await renderScreen(<CheckInScreen />, {
    params: {eventId: 'event-1'},
    adapters: {qrScanner: createFakeQrScanner({permission})},
  });
  return adapters;
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(call => call[1]);
  act(() => listeners.forEach(listener => listener(appState)));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('turns the torch on', async () => {
  await renderScanner();

  await userEvent.press(
    await screen.findByRole('button', {name: 'Turn torch on'}),
  );

  expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
});

test('stops the camera in the background', async () => {
  await renderScanner();

  changeAppState('background');

  expect(screen.getByTestId('camera-view')).toHaveProp('isActive', false);
});

test('offers code entry when camera access is denied', async () => {
  await renderScanner({permission: 'denied'});

  expect(await screen.findByText('Camera access is off')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Enter code'})).toBeEnabled();
});

test('opens Settings when camera access is denied', async () => {
  const {systemSettings} = await renderScanner({permission: 'denied'});

  await userEvent.press(
    await screen.findByRole('button', {name: 'Allow camera in Settings'}),
  );

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test('starts the camera after access is granted in Settings', async () => {
  const {qrScanner} = await renderScanner({permission: 'denied'});

  qrScanner.getPermission.mockReturnValue('granted');
  changeAppState('active');

  expect(screen.getByTestId('camera-view')).toHaveProp('isActive', true);
});

test('restarts a camera that failed', async () => {
  await renderScanner();
  fireEvent(await screen.findByTestId('camera-view'), 'unavailable');

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});
