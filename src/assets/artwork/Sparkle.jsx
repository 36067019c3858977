import {Path} from 'react-native-svg';

export default function Sparkle({x, y, radius, fill}) {
  const curve = `Q${x} ${y}`;
  return (
    <Path
      d={`M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${
        y + radius
      }${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`}
      fill={fill}
    />
  );
}
