import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ConfirmDialog, ListRow} from '../../components';
import {useSignOut} from '../../hooks/useSession';
import {selectUnsentScanCount} from '../../store/scanQueueSlice';
import {selectInterruptedMessages} from '../../store/unsentMessagesSlice';
import {formatCount} from '../../utils/text';

/** Return what is still queued, such as "2 check-ins and 1 message", or '' if nothing is. */
function selectUnsentSummary(state) {
  const scanCount = selectUnsentScanCount(state);
  const messageCount = selectInterruptedMessages(state).length;
  return [
    scanCount > 0 && formatCount(scanCount, 'check-in'),
    messageCount > 0 && formatCount(messageCount, 'message'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function describeSignOut(unsentSummary) {
  return unsentSummary
    ? `You'll lose ${unsentSummary} that this phone hasn't sent yet. Get back online first if you can.`
    : 'Your tickets and chats will be here when you come back. Private notes on this phone are deleted.';
}

export default function SignOutRow({email}) {
  const signOut = useSignOut();
  const unsentSummary = useSelector(selectUnsentSummary);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title="Sign out"
        label="Sign out"
        subtitle={email}
        numberOfLines={1}
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="log-out"
        title="Sign out?"
        message={describeSignOut(unsentSummary)}
        confirmLabel="Yes, sign out"
        isDestructive={unsentSummary !== ''}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
