import {Avatar} from 'react-native-paper';
import {colors, sizes, tones} from '../theme';
import Icon from './Icon';

export default function IconDisc({
  icon,
  tone = 'neutral',
  isSolid = false,
  size = sizes.touchTarget,
  style,
}) {
  const {container, content, solid, onSolid} = tones[tone];

  function renderIcon() {
    return (
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={isSolid ? onSolid : content}
      />
    );
  }

  return (
    <Avatar.Icon
      icon={renderIcon}
      size={size}
      style={[{backgroundColor: colors[isSolid ? solid : container]}, style]}
    />
  );
}
