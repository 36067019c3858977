import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Chip,
  ChipRow,
  EventCover,
  Icon,
  RowGroup,
  StatFigure,
} from '../../../components';
import {getServerTime} from '../../../services/serverClock';
import {spacing} from '../../../theme';
import {
  formatDate,
  formatDateTime,
  formatTimeRange,
} from '../../../utils/dateTime';
import {formatAgeBand} from '../../../utils/labels';
import {formatPrice} from '../../../utils/price';
import {formatCount} from '../../../utils/text';
import GenderBalance from '../GenderBalance';
import {PHASE_CHIPS} from '../hostLabels';

/** Returns the text of the next sale opening, or null when the sale is open to all. */
function describeNextSale({status, earlyAccessFrom, publicSaleFrom, timeZone}) {
  const now = getServerTime();
  if (status === 'cancelled' || Date.parse(publicSaleFrom) <= now) {
    return null;
  }
  return Date.parse(earlyAccessFrom) > now && earlyAccessFrom !== publicSaleFrom
    ? `Early access ${formatDateTime(earlyAccessFrom, timeZone)}`
    : `Opens to all ${formatDateTime(publicSaleFrom, timeZone)}`;
}

function DetailLine({icon, text}) {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

export default function OverviewCard({event}) {
  const {startsAt, endsAt, timeZone} = event;
  const timeRange = formatTimeRange(startsAt, endsAt, timeZone);
  const nextSale = describeNextSale(event);
  return (
    <RowGroup>
      <View>
        <EventCover event={event} style={styles.cover}>
          <Chip {...PHASE_CHIPS[event.phase]} />
        </EventCover>
        <View style={styles.block}>
          <View style={styles.summary}>
            <AppText role="heading" variant="title">
              {event.title}
            </AppText>
            <DetailLine
              icon="calendar-outline"
              text={`${formatDate(startsAt, timeZone)}, ${timeRange}`}
            />
            <DetailLine
              icon="location-outline"
              text={`${event.venueName}, ${event.city}`}
            />
          </View>
          <ChipRow>
            <Chip
              icon="pricetag-outline"
              label={formatPrice(event.pricePence, event.currency)}
            />
            <Chip
              icon="ticket-outline"
              label={formatCount(event.capacity, 'seat')}
            />
            <Chip icon="people-outline" label={formatAgeBand(event)} />
            {nextSale && <Chip icon="flash" tone="accent" label={nextSale} />}
          </ChipRow>
        </View>
      </View>
      {['published', 'completed'].includes(event.status) && (
        <View style={styles.block}>
          <View style={styles.figures}>
            <StatFigure label="Sold" value={event.soldCount} />
            <StatFigure label="Held" value={event.heldCount} />
            <StatFigure label="Waiting" value={event.waitingCount} />
            <StatFigure
              label="Checked in"
              value={event.checkedInCount}
              style={styles.wideFigure}
            />
          </View>
          <GenderBalance event={event} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cover: {height: 138, padding: spacing.md},
  summary: {gap: 6},
  detailLine: {flexDirection: 'row', gap: 6},
  detailText: {flex: 1},
  block: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
  figures: {flexDirection: 'row'},
  wideFigure: {flex: 1.3},
});
