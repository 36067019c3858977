import {useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button, Spinner} from '../../components';
import {
  useAnnounceMessages,
  useJoinChat,
  useLoadOlderMessages,
  useMarkChatRead,
} from '../../hooks/useChat';
import {spacing} from '../../theme';
import EmptyChat from './EmptyChat';
import MeetingCard from './MeetingCard';
import MessageRow from './MessageRow';
import {buildMessageRows, isFirstOfDay} from './messageRows';
import {useScrollToSentMessage} from './useScrollToSentMessage';

// A new message scrolls into view near the end of the chat, and moves nothing further up.
const SCROLL_ANCHOR = {minIndexForVisible: 0, autoscrollToTopThreshold: 120};

function renderRow({item: row}) {
  return (
    <MessageRow
      message={row.message}
      isOwn={row.isOwn}
      isPending={row.isPending}
      isFirstOfDay={isFirstOfDay(row)}
    />
  );
}

export default function MessageList({match, history, pendingMessages}) {
  const {messages, olderCursor} = history;
  const otherUserId = match.otherUser.id;
  const rows = useMemo(
    () => buildMessageRows({messages, pendingMessages, otherUserId}),
    [messages, otherUserId, pendingMessages],
  );
  const listRef = useScrollToSentMessage(pendingMessages.length);
  const loadOlder = useLoadOlderMessages(match.id);
  const lastReceivedMessage = messages.find(
    message => message.senderId === otherUserId,
  );

  useJoinChat(match.id);
  useAnnounceMessages(match);
  useMarkChatRead(match.id, lastReceivedMessage?.sequence ?? 0);

  function handleEndReached() {
    if (olderCursor && !loadOlder.isPending && !loadOlder.isError) {
      loadOlder.mutate(olderCursor);
    }
  }

  function renderHistoryStart() {
    if (!olderCursor) {
      return <MeetingCard event={match.event} />;
    }
    if (loadOlder.isError) {
      return (
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label="Load earlier messages"
          onPress={() => loadOlder.mutate(olderCursor)}
        />
      );
    }
    return <Spinner aria-label="Loading earlier messages" />;
  }

  if (rows.length === 0) {
    return <EmptyChat match={match} />;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Messages"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={9}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Android cannot select text in a list that detaches its clipped rows.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={handleEndReached}
      ListFooterComponent={renderHistoryStart()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
});
