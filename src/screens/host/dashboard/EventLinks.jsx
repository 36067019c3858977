import {useNavigation} from '@react-navigation/native';
import {IconDisc, ListRow, RowGroup, Section} from '../../../components';

const isPublished = event => event.status === 'published';
const hasEnded = event => ['picks_open', 'completed'].includes(event.phase);

const LINKS = [
  {
    routeName: 'EventBookings',
    icon: 'receipt-outline',
    title: 'Bookings',
    subtitle: 'Find or refund a ticket',
    isShown: () => true,
  },
  {
    routeName: 'CheckIn',
    icon: 'scan-outline',
    title: 'Check-in',
    subtitle: 'Scan tickets at the door',
    isShown: isPublished,
  },
  {
    routeName: 'Roster',
    icon: 'list-outline',
    title: 'Guest list',
    subtitle: "See who's still to come",
    isShown: isPublished,
  },
  {
    routeName: 'Rotation',
    icon: 'sync-outline',
    title: 'Table rotation',
    subtitle: 'Plan and time the dates',
    isShown: event => isPublished(event) && event.pairingFormat !== null,
  },
  {
    routeName: 'CloseRound',
    icon: 'heart-outline',
    title: 'Matching round',
    subtitle: 'Picks and matches',
    isShown: hasEnded,
  },
  {
    routeName: 'FeedbackSummary',
    icon: 'star-outline',
    title: 'Feedback',
    subtitle: 'Ratings and comments',
    isShown: hasEnded,
  },
];

export default function EventLinks({event}) {
  const navigation = useNavigation();
  return (
    <Section title="Guests">
      <RowGroup>
        {LINKS.filter(link => link.isShown(event)).map(link => (
          <ListRow
            key={link.routeName}
            title={link.title}
            subtitle={link.subtitle}
            leading={<IconDisc icon={link.icon} />}
            onPress={() =>
              navigation.navigate(link.routeName, {eventId: event.id})
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
