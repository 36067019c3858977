import {Card, EventRow} from '../../components';

export default function MeetingCard({event}) {
  return (
    <Card isPadded={false}>
      <EventRow
        event={event}
        title={`You met at ${event.title}`}
        subtitle="Meet somewhere public, and tell a friend where you are going."
        numberOfLines={4}
      />
    </Card>
  );
}
