import {useNavigation} from '@react-navigation/native';
import {Button, ErrorText, Footer} from '../../../components';
import {usePublishEvent} from '../../../hooks/useHosting';
import {getErrorMessage} from '../../../utils/errorMessages';
import {showSuccessToast} from '../../../utils/toast';
import EqualColumns from '../EqualColumns';

function getPublishError(error) {
  return error.fields?.startsAt
    ? 'Its date has passed. Edit the event to choose a new one.'
    : getErrorMessage(error);
}

/** The next step for `event`, in the phases that have one. */
export default function DashboardFooter({event}) {
  const navigation = useNavigation();
  const publishEvent = usePublishEvent();

  function openScreen(name) {
    publishEvent.reset();
    navigation.navigate(name, {eventId: event.id});
  }

  function handlePublish() {
    publishEvent.mutate(event.id, {
      onSuccess: () => showSuccessToast('Event published'),
    });
  }

  switch (event.phase) {
    case 'draft':
      return (
        <Footer>
          <ErrorText
            message={publishEvent.error && getPublishError(publishEvent.error)}
          />
          <EqualColumns>
            <Button
              label="Edit event"
              variant="secondary"
              onPress={() => openScreen('EventEditor')}
            />
            <Button
              label="Publish"
              isLoading={publishEvent.isPending}
              onPress={handlePublish}
            />
          </EqualColumns>
        </Footer>
      );
    case 'upcoming':
      return (
        <Footer>
          <Button
            label="Edit event"
            icon="create-outline"
            onPress={() => openScreen('EventEditor')}
          />
        </Footer>
      );
    case 'event_day':
      return (
        <Footer>
          <Button
            label="Check people in"
            icon="scan-outline"
            onPress={() => openScreen('CheckIn')}
          />
        </Footer>
      );
    case 'picks_open':
      return (
        <Footer>
          <Button
            label="Close round"
            icon="heart"
            variant="match"
            onPress={() => openScreen('CloseRound')}
          />
        </Footer>
      );
    default:
      return null;
  }
}
