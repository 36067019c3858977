import {Image, StyleSheet, View} from 'react-native';
import {Avatar as PaperAvatar} from 'react-native-paper';
import {colors, fonts} from '../theme';
import Icon from './Icon';

/** The initial lies under the photo, so it shows while the photo loads and if it fails. */
export default function Avatar({
  uri,
  name,
  size = 52,
  hasRing = false,
  isSquare = false,
  style,
}) {
  const [initial] = Array.from(name ?? '');
  const shape = {
    width: size,
    height: size,
    borderRadius: isSquare ? size / 4 : size / 2,
  };
  return (
    <View
      aria-hidden
      style={[styles.avatar, shape, hasRing && styles.ring, style]}>
      {initial ? (
        <PaperAvatar.Text
          label={initial.toUpperCase()}
          size={size}
          color={colors.primary}
          maxFontSizeMultiplier={1}
          labelStyle={[
            styles.initial,
            {fontSize: size * 0.4, lineHeight: size * 0.52},
          ]}
          style={styles.initialDisc}
        />
      ) : (
        <Icon name="person" size={size * 0.45} color="textSecondary" />
      )}
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  ring: {borderWidth: 3, borderColor: colors.surface},
  initialDisc: {backgroundColor: colors.transparent},
  initial: {fontFamily: fonts.bold},
});
