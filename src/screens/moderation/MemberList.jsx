import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  EmptyState,
  ListSkeleton,
  PagedList,
  SearchPill,
} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useMemberList} from '../../hooks/useMembers';
import {spacing} from '../../theme';
import MemberRow from './MemberRow';

const MAX_SEARCH_LENGTH = 254;

function renderMember({item}) {
  return (
    <Card isPadded={false}>
      <MemberRow member={item} />
    </Card>
  );
}

function SearchResults({search}) {
  const query = useMemberList(search);
  return (
    <PagedList
      query={query}
      renderItem={renderMember}
      skeleton={<ListSkeleton rowCount={5} hasAvatar style={styles.list} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          badgeIcon="search"
          title="No members found"
          message="Try the first few letters of their name or e-mail address."
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

// A keystroke re-renders only the search field.
const MemoizedSearchResults = memo(SearchResults);

export default function MemberList() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <View style={styles.container}>
      <SearchPill
        label="Search members"
        placeholder="Name or e-mail"
        variant="surface"
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <MemoizedSearchResults search={search} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  list: {paddingTop: spacing.xs},
});
