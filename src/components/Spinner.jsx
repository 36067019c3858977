import {ActivityIndicator} from 'react-native-paper';
import {colors} from '../theme';

export default function Spinner({color = 'primary', ...indicatorProps}) {
  return (
    <ActivityIndicator
      aria-label="In progress"
      color={colors[color]}
      size={20}
      {...indicatorProps}
    />
  );
}
