import {useEffect} from 'react';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

const PERMISSION_BY_STATUS = {
  granted: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

/**
 * Android also reports 'denied' before the first request, so a caller requests
 * the permission whenever it is not 'granted'.
 *
 * @returns {'granted' | 'denied' | 'undetermined'}
 */
function getPermission() {
  return PERMISSION_BY_STATUS[Camera.getCameraPermissionStatus()];
}

/** @returns {Promise<'granted' | 'denied'>} */
function requestPermission() {
  return Camera.requestCameraPermission();
}

/** Calls onCodeScanned for every frame that shows a QR code. */
function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
  style,
}) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => {
      const decodedCode = codes.find(code => code.value);
      if (decodedCode) {
        onCodeScanned(decodedCode.value);
      }
    },
  });

  useEffect(() => {
    if (!device) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      // The session fails if the torch is requested on a device without one.
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onUnavailable}
      style={style}
    />
  );
}

export const qrScanner = {getPermission, requestPermission, CameraView};
