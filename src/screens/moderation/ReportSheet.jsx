import {useRef} from 'react';
import {BottomSheet} from '../../components';
import {useCreateReport} from '../../hooks/useReports';
import {showSubmitError} from '../../utils/errorMessages';
import {showSuccessToast} from '../../utils/toast';
import ReportForm from './ReportForm';

/** Pass `matchId` from a chat, or `eventId` from the picks grid. */
export default function ReportSheet({
  isVisible,
  person,
  matchId,
  eventId,
  onClose,
  onReported,
}) {
  const createReport = useCreateReport();
  // Closing the sheet unmounts the form, and a stray tap on the backdrop must not lose a note.
  const draftsByPersonId = useRef(new Map()).current;

  async function handleSubmit(values, formikHelpers) {
    try {
      await createReport.mutateAsync({
        ...values,
        reportedId: person.id,
        matchId,
        eventId,
      });
    } catch (error) {
      showSubmitError(error, formikHelpers);
      return;
    }
    showSuccessToast(`Report sent. ${person.firstName} is blocked.`);
    onReported();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Report ${person.firstName}`}
      onClose={onClose}>
      <ReportForm
        key={person.id}
        draft={draftsByPersonId.get(person.id)}
        hasThread={Boolean(matchId)}
        onDraftChange={draft => draftsByPersonId.set(person.id, draft)}
        onSubmit={handleSubmit}
      />
    </BottomSheet>
  );
}
