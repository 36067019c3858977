import {View} from 'react-native';
import {colors, radii} from '../theme';

export default function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.field,
  style,
}) {
  return (
    <View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.divider},
        style,
      ]}
    />
  );
}
