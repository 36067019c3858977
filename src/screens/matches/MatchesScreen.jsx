import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  ListSkeleton,
  PagedList,
  PatternHeader,
  RowGroup,
  Screen,
  Section,
} from '../../components';
import {useMatchList} from '../../hooks/useMatches';
import {spacing} from '../../theme';
import {getListItems} from '../../utils/pagination';
import NotificationBell from '../notifications/NotificationBell';
import NotificationsDeniedBanner from '../notifications/NotificationsDeniedBanner';
import OpenPicksCards from '../tickets/OpenPicksCards';
import {groupMatchesByEvent, isUnopenedMatch} from './matchGroups';
import MatchIllustration from './MatchIllustration';
import MatchRevealCard from './MatchRevealCard';
import MatchRow from './MatchRow';

function renderGroup({item: group}) {
  return (
    <Section title={group.title}>
      <RowGroup>
        {group.matches.map(match => (
          <MatchRow key={match.id} match={match} />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MatchesScreen({navigation}) {
  const query = useMatchList();
  const groups = useMemo(
    () => groupMatchesByEvent(getListItems(query.data)),
    [query.data],
  );
  const revealedMatch = groups
    .flatMap(group => group.matches)
    .find(isUnopenedMatch);

  return (
    <Screen
      header={
        <PatternHeader isLarge title="Matches" right={<NotificationBell />} />
      }>
      <PagedList
        query={query}
        items={groups}
        renderItem={renderGroup}
        skeleton={<ListSkeleton hasAvatar />}
        ListHeaderComponent={
          <>
            <NotificationsDeniedBanner style={styles.headerItem} />
            <OpenPicksCards cardStyle={styles.headerItem} />
            {revealedMatch && (
              <MatchRevealCard
                key={revealedMatch.id}
                match={revealedMatch}
                style={styles.headerItem}
              />
            )}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        emptyState={
          <EmptyState
            illustration={<MatchIllustration />}
            title="Matches appear after your next event."
            message="Meet in person, pick who you'd see again, and chat here if it's mutual."
            actionLabel="Find an event"
            onAction={() => navigation.popTo('Home', {screen: 'Events'})}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's gap, so that a header with nothing in it takes no space.
  header: {marginBottom: -spacing.md},
  headerItem: {marginBottom: spacing.md},
});
