import {render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import {qrScanner} from '../../src/adapters/qrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(
    jest.fn(() => null),
    {getCameraPermissionStatus: jest.fn()},
  ),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

/** Returns the props that the library's Camera received. */
function renderCameraView({device = {hasTorch: true}, ...props} = {}) {
  useCameraDevice.mockReturnValue(device);
  render(<qrScanner.CameraView isActive {...props} />);
  return Camera.mock.lastCall?.[0];
}

test.each([
  ['granted', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', (status, expectedPermission) => {
  Camera.getCameraPermissionStatus.mockReturnValue(status);

  expect(qrScanner.getPermission()).toBe(expectedPermission);
});

test('reports the first code in a frame that could be decoded', () => {
  const onCodeScanned = jest.fn();
  const {codeScanner} = renderCameraView({onCodeScanned});

  codeScanner.onCodeScanned([{type: 'qr'}, {type: 'qr', value: 'K7M2QX9D'}]);

  expect(onCodeScanned.mock.calls).toEqual([['K7M2QX9D']]);
});

test('turns the torch on', () => {
  expect(renderCameraView({isTorchOn: true}).torch).toBe('on');
});

test('leaves the torch off on a camera without one', () => {
  const {torch} = renderCameraView({
    isTorchOn: true,
    device: {hasTorch: false},
  });

  expect(torch).toBe('off');
});

test('reports a phone without a back camera as unavailable', () => {
  const onUnavailable = jest.fn();

  renderCameraView({device: null, onUnavailable});

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports a camera error as unavailable', () => {
  const onUnavailable = jest.fn();

  renderCameraView({onUnavailable}).onError(new Error('camera-already-in-use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
