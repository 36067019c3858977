import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListRow, MutationDialog, RowGroup, Section} from '../../../components';
import {useCancelEvent, useUnpublishEvent} from '../../../hooks/useHosting';
import CancelEventDialog from './CancelEventDialog';
import DuplicateEventSheet from './DuplicateEventSheet';

export default function ManageSection({event}) {
  const navigation = useNavigation();
  const unpublishEvent = useUnpublishEvent();
  const discardDraft = useCancelEvent();
  const [openOverlay, setOpenOverlay] = useState(null);
  const isDraft = event.status === 'draft';
  const isPublished = event.status === 'published';
  const openScreen = name => navigation.navigate(name, {eventId: event.id});
  const getOverlayProps = name => ({
    isVisible: openOverlay === name,
    onClose: () => setOpenOverlay(null),
  });

  return (
    <Section title="Manage">
      <RowGroup>
        {isPublished && event.phase !== 'upcoming' && (
          <ListRow
            title="Edit event"
            icon="create-outline"
            onPress={() => openScreen('EventEditor')}
          />
        )}
        {isPublished && (
          <ListRow
            title="View as a guest"
            icon="eye-outline"
            onPress={() => openScreen('EventDetail')}
          />
        )}
        <ListRow
          title="Duplicate to a new date"
          icon="copy-outline"
          onPress={() => setOpenOverlay('duplicate')}
        />
        {isPublished && !event.hasBookings && (
          <ListRow
            title="Return to draft"
            icon="eye-off-outline"
            onPress={() => setOpenOverlay('unpublish')}
          />
        )}
        {isPublished && (
          <ListRow
            title="Cancel event"
            icon="close-circle-outline"
            isDestructive
            onPress={() => setOpenOverlay('cancel')}
          />
        )}
        {isDraft && (
          <ListRow
            title="Discard draft"
            icon="trash-outline"
            isDestructive
            onPress={() => setOpenOverlay('discard')}
          />
        )}
      </RowGroup>
      <DuplicateEventSheet
        event={event}
        onDuplicated={draft =>
          navigation.replace('EventDashboard', {eventId: draft.id})
        }
        {...getOverlayProps('duplicate')}
      />
      <MutationDialog
        mutation={unpublishEvent}
        variables={event.id}
        icon="eye-off"
        title="Return to draft?"
        message="Nobody can see or book this event until you publish it again."
        confirmLabel="Yes, make it a draft"
        successMessage="Returned to draft"
        {...getOverlayProps('unpublish')}
      />
      <MutationDialog
        mutation={discardDraft}
        variables={event.id}
        icon="trash"
        isDestructive
        title="Discard this draft?"
        message="You won't be able to get it back."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        successMessage="Draft discarded"
        onSuccess={navigation.goBack}
        {...getOverlayProps('discard')}
      />
      <CancelEventDialog event={event} {...getOverlayProps('cancel')} />
    </Section>
  );
}
