import {useDispatch, useSelector} from 'react-redux';
import {TextField} from '../../components';
import {
  generalNoteChanged,
  selectGeneralNote,
} from '../../store/privateNotesSlice';

const MAX_NOTE_LENGTH = 2000;

export default function GeneralNoteField({eventId}) {
  const dispatch = useDispatch();
  const note = useSelector(state => selectGeneralNote(state, eventId));
  return (
    <TextField
      label="Your notes"
      placeholder="Who did you meet? Jot down names and anything that will jog your memory."
      hint="Saved on this phone only. Nobody else can see them."
      value={note}
      onChangeText={text => dispatch(generalNoteChanged({eventId, text}))}
      maxLength={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
