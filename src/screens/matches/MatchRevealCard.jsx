import {useNavigation} from '@react-navigation/native';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {AppText, Button, Card, Countdown} from '../../components';
import {colors, spacing} from '../../theme';
import {formatTimeLeft} from '../../utils/duration';
import PortraitPair from './PortraitPair';

function GradientBackground() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.matchText} />
            <Stop offset="1" stopColor={colors.matchBright} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default function MatchRevealCard({match, style}) {
  const navigation = useNavigation();
  const {firstName} = match.otherUser;

  return (
    <Card style={[styles.card, style]}>
      <GradientBackground />
      <PortraitPair otherUser={match.otherUser} />
      <AppText role="heading" variant="title" color="onPrimary" align="center">
        Well met! It's mutual.
      </AppText>
      <Countdown
        until={match.chatExpiresAt}
        format={remainingMs =>
          `You and ${firstName} have ${formatTimeLeft(
            remainingMs,
          )} to make a plan.`
        }
        color="onPrimary"
        align="center"
      />
      <Button
        variant="light"
        size="small"
        label="Say hello"
        accessibilityLabel={`Say hello to ${firstName}`}
        onPress={() => navigation.navigate('Chat', {matchId: match.id})}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.match},
  action: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
