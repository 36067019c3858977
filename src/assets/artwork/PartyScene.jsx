import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {CREAM} from './palettes';
import Sparkle from './Sparkle';

const BEAM_ANGLES = [-130, -98, -66, -33, 0, 33, 66, 98, 130];

export default function PartyScene({palette}) {
  return (
    <>
      {BEAM_ANGLES.map((angle, index) => (
        <Path
          key={angle}
          d="M0 0L-34 330H34Z"
          transform={`translate(195 132) rotate(${angle})`}
          fill={palette.beams[index % 2]}
          opacity={0.2}
        />
      ))}
      <Rect x={194} width={2} height={82} fill={palette.highlight} />
      <Circle cx={195} cy={132} r={54} fill={palette.ball} />
      <Circle cx={188} cy={125} r={44} fill={palette.highlight} />
      <G fill="none" stroke={palette.grid} strokeWidth={1.6}>
        <Ellipse cx={195} cy={132} rx={20} ry={54} />
        <Ellipse cx={195} cy={132} rx={39} ry={54} />
        <Path d="M195 78V186M141 132Q195 146 249 132M146 110Q195 121 244 110M146 154Q195 170 244 154M160 91Q195 99 230 91M161 174Q195 182 229 174" />
      </G>
      <Sparkle x={236} y={96} radius={17} fill="#FFFFFF" />
      <Sparkle x={84} y={150} radius={12} fill={palette.beams[0]} />
      <Sparkle x={314} y={160} radius={10} fill={palette.beams[1]} />
      <Sparkle x={40} y={134} radius={6} fill={CREAM} />
      <Sparkle x={342} y={116} radius={7} fill={palette.beams[0]} />
      <Sparkle x={122} y={196} radius={6} fill={CREAM} />
    </>
  );
}
