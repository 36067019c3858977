import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {createFakeNotifier} from './fakeNotifier';

export function createFakeTokenStore({token = null} = {}) {
  let storedToken = token;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async newToken => {
      storedToken = newToken;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

export function createFakePhotoPicker({
  permission = 'granted',
  isCancelled = false,
} = {}) {
  let photoCount = 0;
  return {
    pickPhoto: jest.fn(async () => {
      if (permission === 'denied') {
        return {status: 'denied'};
      }
      if (isCancelled) {
        return {status: 'cancelled'};
      }
      photoCount += 1;
      const uri = `file:///photos/${photoCount}.jpg`;
      const file = {uri, type: 'image/jpeg', name: 'photo.jpg'};
      return {status: 'picked', uri, file};
    }),
    deletePhotoCopies: jest.fn(async () => {}),
  };
}

/** The camera view has the testID 'camera-view' and exposes its props. */
export function createFakeQrScanner({permission = 'granted'} = {}) {
  return {
    getPermission: jest.fn(() => permission),
    requestPermission: jest.fn(async () =>
      permission === 'denied' ? 'denied' : 'granted',
    ),
    CameraView: props => <View testID="camera-view" {...props} />,
    async presentCode(text) {
      const cameraView = await screen.findByTestId('camera-view');
      await act(async () => cameraView.props.onCodeScanned(text));
    },
  };
}

/** The dialog has the testID 'date-picker' and exposes its props. */
function createFakeDatePicker() {
  return {Dialog: props => <View testID="date-picker" {...props} />};
}

/** Confirms the open date picker with value, 'YYYY-MM-DD' or 'HH:mm'. */
export async function chooseDate(value) {
  await fireEventAsync(
    await screen.findByTestId('date-picker'),
    'confirm',
    value,
  );
}

function createFakePaymentProvider() {
  let resolveConfirmation = null;
  return {
    createIntent: jest.fn(async () => ({paymentRef: 'payment-1'})),
    confirm: jest.fn(
      () =>
        new Promise(resolve => {
          resolveConfirmation = resolve;
        }),
    ),
    dismiss: jest.fn(() => resolveConfirmation?.('dismissed')),
    Sheet: () => null,
    /** @param {'submitted' | 'cancelled'} result */
    finishPayment: result => act(async () => resolveConfirmation(result)),
  };
}

export function createFakeAdapters(overrides = {}) {
  return {
    tokenStore: createFakeTokenStore(),
    photoPicker: createFakePhotoPicker(),
    systemSettings: {openAppSettings: jest.fn(async () => {})},
    qrScanner: createFakeQrScanner(),
    datePicker: createFakeDatePicker(),
    paymentProvider: createFakePaymentProvider(),
    notifier: createFakeNotifier(),
    ...overrides,
  };
}
