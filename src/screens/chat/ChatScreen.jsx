import {Screen} from '../../components';
import {useMatchQuery} from '../../hooks/useMatches';
import MissingMatchScreen from '../matches/MissingMatchScreen';
import ChatFooter from './ChatFooter';
import ChatHeader from './ChatHeader';
import ChatHistory from './ChatHistory';
import ChatSkeleton from './ChatSkeleton';

export default function ChatScreen({route}) {
  const query = useMatchQuery(route.params.matchId);
  const match = query.data;

  if (!match) {
    return (
      <MissingMatchScreen
        title="Chat"
        query={query}
        skeleton={<ChatSkeleton />}
      />
    );
  }

  return (
    // The key prevents a draft from moving to another chat if the route's params change.
    <Screen key={match.id} header={<ChatHeader match={match} />}>
      <ChatHistory match={match} />
      <ChatFooter match={match} />
    </Screen>
  );
}
