import {useDispatch, useSelector} from 'react-redux';
import {Button, NoticeCard} from '../../components';
import {conflictDismissed, selectConflicts} from '../../store/scanQueueSlice';
import {formatTime} from '../../utils/dateTime';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatBookingCode} from '../../utils/text';

function describeConflict({errorCode, scannedAt}, timeZone) {
  const reason =
    errorCode === 'already_checked_in'
      ? 'The same ticket was also checked in on another phone.'
      : getErrorMessage({code: errorCode});
  return `Let in offline at ${formatTime(scannedAt, timeZone)}. ${reason}`;
}

/** Offline check-ins that the server refused, each shown until staff dismiss it. */
export default function ConflictList({eventId, timeZone}) {
  const dispatch = useDispatch();
  const conflicts = useSelector(state => selectConflicts(state, eventId));

  return conflicts.map(conflict => (
    <NoticeCard
      key={conflict.idempotencyKey}
      icon="flag"
      tone="error"
      title={`${conflict.firstName} · ${formatBookingCode(conflict.code)}`}
      message={describeConflict(conflict, timeZone)}>
      <Button
        label="Dismiss"
        accessibilityLabel={`Dismiss the flag for ${conflict.firstName}`}
        variant="light"
        size="small"
        onPress={() => dispatch(conflictDismissed(conflict.idempotencyKey))}
      />
    </NoticeCard>
  ));
}
