import {useNavigation} from '@react-navigation/native';
import {Button, Countdown, NoticeCard} from '../../components';
import {useArePicksOpen} from './useArePicksOpen';

/** Renders only while the booking's picks are open. */
export default function PicksCard({booking, style}) {
  const navigation = useNavigation();
  const arePicksOpen = useArePicksOpen(booking);
  const {event} = booking;

  if (!arePicksOpen) {
    return null;
  }
  return (
    <NoticeCard
      icon="heart"
      tone="match"
      style={style}
      title="Who would you see again?"
      message={
        <Countdown until={booking.pickDeadline}>
          {timeLeft => `${event.title} · picks close in ${timeLeft}`}
        </Countdown>
      }>
      <Button
        label="Make your picks"
        variant="match"
        size="small"
        onPress={() => navigation.navigate('Picks', {eventId: event.id})}
      />
    </NoticeCard>
  );
}
