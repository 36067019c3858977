import {StyleSheet} from 'react-native';
import {
  AppText,
  Chip,
  ChipRow,
  IconDisc,
  ListRow,
  OfflineBanner,
  ProgressBar,
  RowGroup,
  Section,
} from '../../components';
import {formatLongDate, formatTimeRange} from '../../utils/dateTime';
import {
  EVENT_TYPE_ICONS,
  EVENT_TYPE_LABELS,
  PAIRING_FORMAT_LABELS,
  formatAgeBand,
  formatVenueAddress,
} from '../../utils/labels';
import {formatCount, formatNumber} from '../../utils/text';
import {getSaleChip, hasFewSeatsLeft} from './saleLabels';
import ViewerNotice from './ViewerNotice';

const PAIRING_FORMAT_DESCRIPTIONS = {
  women_meet_men: 'Non-binary guests choose a side',
  everyone: 'Your dates can be with anyone in the room',
};

function SeatsRow({event}) {
  const {seatsLeft, capacity, hasSeatQuotas} = event;
  const icon = <IconDisc icon="people-outline" />;
  // With quotas, seatsLeft counts the viewer's quota only, so it is not a share of capacity.
  if (hasSeatQuotas) {
    return (
      <ListRow
        leading={icon}
        title={`${formatCount(seatsLeft, 'seat')} left for you`}
        subtitle={`${formatCount(capacity, 'seat')} in all, balanced by gender`}
      />
    );
  }
  if (seatsLeft === 0) {
    return (
      <ListRow
        leading={icon}
        title="No seats left"
        subtitle={`${formatCount(capacity, 'seat')} in all`}
      />
    );
  }
  return (
    <ListRow
      leading={icon}
      title={`${formatNumber(seatsLeft)} of ${formatCount(
        capacity,
        'seat',
      )} left`}>
      <ProgressBar
        label="Seats taken"
        value={capacity - seatsLeft}
        max={capacity}
        color={hasFewSeatsLeft(event) ? 'match' : 'primary'}
      />
    </ListRow>
  );
}

function TextSection({title, text}) {
  if (!text) {
    return null;
  }
  return (
    <Section title={title} style={styles.textSection}>
      <AppText selectable color="textSecondary">
        {text}
      </AppText>
    </Section>
  );
}

export default function EventOverview({event}) {
  const {startsAt, endsAt, timeZone, pairingFormat} = event;
  return (
    <>
      <OfflineBanner style={styles.offlineBanner} />
      <ChipRow>
        <Chip
          tone="surface"
          icon={EVENT_TYPE_ICONS[event.type]}
          label={EVENT_TYPE_LABELS[event.type]}
        />
        <Chip
          tone="surface"
          icon="people-outline"
          label={formatAgeBand(event)}
        />
        <Chip {...getSaleChip(event)} />
      </ChipRow>
      <AppText role="heading" variant="title">
        {event.title}
      </AppText>
      <ViewerNotice event={event} />
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="calendar-outline" />}
          title={formatLongDate(startsAt, timeZone)}
          subtitle={formatTimeRange(startsAt, endsAt, timeZone)}
        />
        <ListRow
          leading={<IconDisc icon="location-outline" />}
          title={event.venueName}
          subtitle={formatVenueAddress(event)}
        />
        {event.saleState !== 'cancelled' && <SeatsRow event={event} />}
        {pairingFormat && (
          <ListRow
            leading={<IconDisc icon="swap-horizontal" />}
            title={PAIRING_FORMAT_LABELS[pairingFormat]}
            subtitle={PAIRING_FORMAT_DESCRIPTIONS[pairingFormat]}
          />
        )}
      </RowGroup>
      <TextSection title="About this event" text={event.description} />
      <TextSection title="House rules" text={event.rules} />
    </>
  );
}

const styles = StyleSheet.create({
  offlineBanner: {marginTop: 0, marginHorizontal: 0},
  textSection: {gap: 2},
});
