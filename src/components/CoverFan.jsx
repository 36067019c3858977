import {StyleSheet, View} from 'react-native';
import CoverArtwork from '../assets/artwork/CoverArtwork';
import {colors, radii, shadows, spacing} from '../theme';

const CARD_BORDER_WIDTH = 3;

function CoverCard({type, width, style}) {
  return (
    <View style={[styles.card, {width, marginHorizontal: -width / 8}, style]}>
      <View style={styles.artwork}>
        <CoverArtwork type={type} />
      </View>
    </View>
  );
}

/** The covers of three event types, as overlapping cards. */
export default function CoverFan({cardWidth = 92}) {
  return (
    <View aria-hidden style={styles.cards}>
      <CoverCard type="run_club" width={cardWidth} style={styles.leftCard} />
      <CoverCard
        type="speed_dating"
        width={cardWidth}
        style={styles.middleCard}
      />
      <CoverCard type="party" width={cardWidth} style={styles.rightCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', alignItems: 'flex-start'},
  card: {
    aspectRatio: 0.81,
    padding: CARD_BORDER_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  artwork: {
    flex: 1,
    borderRadius: radii.card - CARD_BORDER_WIDTH,
    overflow: 'hidden',
  },
  leftCard: {marginTop: spacing.lg, transform: [{rotate: '-10deg'}]},
  middleCard: {zIndex: 1},
  rightCard: {marginTop: spacing.lg, transform: [{rotate: '10deg'}]},
});
