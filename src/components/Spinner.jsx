import {ActivityIndicator, View} from 'react-native';
import {colors} from '../theme';

/** The wrapper carries the accessibility props, because ActivityIndicator ignores `aria-*`. */
export default function Spinner({
  color = 'primary',
  size = 'small',
  ...viewProps
}) {
  return (
    <View accessible role="progressbar" aria-label="In progress" {...viewProps}>
      <ActivityIndicator aria-hidden color={colors[color]} size={size} />
    </View>
  );
}
