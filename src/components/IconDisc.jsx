import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, tones} from '../theme';
import Icon from './Icon';

export default function IconDisc({
  icon,
  tone = 'neutral',
  isSolid = false,
  size = sizes.touchTarget,
  style,
}) {
  const {container, content, solid, onSolid} = tones[tone];
  const backgroundColor = colors[isSolid ? solid : container];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor},
        style,
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={isSolid ? onSolid : content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
