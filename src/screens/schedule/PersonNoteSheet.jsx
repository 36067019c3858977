import {useDispatch, useSelector} from 'react-redux';
import {
  BottomSheet,
  Button,
  RowGroup,
  TextField,
  ToggleRow,
} from '../../components';
import {
  personNoteChanged,
  selectPersonNote,
} from '../../store/privateNotesSlice';
import {describeAttendee} from '../rotation/attendeeLabels';

const MAX_NOTE_LENGTH = 200;

function PersonNoteFields({eventId, userId}) {
  const dispatch = useDispatch();
  const note = useSelector(state => selectPersonNote(state, eventId, userId));
  const changeNote = changes =>
    dispatch(personNoteChanged({eventId, userId, ...changes}));

  return (
    <>
      <TextField
        label="Private note"
        placeholder="Green jumper, loves sea swimming…"
        hint="Saved on this phone only."
        value={note.text}
        onChangeText={text => changeNote({text})}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <RowGroup>
        <ToggleRow
          icon="star-outline"
          title="Provisional yes"
          subtitle="Just a reminder. Nothing is sent until you submit your picks."
          value={note.isProvisionalYes}
          onValueChange={isProvisionalYes => changeNote({isProvisionalYes})}
        />
      </RowGroup>
    </>
  );
}

/** Saves each change as it is made, so closing the sheet loses nothing. */
export default function PersonNoteSheet({
  eventId,
  partner,
  isVisible,
  onClose,
}) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={describeAttendee(partner)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <PersonNoteFields eventId={eventId} userId={partner.id} />
    </BottomSheet>
  );
}
