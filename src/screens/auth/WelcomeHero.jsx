import {StyleSheet, View} from 'react-native';
import {AppText, CoverFan, Logo} from '../../components';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {spacing} from '../../theme';

export default function WelcomeHero() {
  // On a short phone the hero shrinks, so that the form needs no scrolling.
  const isCompact = useIsCompactScreen();

  return (
    <>
      <Logo height={isCompact ? 26 : 30} />
      <CoverFan cardWidth={isCompact ? 100 : 136} />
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
  text: {gap: spacing.sm, maxWidth: 300},
});
