import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Footer, MutationDialog} from '../../components';
import {useCloseMatchingRound} from '../../hooks/useMatchingRound';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/text';
import UnsentScansWarning from './UnsentScansWarning';

function getConfirmationMessage({checkedInCount, submittedCount}) {
  const missingCount = checkedInCount - submittedCount;
  if (missingCount === 0) {
    return "Everyone has submitted. This can't be undone.";
  }
  return `${formatCount(
    missingCount,
    "guest hasn't",
    "guests haven't",
  )} submitted and will get no matches. This can't be undone.`;
}

export default function CloseRoundFooter({matchingRound}) {
  const eventId = matchingRound.event.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeRound = useCloseMatchingRound(eventId);
  const hasEventEnded = matchingRound.state !== 'not_open';

  return (
    <Footer>
      <Button
        label={hasEventEnded ? 'Close round now' : 'Available after the event'}
        isDisabled={!hasEventEnded}
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        isVisible={isConfirming}
        icon="heart"
        tone="match"
        title="Close the round?"
        message={getConfirmationMessage(matchingRound)}
        confirmLabel="Close and match"
        successMessage="Round closed"
        mutation={closeRound}
        onClose={() => setIsConfirming(false)}>
        <UnsentScansWarning eventId={eventId} style={styles.warning} />
      </MutationDialog>
    </Footer>
  );
}

const styles = StyleSheet.create({
  warning: {alignSelf: 'stretch', marginTop: spacing.sm},
});
