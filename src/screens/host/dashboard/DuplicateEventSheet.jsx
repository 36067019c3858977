import {useState} from 'react';
import {AppText, BottomSheet, Button, DateField} from '../../../components';
import {useDuplicateEvent} from '../../../hooks/useHosting';
import {getServerTime} from '../../../services/serverClock';
import {formatTime} from '../../../utils/dateTime';
import {getErrorMessage, getFieldErrors} from '../../../utils/errorMessages';
import {showSuccessToast} from '../../../utils/toast';
import {
  formatDateWithYear,
  toLocalDate,
  getNextWeeklyDate,
} from '../../../utils/eventDates';

export default function DuplicateEventSheet({
  event,
  isVisible,
  onClose,
  onDuplicated,
}) {
  const {mutate, reset, isPending, error} = useDuplicateEvent();
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? getNextWeeklyDate(event, getServerTime());

  function handleDateChange(newDate) {
    setSelectedDate(newDate);
    reset();
  }

  function handleDuplicated(draft) {
    showSuccessToast('Copy saved as a draft');
    onClose();
    onDuplicated(draft);
  }

  return (
    <BottomSheet
      title="Duplicate event"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label="Create draft"
          isLoading={isPending}
          onPress={() =>
            mutate({eventId: event.id, date}, {onSuccess: handleDuplicated})
          }
        />
      }>
      <AppText color="textSecondary">
        {`The copy starts at ${formatTime(
          event.startsAt,
          event.timeZone,
        )} with the same details, and its sale dates move with it. It stays a draft until you publish it.`}
      </AppText>
      <DateField
        label="New date"
        value={date}
        format={formatDateWithYear}
        minimumDate={toLocalDate(getServerTime(), event.timeZone)}
        error={error && (getFieldErrors(error).date ?? getErrorMessage(error))}
        onChange={handleDateChange}
      />
    </BottomSheet>
  );
}
