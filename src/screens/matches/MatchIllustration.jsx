import {StyleSheet, View} from 'react-native';
import {Avatar, Icon, IconDisc} from '../../components';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {colors, shadows, spacing} from '../../theme';

const PORTRAIT_SIZE = 100;

/** The user's photo beside an unknown match. */
export default function MatchIllustration() {
  const {thumbnailUrl, firstName} = useCurrentUser();
  return (
    <View style={styles.pair}>
      <View style={[styles.portrait, styles.ownPortrait]}>
        <Avatar
          uri={thumbnailUrl}
          name={firstName}
          size={PORTRAIT_SIZE}
          isSquare
          hasRing
        />
      </View>
      <View style={[styles.portrait, styles.unknownPortrait]}>
        <Icon name="help" size={56} color="text" />
      </View>
      <IconDisc icon="heart" tone="match" isSolid style={styles.heart} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', justifyContent: 'center'},
  portrait: {
    width: PORTRAIT_SIZE,
    height: PORTRAIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    borderRadius: PORTRAIT_SIZE / 4,
    ...shadows.floating,
  },
  ownPortrait: {transform: [{rotate: '-8deg'}]},
  unknownPortrait: {
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    transform: [{rotate: '8deg'}],
  },
  heart: {
    position: 'absolute',
    bottom: -20,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
