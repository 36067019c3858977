import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import Sparkle from '../assets/artwork/Sparkle';
import {useIsCompactScreen} from '../hooks/useIsCompactScreen';
import {colors, spacing} from '../theme';

const WIDTH = 256;
const HEIGHT = 168;
const COMPACT_SCALE = 0.6;

/** Centres `children` on a disc with sparkles, and scales them down on a short phone. */
export default function IllustrationFrame({children}) {
  const scale = useIsCompactScreen() ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden style={[styles.frame, {height: HEIGHT * scale}]}>
      <View style={[styles.canvas, {transform: [{scale}]}]}>
        <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={80} fill={colors.divider} />
          <Sparkle x={48} y={16} radius={11} fill={colors.accent} />
          <Sparkle x={206} y={12} radius={7} fill={colors.matchBright} />
          <Sparkle x={44} y={160} radius={6} fill={colors.outline} />
        </Svg>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center', marginBottom: spacing.sm},
  canvas: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
