import {Animated, StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText, Avatar, IconDisc, Spinner} from '../../components';
import {
  interpolateProgress,
  useTransitionValue,
} from '../../hooks/useTransitionValue';
import {colors, radii, sizes, spacing, tones} from '../../theme';
import {formatTime} from '../../utils/dateTime';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatBookingCode} from '../../utils/text';
import {describeOutcome} from './scanOutcomes';

const PHOTO_SIZE = 72;
// On a narrower phone the large title would wrap beside a badge number.
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

function ResultFrame({tone, title, lines, leading, trailing}) {
  const progress = useTransitionValue(true, {isAnimatedOnMount: true});
  const {width} = useWindowDimensions();
  const isTitleLarge = tone === 'success' && width >= MIN_WIDTH_FOR_LARGE_TITLE;

  return (
    <Animated.View
      accessible
      role="status"
      style={[
        styles.card,
        {
          backgroundColor: colors[tones[tone].container],
          transform: [{scale: interpolateProgress(progress, 0.96, 1)}],
        },
      ]}>
      {leading}
      <View style={styles.text}>
        <AppText
          variant={isTitleLarge ? 'title' : 'heading'}
          color={tones[tone].content}
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {lines.filter(Boolean).map(line => (
          <AppText
            key={line}
            variant="caption"
            numberOfLines={3}
            maxFontSizeMultiplier={1.6}>
            {line}
          </AppText>
        ))}
      </View>
      {trailing}
    </Animated.View>
  );
}

function BadgeNumber({number, tone}) {
  const {solid, onSolid} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[solid]}]}>
      <AppText variant="chip" color={onSolid} allowFontScaling={false}>
        Badge
      </AppText>
      <AppText variant="title" color={onSolid} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

function describeEntry(
  {firstName, age, code, checkedInAt},
  isRepeat,
  timeZone,
) {
  return [
    `${firstName}, ${age}`,
    isRepeat && checkedInAt
      ? `Arrived at ${formatTime(checkedInAt, timeZone)}`
      : formatBookingCode(code),
  ];
}

/** Shows the latest scan. `outcome` is undefined before the first one. */
export default function ScanResultCard({isPending, outcome, entry, roster}) {
  if (isPending) {
    return (
      <ResultFrame
        tone="neutral"
        title="Checking ticket…"
        lines={[]}
        leading={<Spinner aria-hidden style={styles.spinner} />}
      />
    );
  }
  if (!outcome) {
    return (
      <ResultFrame
        tone="neutral"
        title="Ready for guests"
        lines={[roster?.eventTitle]}
        leading={<IconDisc icon="ticket-outline" tone="surface" />}
      />
    );
  }

  const {title, tone, icon} = describeOutcome(outcome);
  if (tone === 'error') {
    return (
      <ResultFrame
        tone={tone}
        title={title}
        lines={[getErrorMessage({code: outcome})]}
        leading={<IconDisc icon={icon} tone={tone} isSolid />}
      />
    );
  }

  const isRepeat = outcome === 'already_checked_in';
  return (
    <ResultFrame
      tone={tone}
      title={title}
      lines={entry ? describeEntry(entry, isRepeat, roster?.timeZone) : []}
      leading={
        <Avatar
          uri={entry?.thumbnailUrl}
          name={entry?.firstName}
          size={PHOTO_SIZE}
          isSquare
        />
      }
      trailing={
        !isRepeat &&
        (entry.badgeNumber ? (
          <BadgeNumber number={entry.badgeNumber} tone={tone} />
        ) : (
          <IconDisc icon={icon} tone={tone} isSolid size={34} />
        ))
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PHOTO_SIZE + 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: {flex: 1},
  spinner: {width: sizes.touchTarget},
  badge: {alignItems: 'center', padding: 6, borderRadius: radii.field},
});
