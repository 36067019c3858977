import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import OtherScene from './OtherScene';
import {COVER_PALETTES} from './palettes';
import PartyScene from './PartyScene';
import RunClubScene from './RunClubScene';
import SpeedDatingScene from './SpeedDatingScene';

const SCENES = {
  speed_dating: SpeedDatingScene,
  party: PartyScene,
  run_club: RunClubScene,
  other: OtherScene,
};

/** Fills its parent. `variantIndex` is any non-negative integer; it wraps around the palettes. */
function CoverArtwork({type, variantIndex = 0}) {
  // A gradient whose id repeats on another mounted screen renders blank.
  const gradientId = useId();
  const knownType = type in SCENES ? type : 'other';
  const Scene = SCENES[knownType];
  const palettes = COVER_PALETTES[knownType];
  const palette = palettes[variantIndex % palettes.length];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 260"
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.gradient[0]} />
            <Stop offset="1" stopColor={palette.gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={260} fill={`url(#${gradientId})`} />
        <Scene palette={palette} />
      </Svg>
    </View>
  );
}

export default memo(CoverArtwork);
