import {StyleSheet, View} from 'react-native';
import {AppText, CoverArtwork, Logo} from '../../components';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {colors, radii, shadows, spacing} from '../../theme';

const CARD_BORDER_WIDTH = 3;

function ArtworkCard({type, width, style}) {
  return (
    <View style={[styles.card, {width, marginHorizontal: -width / 8}, style]}>
      <View style={styles.artwork}>
        <CoverArtwork type={type} />
      </View>
    </View>
  );
}

export default function WelcomeHero() {
  // On a short phone the hero shrinks, so that the form needs no scrolling.
  const isCompact = useIsCompactScreen();
  const cardWidth = isCompact ? 100 : 136;

  return (
    <>
      <Logo height={isCompact ? 26 : 30} />
      <View aria-hidden style={styles.cards}>
        <ArtworkCard
          type="run_club"
          width={cardWidth}
          style={styles.leftCard}
        />
        <ArtworkCard
          type="speed_dating"
          width={cardWidth}
          style={styles.middleCard}
        />
        <ArtworkCard type="party" width={cardWidth} style={styles.rightCard} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="display"
          color="onPrimary"
          align="center">
          {'Meet first.\n'}
          <AppText variant="display" color="accent">
            Match after.
          </AppText>
        </AppText>
        {!isCompact && (
          <AppText color="onPrimaryMuted" align="center">
            Speed dating, parties and run clubs for people who'd rather say
            hello in person.
          </AppText>
        )}
      </View>
    </>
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
  text: {gap: spacing.sm, maxWidth: 300},
});
