import {Animated, StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {AppText, EventCover} from '../../components';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {
  interpolateProgress,
  useTransitionValue,
} from '../../hooks/useTransitionValue';
import {colors, durations, radii, spacing} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';
import TicketStub from './TicketStub';

const NOTCH_SIZE = 26;

function TicketField({label, value}) {
  const isCompact = useIsCompactScreen();
  return (
    <View accessible style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        numberOfLines={isCompact ? 1 : 2}>
        {value}
      </AppText>
    </View>
  );
}

function BadgeNumber({badgeNumber}) {
  return (
    <View accessible aria-label={`Badge ${badgeNumber}`} style={styles.badge}>
      <AppText variant="chip">Badge</AppText>
      <AppText variant="display">{badgeNumber}</AppText>
    </View>
  );
}

function Perforation() {
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

export default function TicketCard({booking, isNew}) {
  // On a short phone the top half shrinks, so that the QR code shows without scrolling.
  const isCompact = useIsCompactScreen();
  const progress = useTransitionValue(true, {
    duration: 2 * durations.long,
    isAnimatedOnMount: isNew,
  });
  const {event, badgeNumber} = booking;
  const entranceStyle = {
    opacity: progress,
    transform: [
      {translateY: interpolateProgress(progress, 120, 0)},
      {rotate: interpolateProgress(progress, '-6deg', '0deg')},
      {scale: interpolateProgress(progress, 0.85, 1)},
    ],
  };

  return (
    <Animated.View style={[styles.card, entranceStyle]}>
      <EventCover
        event={event}
        style={[styles.cover, isCompact && styles.compactCover]}>
        {booking.status === 'checked_in' && badgeNumber ? (
          <BadgeNumber badgeNumber={badgeNumber} />
        ) : null}
      </EventCover>
      <View style={styles.details}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={isCompact ? 2 : 3}>
          {event.title}
        </AppText>
        <View style={styles.fields}>
          <TicketField
            label="When"
            value={formatDateTime(event.startsAt, event.timeZone)}
          />
          <TicketField label="Where" value={event.venueName} />
        </View>
      </View>
      <Perforation />
      <TicketStub booking={booking} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.sheet, backgroundColor: colors.surface},
  cover: {
    minHeight: 128,
    borderTopLeftRadius: radii.sheet - 1,
    borderTopRightRadius: radii.sheet - 1,
  },
  compactCover: {minHeight: 92},
  badge: {
    minWidth: 64,
    alignSelf: 'flex-end',
    alignItems: 'center',
    margin: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  details: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  field: {maxWidth: '100%'},
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  dashes: {flex: 1},
});
