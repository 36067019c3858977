import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ConfirmDialog, ListRow} from '../../components';
import {useSignOut} from '../../hooks/useSession';
import {selectUnsentScanCount} from '../../store/scanQueueSlice';
import {formatCount} from '../../utils/text';

function describeSignOut(unsentScanCount) {
  if (unsentScanCount > 0) {
    const scans = formatCount(unsentScanCount, 'check-in');
    return `You'll lose ${scans} that this phone hasn't sent yet. Get back online first if you can.`;
  }
  return 'Your tickets and chats will be here when you come back. Private notes on this phone are deleted.';
}

export default function SignOutRow({email}) {
  const signOut = useSignOut();
  const unsentScanCount = useSelector(selectUnsentScanCount);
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
        icon="log-out-outline"
        title="Sign out?"
        message={describeSignOut(unsentScanCount)}
        confirmLabel="Yes, sign out"
        isDestructive={unsentScanCount > 0}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
