import {Footer, NoticeCard} from '../../components';
import {useIsChatClosed} from '../../hooks/useMatches';
import Composer from './Composer';

export default function ChatFooter({match}) {
  const isClosed = useIsChatClosed(match);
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
          matchId={match.id}
          recipientName={match.otherUser.firstName}
        />
      )}
    </Footer>
  );
}
