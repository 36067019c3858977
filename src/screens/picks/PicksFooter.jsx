import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  ConfirmDialog,
  ErrorText,
  Footer,
  Icon,
  MessageDialog,
} from '../../components';
import {useLeaveConfirmation} from '../../hooks/useLeaveConfirmation';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {useDraftPicks, useSubmitPicks} from '../../hooks/usePicks';
import {spacing} from '../../theme';
import {formatWeekdayTime} from '../../utils/dateTime';
import {formatCount} from '../../utils/text';

function getSubmitLabel(pickCount, isSubmitted) {
  if (pickCount === 0) {
    return isSubmitted ? 'Submitted with no picks' : 'Submit with no picks';
  }
  const countText = formatCount(pickCount, 'pick');
  return isSubmitted ? `${countText} submitted` : `Submit ${countText}`;
}

export default function PicksFooter({picks}) {
  const {pickedIds, hasChanges} = useDraftPicks(picks);
  const submitPicks = useSubmitPicks(picks.event.id);
  const errorMessage = useMutationErrorMessage(submitPicks.error);
  const leaveConfirmation = useLeaveConfirmation(hasChanges);
  const isSubmitted = picks.submittedAt !== null && !hasChanges;
  const closingTime = formatWeekdayTime(picks.closesAt, picks.event.timeZone);

  return (
    <Footer>
      {errorMessage ? (
        <ErrorText message={errorMessage} style={styles.error} />
      ) : (
        <View style={styles.privacyNote}>
          <Icon name="lock-closed-outline" size={14} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.privacyText}>
            They only find out if they pick you too
          </AppText>
        </View>
      )}
      <Button
        label={getSubmitLabel(pickedIds.length, isSubmitted)}
        icon={isSubmitted ? 'checkmark' : undefined}
        isDisabled={isSubmitted}
        isLoading={submitPicks.isPending}
        onPress={() => submitPicks.mutate(pickedIds)}
      />
      <MessageDialog
        isVisible={submitPicks.isSuccess}
        icon="heart"
        tone="match"
        title={
          picks.userIds.length > 0
            ? 'Your picks are in'
            : 'Thanks for letting us know'
        }
        message={`Matches are revealed when picks close, by ${closingTime}. You can change your mind until then.`}
        onClose={submitPicks.reset}
      />
      <ConfirmDialog
        isVisible={leaveConfirmation.isConfirming}
        icon="heart"
        tone="accent"
        title="Leave without submitting?"
        message="Your changes are saved on this phone, but they only count once you submit them."
        confirmLabel="Leave for now"
        cancelLabel="Keep picking"
        onConfirm={leaveConfirmation.confirmLeave}
        onClose={leaveConfirmation.cancelLeave}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  error: {justifyContent: 'center'},
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  privacyText: {flexShrink: 1},
});
