import {Circle, G, Path} from 'react-native-svg';
import {CREAM, GOLD, NAVY} from './palettes';
import Sparkle from './Sparkle';

const BULB_POSITIONS = [
  [27, 62],
  [83, 76],
  [139, 84],
  [195, 87],
  [251, 84],
  [307, 76],
  [363, 62],
];

export default function OtherScene({palette}) {
  return (
    <>
      <Circle cx={195} cy={250} r={170} fill={CREAM} opacity={0.06} />
      <Path
        d="M0 46Q195 114 390 46"
        fill="none"
        stroke={palette.wire}
        strokeWidth={1.5}
      />
      {BULB_POSITIONS.map(([x, y]) => (
        <G key={x} fill={GOLD}>
          <Circle cx={x} cy={y} r={12} opacity={0.2} />
          <Circle cx={x} cy={y} r={5} />
        </G>
      ))}
      <Path
        d="M132 112H192a24 24 0 0 1 24 24v6a24 24 0 0 1-24 24H136L116 181V160a24 24 0 0 1-8-18v-6a24 24 0 0 1 24-24Z"
        fill={CREAM}
      />
      {[144, 162, 180].map(x => (
        <Circle key={x} cx={x} cy={139} r={5} fill={NAVY} />
      ))}
      <Path
        d="M262 138H218a24 24 0 0 0-24 24v4a24 24 0 0 0 24 24H258L278 204V184a24 24 0 0 0 8-18v-4a24 24 0 0 0-24-24Z"
        fill={palette.bubble}
      />
      <Path
        d="M240 178C216 163 228 146 240 157C252 146 264 163 240 178Z"
        fill={palette.heart}
      />
      <Sparkle x={66} y={160} radius={9} fill={GOLD} />
      <Sparkle x={326} y={140} radius={8} fill={CREAM} />
    </>
  );
}
