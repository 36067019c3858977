import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../theme';

export default function LogoMark({height}) {
  return (
    <Svg width={height * 1.5} height={height} viewBox="0 0 48 32">
      <Path
        d="M24 6.2A12.65 12.65 0 0 1 24 25.8A12.65 12.65 0 0 1 24 6.2Z"
        fill={colors.accent}
      />
      {[16, 32].map(centerX => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={16}
          r={12.65}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3}
        />
      ))}
    </Svg>
  );
}
