import {ActivityIndicator} from 'react-native';
import {colors} from '../theme';

export default function Spinner({
  color = 'primary',
  size = 'small',
  ...indicatorProps
}) {
  return (
    <ActivityIndicator
      aria-label="In progress"
      color={colors[color]}
      size={size}
      {...indicatorProps}
    />
  );
}
