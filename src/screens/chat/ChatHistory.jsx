import {useSelector} from 'react-redux';
import {OfflineBanner, QueryState} from '../../components';
import {useHistoryQuery} from '../../hooks/useChat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsRealtimeConnected} from '../../hooks/useRealtime';
import {selectPendingMessages} from '../../store/unsentMessagesSlice';
import ChatSkeleton from './ChatSkeleton';
import MessageList from './MessageList';

/** QueryState covers a lost network. This covers a lost socket while HTTP still works. */
function ReconnectingBanner() {
  const isOffline = useIsOffline();
  const isConnected = useIsRealtimeConnected();
  return !isOffline && !isConnected && <OfflineBanner isForced />;
}

export default function ChatHistory({match}) {
  // Both are read in one component, so a message moves from pending to stored in one render.
  const query = useHistoryQuery(match.id);
  const pendingMessages = useSelector(state =>
    selectPendingMessages(state, match.id),
  );

  return (
    <QueryState query={query} skeleton={<ChatSkeleton />}>
      {history => (
        <>
          <ReconnectingBanner />
          <MessageList
            match={match}
            history={history}
            pendingMessages={pendingMessages}
          />
        </>
      )}
    </QueryState>
  );
}
