import Ionicons from 'react-native-vector-icons/Ionicons';
import {colors} from '../theme';

/** Decorative: the surrounding control carries the accessible name. */
export default function Icon({name, size = 20, color = 'primary', style}) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
