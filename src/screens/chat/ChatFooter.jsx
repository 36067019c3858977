import {Footer, NoticeCard} from '../../components';
import {useHistoryQuery} from '../../hooks/useChat';
import {useIsChatClosed} from '../../hooks/useMatches';
import Composer from './Composer';

export default function ChatFooter({match}) {
  const isClosed = useIsChatClosed(match);
  // Without the list, a message that failed to send would not be visible.
  const isHistoryLoaded = useHistoryQuery(match.id).data !== undefined;
  return (
    <Footer>
      {isClosed ? (
        <NoticeCard
          role="status"
          aria-live="polite"
          icon="lock-closed"
          tone="neutral"
          title="This chat has closed"
          message="Chats last 7 days. You can still read this one."
        />
      ) : (
        <Composer
          canSend={isHistoryLoaded}
          matchId={match.id}
          recipientName={match.otherUser.firstName}
        />
      )}
    </Footer>
  );
}
