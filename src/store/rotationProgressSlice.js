import {createSlice} from '@reduxjs/toolkit';

/** By event id, the latest round that this phone started and the server has not yet recorded. */
const rotationProgressSlice = createSlice({
  name: 'rotationProgress',
  initialState: {},
  reducers: {
    rotationRoundStarted(state, {payload: {eventId, progress}}) {
      state[eventId] = progress;
    },
    rotationProgressSent(state, {payload: {eventId, progress}}) {
      // A later round may have started while the request was in flight.
      if (state[eventId]?.roundNumber === progress.roundNumber) {
        delete state[eventId];
      }
    },
  },
  selectors: {selectUnsentProgress: state => state},
});

export const {rotationProgressSent, rotationRoundStarted} =
  rotationProgressSlice.actions;
export const {selectUnsentProgress} = rotationProgressSlice.selectors;
export default rotationProgressSlice.reducer;
