import {createSelector, createSlice} from '@reduxjs/toolkit';

function removeByKey(scans, idempotencyKey) {
  return scans.filter(scan => scan.idempotencyKey !== idempotencyKey);
}

/**
 * `scans` are check-ins that the server has not received, oldest first, each
 * {idempotencyKey, eventId, code, firstName, scannedAt}. `conflicts` are scans
 * that it then refused, each with its `errorCode`.
 */
const scanQueueSlice = createSlice({
  name: 'scanQueue',
  initialState: {scans: [], conflicts: []},
  reducers: {
    scanQueued(state, {payload: scan}) {
      state.scans.push(scan);
    },
    scanRemoved(state, {payload: idempotencyKey}) {
      state.scans = removeByKey(state.scans, idempotencyKey);
    },
    scanRefused(state, {payload: {idempotencyKey, errorCode}}) {
      const refusedScan = state.scans.find(
        scan => scan.idempotencyKey === idempotencyKey,
      );
      // It is missing after an undo or a sign-out during the request.
      if (refusedScan) {
        state.conflicts.push({...refusedScan, errorCode});
        state.scans = removeByKey(state.scans, idempotencyKey);
      }
    },
    conflictDismissed(state, {payload: idempotencyKey}) {
      state.conflicts = removeByKey(state.conflicts, idempotencyKey);
    },
    rosterExpired(state, {payload: eventId}) {
      state.conflicts = state.conflicts.filter(
        conflict => conflict.eventId !== eventId,
      );
    },
  },
});

function createEventSelector(selectScans) {
  return createSelector(
    [selectScans, (state, eventId) => eventId],
    (scans, eventId) =>
      scans.filter(scan => eventId === undefined || scan.eventId === eventId),
  );
}

/** Each selector takes (state, eventId), and covers every event without eventId. */
export const selectUnsentScans = createEventSelector(
  state => state.scanQueue.scans,
);
export const selectConflicts = createEventSelector(
  state => state.scanQueue.conflicts,
);

export function selectUnsentScanCount(state, eventId) {
  return selectUnsentScans(state, eventId).length;
}

export const {
  conflictDismissed,
  rosterExpired,
  scanQueued,
  scanRefused,
  scanRemoved,
} = scanQueueSlice.actions;
export default scanQueueSlice.reducer;
