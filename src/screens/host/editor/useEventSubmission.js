import {useRef} from 'react';
import {
  useCreateEvent,
  usePublishEvent,
  useUpdateEvent,
} from '../../../hooks/useHosting';
import {getServerTime} from '../../../services/serverClock';
import {toEventChanges, toEventInput} from './eventFormValues';

/** Returns a function that saves the form, optionally publishes, and resolves to the event's id. */
export function useEventSubmission(initialEventId, initialValues) {
  const createEvent = useCreateEvent();
  const updateEvent = useUpdateEvent();
  const publishEvent = usePublishEvent();
  // If publishing fails after the draft was created, the retry must not create a second one.
  const lastSave = useRef({eventId: initialEventId, values: initialValues});

  function saveValues(values) {
    const now = getServerTime();
    const {eventId, values: savedValues} = lastSave.current;
    if (!eventId) {
      return createEvent.mutateAsync(toEventInput(values, now));
    }
    const changes = toEventChanges(values, savedValues, now);
    return updateEvent.mutateAsync({eventId, changes});
  }

  return async function submitEvent(values, {shouldPublish}) {
    const {id: eventId} = await saveValues(values);
    lastSave.current = {eventId, values};
    if (shouldPublish) {
      await publishEvent.mutateAsync(eventId);
    }
    return eventId;
  };
}
