import {StyleSheet, View} from 'react-native';
import {
  Card,
  EmptyState,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import {useOwnFeedback} from '../../hooks/useFeedback';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {showSuccessToast} from '../../utils/toast';
import FeedbackForm from './FeedbackForm';

const REFUSAL_TITLES = {
  feedback_not_allowed: "You weren't checked in",
  feedback_not_open: 'Not just yet',
};

function FeedbackSkeleton() {
  return (
    <SkeletonGroup>
      <Card isPadded={false}>
        <Skeleton height={160} radius={0} />
        <View style={styles.skeletonLines}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="70%" />
          <Skeleton width="70%" height={44} />
        </View>
      </Card>
      <Skeleton width="45%" />
      <Skeleton height={112} />
    </SkeletonGroup>
  );
}

export default function FeedbackScreen({route, navigation}) {
  const feedbackQuery = useOwnFeedback(route.params.eventId);
  const refusalTitle = REFUSAL_TITLES[feedbackQuery.error?.code];

  function handleSaved() {
    showSuccessToast('Thanks for your feedback');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<PatternHeader title="Feedback" />}>
      {refusalTitle ? (
        <ScrollContent>
          <EmptyState
            icon="star-outline"
            badgeIcon="lock-closed"
            title={refusalTitle}
            message={getErrorMessage(feedbackQuery.error)}
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        </ScrollContent>
      ) : (
        <QueryState query={feedbackQuery} skeleton={<FeedbackSkeleton />}>
          {feedback => (
            <FeedbackForm feedback={feedback} onSaved={handleSaved} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonLines: {alignItems: 'center', gap: spacing.lg, padding: spacing.xxl},
});
