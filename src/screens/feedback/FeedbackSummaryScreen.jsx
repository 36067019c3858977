import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  EventRow,
  IconDisc,
  ListRow,
  PagedList,
  PatternHeader,
  QueryState,
  RowGroup,
  Screen,
  Section,
} from '../../components';
import {useFeedbackComments, useFeedbackSummary} from '../../hooks/useFeedback';
import {useMatchingRoundQuery} from '../../hooks/useMatchingRound';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/dateTime';
import HostSkeleton from '../host/HostSkeleton';
import RatingChart from './RatingChart';
import RatingStars from './RatingStars';
import RoundTotals from './RoundTotals';

function renderComment({item}) {
  return (
    <Card style={styles.comment}>
      <RatingStars rating={item.rating} />
      <AppText selectable>{item.comment}</AppText>
    </Card>
  );
}

function SummaryHeader({summary, matchingRound}) {
  const {event} = summary;
  return (
    <View style={styles.header}>
      <RowGroup>
        <EventRow
          event={event}
          subtitle={`${formatDate(event.startsAt, event.timeZone)} · ${
            event.city
          }`}
        />
        <RatingChart summary={summary} />
      </RowGroup>
      <Section title="Matching">
        <RoundTotals matchingRound={matchingRound} />
      </Section>
      <Section title="Comments" />
    </View>
  );
}

export default function FeedbackSummaryScreen({route}) {
  const {eventId} = route.params;
  const summaryQuery = useFeedbackSummary(eventId);
  const roundQuery = useMatchingRoundQuery(eventId);
  const commentsQuery = useFeedbackComments(eventId);
  const queries = [summaryQuery, roundQuery, commentsQuery];
  const unloadedQuery = queries.find(query => query.data === undefined);
  const refetchAll = () => Promise.all(queries.map(query => query.refetch()));

  return (
    <Screen header={<PatternHeader title="Feedback" />}>
      {unloadedQuery ? (
        <QueryState
          query={{...unloadedQuery, refetch: refetchAll}}
          skeleton={<HostSkeleton />}
        />
      ) : (
        <PagedList
          query={commentsQuery}
          renderItem={renderComment}
          onRefresh={refetchAll}
          ListHeaderComponent={
            <SummaryHeader
              summary={summaryQuery.data}
              matchingRound={roundQuery.data}
            />
          }
          emptyState={
            <RowGroup>
              <ListRow
                leading={<IconDisc icon="chatbubble-ellipses-outline" />}
                title="No comments yet"
                subtitle="We ask guests for feedback two hours after the end. It appears here without names."
              />
            </RowGroup>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  header: {gap: spacing.md},
  comment: {gap: spacing.sm},
});
