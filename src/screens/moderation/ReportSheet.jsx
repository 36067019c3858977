import {useRef} from 'react';
import {Keyboard} from 'react-native';
import {BottomSheet, Button, ErrorText} from '../../components';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {useCreateReport} from '../../hooks/useReports';
import {getFieldErrors} from '../../utils/errorMessages';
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
  const errorMessage = useMutationErrorMessage(createReport.error);
  const formRef = useRef(null);
  // Closing the sheet unmounts the form, and a stray tap on the backdrop must not lose a note.
  const draftsByPersonId = useRef(new Map()).current;

  async function handleSubmit(values, {setErrors}) {
    try {
      await createReport.mutateAsync({
        ...values,
        reportedId: person.id,
        matchId,
        eventId,
      });
    } catch (error) {
      setErrors(getFieldErrors(error));
      return;
    }
    showSuccessToast(`Report sent. ${person.firstName} is blocked.`);
    onReported();
  }

  function submitForm() {
    // With the keyboard open, the error for a missing reason is scrolled out of view.
    Keyboard.dismiss();
    return formRef.current.submitForm();
  }

  // The sheet stays open during the request, so that a failure is seen.
  function handleClose() {
    if (!createReport.isPending) {
      draftsByPersonId.set(person.id, formRef.current?.values);
      createReport.reset();
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Report ${person.firstName}`}
      onClose={handleClose}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button
            label="Report and block"
            variant="destructive"
            isLoading={createReport.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <ReportForm
        key={person.id}
        ref={formRef}
        draft={draftsByPersonId.get(person.id)}
        hasThread={Boolean(matchId)}
        onSubmit={handleSubmit}
      />
    </BottomSheet>
  );
}
