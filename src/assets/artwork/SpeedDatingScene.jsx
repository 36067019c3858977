import {Circle, G, Path, Rect} from 'react-native-svg';
import {CREAM, GOLD} from './palettes';
import Sparkle from './Sparkle';

function Glass({transform, drinkColor}) {
  return (
    <G transform={transform}>
      <Path d="M-21-58H21C30-26 24-2 0 2C-24-2-30-26-21-58Z" fill={CREAM} />
      <Path
        d="M-20.5-34H20.5C21-16 15-5 0-3C-15-5-21-16-20.5-34Z"
        fill={drinkColor}
      />
      <Rect x={-2} width={4} height={44} fill={CREAM} />
      <Rect x={-18} y={42} width={36} height={5} rx={2.5} fill={CREAM} />
    </G>
  );
}

export default function SpeedDatingScene({palette}) {
  return (
    <>
      {[210, 160, 110].map(radius => (
        <Circle
          key={radius}
          cx={195}
          cy={170}
          r={radius}
          fill={palette.glow}
          opacity={0.13}
        />
      ))}
      <Path d="M110 260V150a85 85 0 0 1 170 0V260Z" fill={palette.arch} />
      <Glass
        transform="translate(160 150) rotate(14)"
        drinkColor={palette.drinks[0]}
      />
      <Glass
        transform="translate(230 150) rotate(-14)"
        drinkColor={palette.drinks[1]}
      />
      <Sparkle x={195} y={84} radius={9} fill={GOLD} />
      <Sparkle x={76} y={140} radius={12} fill={CREAM} />
      <Sparkle x={42} y={176} radius={6} fill={GOLD} />
      <Sparkle x={326} y={168} radius={13} fill={GOLD} />
      <Sparkle x={352} y={124} radius={6} fill={CREAM} />
    </>
  );
}
