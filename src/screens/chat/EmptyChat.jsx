import {StyleSheet, View} from 'react-native';
import {AppText, ScrollContent} from '../../components';
import {useIsChatClosed} from '../../hooks/useMatches';
import {spacing} from '../../theme';
import PortraitPair from '../matches/PortraitPair';
import MeetingCard from './MeetingCard';

export default function EmptyChat({match}) {
  const isClosed = useIsChatClosed(match);
  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.introduction}>
        <PortraitPair otherUser={match.otherUser} />
        <AppText role="heading" variant="heading" align="center">
          You picked each other
        </AppText>
        <AppText color="textSecondary" align="center">
          {isClosed
            ? 'No messages were sent before the chat closed.'
            : 'Carry on where you left off.'}
        </AppText>
      </View>
      <MeetingCard event={match.event} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
