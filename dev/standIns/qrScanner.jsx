import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Button} from '../../src/components';
import {PRESENTATION_GAP_MS} from '../../src/screens/checkIn/usePresentationFilter';
import {colors, radii, sizes, spacing, textStyles} from '../../src/theme';
import {isPermissionDenied} from './permissions';

const FRAME_INTERVAL_MS = 100;
const FRAME_COUNT = 8;
const QR_CODE_SIZE = 124;

function getPermission() {
  return isPermissionDenied('camera') ? 'denied' : 'granted';
}

/** Reports the presented code on every frame, as a camera does. */
function PresentedTicket({code, onFrame, onEnd}) {
  const handleFrame = useEffectEvent(onFrame);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    let timeoutId;
    function reportFrame(frameNumber) {
      handleFrame();
      // After the last frame, wait until the app would count a new presentation.
      timeoutId =
        frameNumber < FRAME_COUNT
          ? setTimeout(reportFrame, FRAME_INTERVAL_MS, frameNumber + 1)
          : setTimeout(() => handleEnd(), PRESENTATION_GAP_MS);
    }
    reportFrame(1);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.ticket}>
      <QRCode value={code} size={QR_CODE_SIZE} color={colors.text} />
    </View>
  );
}

function CameraView({isActive, isTorchOn, onCodeScanned, style}) {
  const [code, setCode] = useState('');
  const [isPresenting, setIsPresenting] = useState(false);

  function presentCode() {
    setIsPresenting(code !== '');
  }

  return (
    <View style={[styles.camera, isTorchOn && styles.torchLight, style]}>
      {isPresenting ? (
        <PresentedTicket
          code={code}
          onFrame={() => isActive && onCodeScanned(code)}
          onEnd={() => setIsPresenting(false)}
        />
      ) : (
        <View style={styles.controls}>
          <TextInput
            aria-label="QR code content"
            placeholder="QR code content"
            placeholderTextColor={colors.onPrimaryMuted}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={presentCode}
            selectTextOnFocus
            style={styles.input}
          />
          <Button
            label="Hold it up"
            variant="onNavy"
            size="small"
            onPress={presentCode}
          />
        </View>
      )}
    </View>
  );
}

export const qrScanner = {
  getPermission,
  requestPermission: async () => getPermission(),
  CameraView,
};

const styles = StyleSheet.create({
  camera: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundImage: `radial-gradient(circle, ${colors.primaryRaised}, ${colors.primaryDark})`,
  },
  torchLight: {filter: 'brightness(1.3)'},
  ticket: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    transform: [{rotate: '-5deg'}],
  },
  controls: {width: 148, gap: spacing.sm},
  input: {
    ...textStyles.pill,
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onPrimaryMuted,
    borderRadius: radii.field,
    color: colors.onPrimary,
    textAlign: 'center',
  },
});
