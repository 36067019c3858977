import {
  Chip,
  EmptyState,
  IconDisc,
  ListRow,
  RowGroup,
  Section,
} from '../../components';
import NumberTile from '../rotation/NumberTile';
import PairingRow from './PairingRow';

export default function ScheduleRounds({schedule, activeRoundNumber}) {
  const {event, badgeNumber, rounds} = schedule;

  if (!event.pairingFormat) {
    return (
      <EmptyState
        icon="create-outline"
        badgeIcon="lock-closed"
        title="Remember who's who"
        message="Your notes will be beside you when picks open after the event."
      />
    );
  }
  if (rounds.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        badgeIcon="hourglass"
        title="Your dates are on their way"
        message="They'll appear here as soon as your host has planned the tables."
      />
    );
  }

  function renderRound(scheduleRound) {
    const {number, partner} = scheduleRound;
    const tone = number === activeRoundNumber ? 'primary' : 'neutral';
    return partner ? (
      <PairingRow
        key={partner.id}
        eventId={event.id}
        scheduleRound={scheduleRound}
        tone={tone}
      />
    ) : (
      <ListRow
        key={number}
        leading={<NumberTile caption="Round" number={number} tone={tone} />}
        title="Break"
        subtitle="Time to top up your drink"
        trailing={<IconDisc icon="cafe" tone="success" size={36} />}
      />
    );
  }

  return (
    <Section
      title="Your dates"
      action={
        badgeNumber && (
          <Chip
            icon="id-card-outline"
            tone="surface"
            label={`You're badge ${badgeNumber}`}
          />
        )
      }>
      <RowGroup>{rounds.map(renderRound)}</RowGroup>
    </Section>
  );
}
