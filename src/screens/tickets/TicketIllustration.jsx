import {StyleSheet, View} from 'react-native';
import {CoverArtwork, Icon} from '../../components';
import {colors, radii, shadows, spacing} from '../../theme';

function MiniTicket({type, style}) {
  return (
    <View style={[styles.ticket, style]}>
      <View style={styles.cover}>
        <CoverArtwork type={type} />
      </View>
      <View style={styles.titleLine} />
      <Icon name="qr-code" size={42} color="text" />
    </View>
  );
}

export default function TicketIllustration() {
  return (
    <View style={styles.pair}>
      <MiniTicket type="party" style={styles.backTicket} />
      <MiniTicket type="speed_dating" style={styles.frontTicket} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row'},
  ticket: {
    width: 88,
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -6,
    padding: 3,
    paddingBottom: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  cover: {
    height: 56,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.field - 3,
  },
  titleLine: {
    width: 52,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  backTicket: {transform: [{rotate: '-10deg'}]},
  frontTicket: {transform: [{rotate: '8deg'}]},
});
