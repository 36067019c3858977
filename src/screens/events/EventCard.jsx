import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Chip, ChipRow, EventCover} from '../../components';
import {colors, radii, spacing} from '../../theme';
import {
  formatDateTime,
  formatWeekdayTime,
  toZonedMoment,
} from '../../utils/dateTime';
import {EVENT_TYPE_LABELS, formatAgeBand} from '../../utils/labels';
import {formatPrice} from '../../utils/price';
import {
  formatSeatsLeft,
  getSaleChip,
  getViewerChip,
  hasFewSeatsLeft,
} from './saleLabels';

export const COVER_HEIGHT = 138;

function DateTile({event}) {
  const startsAt = toZonedMoment(event.startsAt, event.timeZone);
  return (
    <View style={styles.dateTile}>
      <AppText variant="chip" color="match">
        {startsAt.format('MMM').toUpperCase()}
      </AppText>
      <AppText variant="title" style={styles.day}>
        {startsAt.format('D')}
      </AppText>
    </View>
  );
}

function EventCard({event, onOpen}) {
  const price = formatPrice(event.pricePence, event.currency);
  const saleChip = getSaleChip(event);
  const viewerChip = getViewerChip(event);
  const accessibleName = [
    event.title,
    viewerChip?.label,
    EVENT_TYPE_LABELS[event.type],
    formatDateTime(event.startsAt, event.timeZone),
    event.city,
    formatAgeBand(event),
    price,
    formatSeatsLeft(event),
    saleChip.label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      isPadded={false}
      label={accessibleName}
      onPress={() => onOpen(event.id)}>
      <EventCover event={event} style={styles.cover}>
        <View style={styles.spreadRow}>
          <DateTile event={event} />
          <Chip tone="surface" label={EVENT_TYPE_LABELS[event.type]} />
        </View>
        {viewerChip && <Chip {...viewerChip} />}
      </EventCover>
      <View style={styles.body}>
        <View style={styles.spreadRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {event.title}
          </AppText>
          <AppText variant="heading">{price}</AppText>
        </View>
        <ChipRow>
          <Chip
            icon="time-outline"
            label={formatWeekdayTime(event.startsAt, event.timeZone)}
          />
          <Chip icon="location-outline" label={event.city} numberOfLines={1} />
          <Chip icon="people-outline" label={formatAgeBand(event)} />
        </ChipRow>
        <View style={styles.spreadRow}>
          <AppText
            variant="label"
            color={hasFewSeatsLeft(event) ? 'matchText' : 'textSecondary'}
            style={styles.seatsLeft}>
            {formatSeatsLeft(event)}
          </AppText>
          <Chip {...saleChip} />
        </View>
      </View>
    </Card>
  );
}

export default memo(EventCard);

const styles = StyleSheet.create({
  cover: {
    minHeight: COVER_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  dateTile: {
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  day: {fontSize: 20, lineHeight: 24},
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  title: {flex: 1},
  seatsLeft: {flex: 1, alignSelf: 'center'},
});
