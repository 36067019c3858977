import {Circle, G, Path} from 'react-native-svg';
import {NAVY} from './palettes';

function Runner({transform, shirtColor}) {
  return (
    <G
      transform={transform}
      fill="none"
      stroke={NAVY}
      strokeWidth={7}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M0 0L17 13L11 35M0 0L-10 19L-30 17" />
      <Path d="M9-26L-8-24L-16-11M9-26L20-14L33-21" strokeWidth={5.5} />
      <Path d="M9-26L1-4" stroke={shirtColor} strokeWidth={13} />
      <Circle cx={15} cy={-43} r={8} fill={NAVY} stroke="none" />
    </G>
  );
}

export default function RunClubScene({palette}) {
  return (
    <>
      <Circle cx={195} cy={158} r={112} fill={palette.sun} opacity={0.3} />
      <Circle cx={195} cy={158} r={80} fill={palette.sun} />
      <Path
        d="M0 150Q60 128 130 176T270 178T390 140V260H0Z"
        fill={palette.hills}
      />
      <Path d="M0 204Q195 160 390 204V260H0Z" fill={palette.track} />
      <Path
        d="M0 230Q195 184 390 230"
        fill="none"
        stroke={palette.sun}
        strokeWidth={3}
        strokeDasharray="16 14"
        opacity={0.7}
      />
      <Runner transform="translate(160 148)" shirtColor={palette.shirts[0]} />
      <Runner transform="translate(230 147)" shirtColor={palette.shirts[1]} />
      <Path
        d="M302 116q7-8 12 0q5-8 12 0M78 128q5-6 9 0q4-6 9 0"
        fill="none"
        stroke={NAVY}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
