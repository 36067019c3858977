import {useState} from 'react';
import {
  AppText,
  BottomSheet,
  Button,
  ErrorText,
  RowGroup,
  Section,
  ToggleRow,
} from '../../components';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {usePlanRotation} from '../../hooks/useRotation';
import {formatCount} from '../../utils/text';
import {showSuccessToast} from '../../utils/toast';
import {formatBadge} from './attendeeLabels';
import StepperRow from './StepperRow';

const DEFAULT_SETTINGS = {
  roundCount: 12,
  roundMinutes: 5,
  excludedBookingIds: [],
};
const MAX_ROUND_COUNT = 30;
const MAX_ROUND_MINUTES = 30;

function describePlan({rounds, settings}) {
  const roundCountText = formatCount(rounds.length, 'round');
  return rounds.length < settings.roundCount
    ? `This room needs only ${roundCountText}`
    : `${roundCountText} planned`;
}

/** Plans a rotation, or replans the rounds after the first `startedRoundCount`. */
export default function PlanSheet({
  rotation,
  startedRoundCount,
  isVisible,
  onClose,
}) {
  const {event, attendees, plan} = rotation;
  const [changes, setChanges] = useState({});
  const planRotation = usePlanRotation(event.id);
  const errorMessage = useMutationErrorMessage(planRotation.error);
  const settings = {...(plan?.settings ?? DEFAULT_SETTINGS), ...changes};
  const isIncluded = ({bookingId}) =>
    !settings.excludedBookingIds.includes(bookingId);

  function changeSetting(name, value) {
    setChanges(previousChanges => ({...previousChanges, [name]: value}));
  }

  function changeInclusion({bookingId}, shouldInclude) {
    const otherIds = settings.excludedBookingIds.filter(id => id !== bookingId);
    changeSetting(
      'excludedBookingIds',
      shouldInclude ? otherIds : [...otherIds, bookingId],
    );
  }

  function submitSettings() {
    planRotation.mutate(settings, {
      onSuccess: newRotation => {
        setChanges({});
        onClose();
        showSuccessToast(describePlan(newRotation.plan));
      },
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={plan ? 'Replan' : 'Plan the rotation'}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button
            label={
              plan
                ? `Replan from round ${startedRoundCount + 1}`
                : 'Plan rounds'
            }
            isLoading={planRotation.isPending}
            onPress={submitSettings}
          />
        </>
      }>
      <RowGroup>
        <StepperRow
          title="Rounds in total"
          unitName="rounds"
          value={settings.roundCount}
          minValue={Math.max(startedRoundCount, 1)}
          maxValue={MAX_ROUND_COUNT}
          onChange={value => changeSetting('roundCount', value)}
        />
        <StepperRow
          title="Minutes per date"
          unitName="minutes"
          value={settings.roundMinutes}
          minValue={1}
          maxValue={MAX_ROUND_MINUTES}
          onChange={value => changeSetting('roundMinutes', value)}
        />
      </RowGroup>
      <Section title={`${attendees.filter(isIncluded).length} taking part`}>
        <AppText variant="caption" color="textSecondary">
          Switch off anyone who has left or is sitting out.
        </AppText>
        <RowGroup>
          {attendees.map(attendee => (
            <ToggleRow
              key={attendee.bookingId}
              title={attendee.firstName}
              subtitle={formatBadge(attendee)}
              value={isIncluded(attendee)}
              onValueChange={value => changeInclusion(attendee, value)}
            />
          ))}
        </RowGroup>
      </Section>
    </BottomSheet>
  );
}
