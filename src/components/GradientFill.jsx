import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../theme';

/** Fills its parent from the top down. Each of `stops` is `{offset, color, opacity}`. */
export default function GradientFill({stops, isDiagonal = false, style}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isDiagonal ? 1 : 0}
            y2={1}>
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors[color]}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {pointerEvents: 'none'},
});
