import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {colors, radii, shadows, spacing} from '../../theme';
import {formatTime} from '../../utils/dateTime';
import DayChip from './DayChip';
import FailedMessageActions from './FailedMessageActions';

const TAIL_RADIUS = 5;

function getStatusText({message, isOwn, isPending}) {
  if (isPending) {
    return message.errorCode ? 'Not sent' : 'Sending…';
  }
  const time = formatTime(message.createdAt);
  return isOwn ? `${time} · Sent` : time;
}

function MessageRow({message, isOwn, isPending, isFirstOfDay}) {
  const statusText = getStatusText({message, isOwn, isPending});
  return (
    <View style={styles.row}>
      {isFirstOfDay && <DayChip instant={message.createdAt} />}
      <View
        accessible
        aria-label={`${isOwn ? 'You' : 'They'} wrote: ${
          message.text
        }. ${statusText}`}
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          isPending && styles.pendingBubble,
        ]}>
        <AppText selectable color={isOwn ? 'onPrimary' : 'text'}>
          {message.text}
        </AppText>
        <AppText
          variant="caption"
          color={isOwn ? 'onPrimaryMuted' : 'textSecondary'}
          align="right"
          style={styles.status}>
          {statusText}
        </AppText>
      </View>
      {message.errorCode && <FailedMessageActions message={message} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: {paddingTop: spacing.sm},
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  pendingBubble: {backgroundColor: colors.primaryRaised},
  status: {fontSize: 12},
});
