import {createSlice} from '@reduxjs/toolkit';

const EMPTY_EVENT_NOTES = {generalNote: '', notesByUserId: {}};
const EMPTY_PERSON_NOTE = {text: '', isProvisionalYes: false};

function getOrCreateEventNotes(state, eventId) {
  state[eventId] ??= {generalNote: '', notesByUserId: {}};
  return state[eventId];
}

/** An attendee's notes, keyed by event id. They are never sent to the server. */
const privateNotesSlice = createSlice({
  name: 'privateNotes',
  initialState: {},
  reducers: {
    generalNoteChanged(state, {payload: {eventId, text}}) {
      getOrCreateEventNotes(state, eventId).generalNote = text;
    },
    personNoteChanged(state, {payload: {eventId, userId, ...changes}}) {
      const {notesByUserId} = getOrCreateEventNotes(state, eventId);
      notesByUserId[userId] = {
        ...(notesByUserId[userId] ?? EMPTY_PERSON_NOTE),
        ...changes,
      };
    },
  },
});

function selectEventNotes(state, eventId) {
  return state.privateNotes[eventId] ?? EMPTY_EVENT_NOTES;
}

export function selectGeneralNote(state, eventId) {
  return selectEventNotes(state, eventId).generalNote;
}

/** @returns {{text: string, isProvisionalYes: boolean}} */
export function selectPersonNote(state, eventId, userId) {
  return (
    selectEventNotes(state, eventId).notesByUserId[userId] ?? EMPTY_PERSON_NOTE
  );
}

export const {generalNoteChanged, personNoteChanged} =
  privateNotesSlice.actions;
export default privateNotesSlice.reducer;
