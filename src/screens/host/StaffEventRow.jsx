import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Card, Chip, EventRow} from '../../components';
import {formatDate} from '../../utils/dateTime';
import {formatDateWithYear} from '../../utils/eventDates';
import {formatNumber} from '../../utils/text';
import {PHASE_CHIPS} from './hostLabels';

const LABELLED_PHASES = ['draft', 'picks_open', 'cancelled'];

function describeEvent({phase, startsAt, timeZone, soldCount, capacity}) {
  const date = formatDate(startsAt, timeZone);
  const sold = formatNumber(soldCount);
  switch (phase) {
    case 'draft':
      return date;
    case 'cancelled':
      return formatDateWithYear(startsAt, timeZone);
    case 'completed':
      return `${formatDateWithYear(startsAt, timeZone)} · ${sold} sold`;
    default:
      return `${date} · ${sold} of ${formatNumber(capacity)} sold`;
  }
}

function StaffEventRow({event}) {
  const navigation = useNavigation();
  const chip = LABELLED_PHASES.includes(event.phase)
    ? PHASE_CHIPS[event.phase]
    : null;
  const subtitle = describeEvent(event);
  return (
    <Card isPadded={false}>
      <EventRow
        event={event}
        subtitle={subtitle}
        label={[event.title, subtitle, chip?.label].filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('EventDashboard', {eventId: event.id})
        }>
        {chip && <Chip {...chip} />}
      </EventRow>
    </Card>
  );
}

export default memo(StaffEventRow);
