import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  IconButton,
  PagedList,
  PatternHeader,
  Screen,
} from '../../components';
import {
  useInboxQuery,
  useMarkAllNotificationsRead,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import {getServerTime} from '../../services/serverClock';
import {getErrorMessage} from '../../utils/errorMessages';
import {getListItems} from '../../utils/pagination';
import {showErrorToast} from '../../utils/toast';
import {buildInboxRows} from './inboxGroups';
import InboxRow from './InboxRow';
import InboxSkeleton from './InboxSkeleton';

function MarkAllReadButton() {
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();

  if (unreadCount === 0) {
    return null;
  }
  return (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      isDisabled={markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(undefined, {
          onError: error => showErrorToast(getErrorMessage(error)),
        })
      }
    />
  );
}

export default function InboxScreen({navigation}) {
  const inboxQuery = useInboxQuery();
  const openNotification = useOpenNotification();
  const rows = useMemo(
    () => buildInboxRows(getListItems(inboxQuery.data), getServerTime()),
    [inboxQuery.data],
  );

  return (
    <Screen
      header={
        <PatternHeader title="Notifications" right={<MarkAllReadButton />} />
      }>
      <PagedList
        query={inboxQuery}
        items={rows}
        renderItem={({item}) => (
          <InboxRow {...item} onOpen={openNotification} />
        )}
        skeleton={<InboxSkeleton />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            badgeIcon="checkmark"
            badgeTone="success"
            title="You're all caught up"
            message="News about your tickets, matches and new events will appear here."
            actionLabel="Find an event"
            onAction={() => navigation.popTo('Home', {screen: 'Events'})}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0, paddingTop: 0},
});
