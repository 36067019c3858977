import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Avatar,
  Chip,
  CountBadge,
  PressableScale,
} from '../../components';
import {getRemainingMs, useCountdown} from '../../hooks/useCountdown';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsChatClosed} from '../../hooks/useMatches';
import {spacing} from '../../theme';
import {DAY_MS, formatTimeLeft} from '../../utils/duration';
import {formatCount} from '../../utils/text';

function getPreviewText({lastMessage, otherUser, isNew}, isClosed) {
  if (lastMessage) {
    const text = lastMessage.text.replace(/\s+/g, ' ');
    return lastMessage.senderId === otherUser.id ? text : `You: ${text}`;
  }
  if (isClosed) {
    return 'No messages';
  }
  return isNew ? 'New match' : 'Say hello';
}

function useExpiryChipProps({chatExpiresAt}, isClosed) {
  const timeLeft = useCountdown(chatExpiresAt, formatTimeLeft);
  if (isClosed) {
    return {icon: 'lock-closed-outline', label: 'Closed'};
  }
  return {
    icon: 'time-outline',
    label: `${timeLeft} left`,
    tone: getRemainingMs(chatExpiresAt) < DAY_MS ? 'match' : 'neutral',
  };
}

export default function MatchRow({match}) {
  const navigation = useNavigation();
  const {otherUser, unreadCount} = match;
  const isClosed = useIsChatClosed(match);
  const isLargeText = useIsLargeText();
  const expiryChipProps = useExpiryChipProps(match, isClosed);
  const previewText = getPreviewText(match, isClosed);
  const hasUnread = unreadCount > 0;
  const labelParts = [
    otherUser.firstName,
    match.event.title,
    hasUnread && formatCount(unreadCount, 'unread message'),
    expiryChipProps.label,
    previewText,
  ];

  return (
    <PressableScale
      label={labelParts.filter(Boolean).join(', ')}
      pressedScale={0.985}
      onPress={() => navigation.navigate('Chat', {matchId: match.id})}
      style={styles.row}>
      <Avatar uri={otherUser.thumbnailUrl} name={otherUser.firstName} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText
            variant="bodyStrong"
            color={isClosed ? 'textSecondary' : 'text'}
            numberOfLines={1}
            style={styles.name}>
            {otherUser.firstName}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
        <AppText
          variant={hasUnread ? 'label' : 'caption'}
          color={hasUnread ? 'text' : 'textSecondary'}
          numberOfLines={1}>
          {previewText}
        </AppText>
        {isLargeText && <Chip {...expiryChipProps} />}
      </View>
      {!isLargeText && <Chip {...expiryChipProps} style={styles.expiry} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, paddingLeft: spacing.xs},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flexShrink: 1},
  expiry: {maxWidth: '45%', alignSelf: 'center'},
});
