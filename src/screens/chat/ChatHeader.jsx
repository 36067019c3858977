import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, PatternHeader, PressableScale} from '../../components';
import {useCountdown} from '../../hooks/useCountdown';
import {useIsChatClosed} from '../../hooks/useMatches';
import {sizes, spacing} from '../../theme';
import {formatTimeLeft} from '../../utils/duration';
import MatchOptionsButton from '../matches/MatchOptionsButton';

function ProfileLink({match}) {
  const navigation = useNavigation();
  const {firstName, thumbnailUrl} = match.otherUser;
  const isClosed = useIsChatClosed(match);
  const timeLeft = useCountdown(match.chatExpiresAt, formatTimeLeft);
  const statusText = isClosed ? 'Chat closed' : `Chat closes in ${timeLeft}`;

  return (
    <PressableScale
      label={`${firstName}'s profile. ${statusText}`}
      onPress={() => navigation.navigate('MatchProfile', {matchId: match.id})}
      style={styles.link}>
      <Avatar uri={thumbnailUrl} name={firstName} size={sizes.touchTarget} />
      <View style={styles.text}>
        <AppText
          variant="heading"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}>
          {firstName}
        </AppText>
        <AppText
          variant="chip"
          color={isClosed ? 'onPrimaryMuted' : 'accent'}
          maxFontSizeMultiplier={1.5}>
          {statusText}
        </AppText>
      </View>
    </PressableScale>
  );
}

export default function ChatHeader({match}) {
  return (
    <PatternHeader
      center={<ProfileLink match={match} />}
      right={<MatchOptionsButton match={match} />}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  // Own bubbles have the header's colour, and would merge with it as they scroll.
  header: {marginBottom: 2},
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
