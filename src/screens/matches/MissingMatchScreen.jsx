import {useNavigation} from '@react-navigation/native';
import {
  EmptyState,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';

/** Replaces a match's screen while the match is loading, failed to load or is gone. */
export default function MissingMatchScreen({title, query, skeleton}) {
  const navigation = useNavigation();
  return (
    <Screen header={<PatternHeader title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="chatbubbles-outline"
              badgeIcon="lock-closed"
              title="This match is no longer available"
              message="Its chat has been removed for you both."
              actionLabel="Back to Matches"
              onAction={() => navigation.popTo('Home', {screen: 'Matches'})}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
