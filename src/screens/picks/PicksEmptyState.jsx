import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, ErrorText} from '../../components';
import {useUpdateOptOut} from '../../hooks/usePicks';
import {spacing} from '../../theme';
import {formatWeekdayTime} from '../../utils/dateTime';
import {getErrorMessage} from '../../utils/errorMessages';

function OptedOutState({eventId}) {
  const {mutate, isPending, error} = useUpdateOptOut(eventId);
  return (
    <EmptyState
      icon="eye-off-outline"
      badgeIcon="lock-closed"
      title="You're sitting this one out"
      message="Nobody from this event can see or pick you. You can rejoin until picks close.">
      <Button
        label="Count me in"
        isLoading={isPending}
        onPress={() => mutate({isOptedOut: false})}
        style={styles.action}
      />
      <ErrorText message={error && getErrorMessage(error)} />
    </EmptyState>
  );
}

/** Explains why `picks` has no candidates. */
export default function PicksEmptyState({picks}) {
  const navigation = useNavigation();

  if (picks.state === 'closed') {
    return (
      <EmptyState
        icon="heart-outline"
        badgeIcon="lock-closed"
        title="Picks have closed"
        message="If you and someone else picked each other, you'll find them in Matches."
        actionLabel="See my matches"
        onAction={() => navigation.popTo('Home', {screen: 'Matches'})}
      />
    );
  }
  if (picks.isOptedOut) {
    return <OptedOutState eventId={picks.event.id} />;
  }
  if (picks.state === 'not_open') {
    const openingTime = formatWeekdayTime(picks.opensAt, picks.event.timeZone);
    return (
      <EmptyState
        icon="heart-outline"
        badgeIcon="time"
        title="Picks open when the event ends"
        message={`Enjoy yourself for now. From ${openingTime} you can choose who you'd like to see again.`}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="Nobody to pick this time"
      message="Every room is different, and the next one is full of new faces."
      actionLabel="Find an event"
      onAction={() => navigation.popTo('Home', {screen: 'Events'})}
    />
  );
}

const styles = StyleSheet.create({
  action: {marginVertical: spacing.md, paddingHorizontal: spacing.xl},
});
