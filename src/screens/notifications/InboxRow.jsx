import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, IconDisc, ListRow} from '../../components';
import {colors, radii, spacing} from '../../theme';
import {describeNotification} from '../../utils/notificationContent';

/** Keeps "7:30 pm" on one line. */
function joinTimeSuffixes(text) {
  return text.replace(/(\d) ([ap]m)\b/g, '$1\u00a0$2');
}

function InboxRow({
  notification,
  timeLabel,
  groupTitle,
  isFirstInGroup,
  isLastInGroup,
  onOpen,
}) {
  const {icon, tone, title, body} = describeNotification(notification);
  const isUnread = !notification.readAt;
  const label = [isUnread && 'Unread', title, body, timeLabel]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      {isFirstInGroup && (
        <AppText role="heading" variant="heading" style={styles.groupTitle}>
          {groupTitle}
        </AppText>
      )}
      <View
        style={[
          styles.cell,
          isFirstInGroup ? styles.firstCell : styles.dividedCell,
          isLastInGroup && styles.lastCell,
        ]}>
        <ListRow
          title={title}
          subtitle={joinTimeSuffixes(body)}
          label={label}
          leading={<IconDisc icon={icon} tone={tone} isSolid={isUnread} />}
          trailing={isUnread && <View style={styles.unreadDot} />}
          hasChevron={false}
          onPress={() => onOpen(notification)}
          style={styles.row}>
          <AppText
            variant="chip"
            color={isUnread ? 'matchText' : 'textSecondary'}>
            {timeLabel}
          </AppText>
        </ListRow>
      </View>
    </>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  groupTitle: {marginTop: spacing.lg, marginBottom: spacing.sm},
  cell: {overflow: 'hidden', backgroundColor: colors.surface},
  firstCell: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  dividedCell: {borderTopWidth: 1, borderTopColor: colors.divider},
  row: {alignItems: 'flex-start', paddingVertical: spacing.lg},
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colors.match,
  },
});
