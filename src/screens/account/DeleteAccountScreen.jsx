import {useState} from 'react';
import {
  Button,
  ErrorText,
  Footer,
  MutationDialog,
  NoticeCard,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';
import {useDeleteAccount, useDeletionPreview} from '../../hooks/useAccount';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {formatAmount} from '../../utils/price';
import DeletionConsequences from './DeletionConsequences';

function describeDeletion({refundPence, forfeitPence}) {
  return [
    refundPence > 0 &&
      `We'll refund ${formatAmount(refundPence)} to your card.`,
    forfeitPence > 0 &&
      `You'll lose ${formatAmount(
        forfeitPence,
      )}, as it's too late for a refund.`,
    "Your profile, photos and chats can't be brought back.",
  ]
    .filter(Boolean)
    .join(' ');
}

function DeletionContent({query}) {
  const preview = query.data;
  const errorMessage = useMutationErrorMessage(query.error);
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  // A refund deadline can pass while this screen is open, so only fresh amounts are confirmed.
  async function openConfirmation() {
    const {isSuccess} = await query.refetch();
    setIsConfirming(isSuccess);
  }

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        {preview.isLastStaff ? (
          <NoticeCard
            icon="clipboard"
            title="You're the only staff member"
            message="Make someone else staff in Host, under Members, before you go."
          />
        ) : (
          <NoticeCard
            icon="alert"
            tone="error"
            title="This can't be undone"
            message="Here's what will happen"
          />
        )}
        <DeletionConsequences preview={preview} />
      </ScrollContent>
      <Footer>
        <ErrorText message={errorMessage} />
        <Button
          label="Delete my account"
          variant="destructive"
          isDisabled={preview.isLastStaff}
          isLoading={query.isFetching}
          onPress={openConfirmation}
        />
      </Footer>
      <MutationDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash"
        title="Delete your account?"
        message={describeDeletion(preview)}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        successMessage="Your account has been deleted"
        mutation={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function DeleteAccountScreen() {
  const query = useDeletionPreview();
  return (
    <Screen header={<PatternHeader title="Delete account" />}>
      <QueryState query={query}>
        {() => <DeletionContent query={query} />}
      </QueryState>
    </Screen>
  );
}
