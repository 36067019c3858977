import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components';
import {colors, radii, spacing} from '../../theme';

const MAX_FRAME_SIZE = 240;
const FRAME_HEIGHT_RATIO = 0.32;
// A shorter phone needs the hint's space for the status chips.
const MIN_HEIGHT_FOR_HINT = 640;

export default function Viewfinder() {
  const {height} = useWindowDimensions();
  const frameSize = Math.min(MAX_FRAME_SIZE, height * FRAME_HEIGHT_RATIO);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.margin} />
      <View style={[styles.frame, {width: frameSize, height: frameSize}]} />
      <View style={styles.margin}>
        {height >= MIN_HEIGHT_FOR_HINT && (
          <AppText
            color="onPrimary"
            maxFontSizeMultiplier={1.4}
            style={styles.hint}>
            Point the camera at a ticket
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {alignItems: 'center', pointerEvents: 'none'},
  margin: {flex: 1},
  frame: {
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: radii.header,
    // Dims everything outside the frame, so that text is readable over any image.
    boxShadow: `0 0 0 600px ${colors.backdrop}`,
  },
  hint: {marginTop: spacing.md},
});
