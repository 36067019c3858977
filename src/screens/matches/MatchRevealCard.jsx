import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {AppText, Button, Card, Countdown, GradientFill} from '../../components';
import {colors, spacing} from '../../theme';
import {formatTimeLeft} from '../../utils/duration';
import PortraitPair from './PortraitPair';

const BACKGROUND_STOPS = [
  {offset: 0, color: 'matchText'},
  {offset: 1, color: 'matchBright'},
];

export default function MatchRevealCard({match, style}) {
  const navigation = useNavigation();
  const {firstName} = match.otherUser;

  return (
    <Card style={[styles.card, style]}>
      <GradientFill isDiagonal stops={BACKGROUND_STOPS} />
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
