import {createSlice} from '@reduxjs/toolkit';

const EMPTY_DRAFT = {};

/**
 * Toggles that have not been submitted, as `{[eventId]: {[userId]: isPicked}}`. Each
 * overrides the server's submission, so the submitted picks are not copied here.
 */
const pickDraftsSlice = createSlice({
  name: 'pickDrafts',
  initialState: {},
  reducers: {
    pickChanged(state, {payload: {eventId, userId, isPicked}}) {
      state[eventId] ??= {};
      state[eventId][userId] = isPicked;
    },
    /** Drops the toggles that the submission contains, and keeps any made while it was sent. */
    submissionLoaded(state, {payload: {eventId, userIds}}) {
      for (const [userId, isPicked] of Object.entries(state[eventId] ?? {})) {
        if (isPicked === userIds.includes(userId)) {
          delete state[eventId][userId];
        }
      }
    },
  },
});

export function selectPickDraft(state, eventId) {
  return state.pickDrafts[eventId] ?? EMPTY_DRAFT;
}

export const {pickChanged, submissionLoaded} = pickDraftsSlice.actions;
export default pickDraftsSlice.reducer;
