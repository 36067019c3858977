import {nanoid} from '@reduxjs/toolkit';
import {onlineManager} from '@tanstack/react-query';
import {isOfflineError} from '../services/ApiError';
import {
  deleteCheckIn,
  submitLiveScan,
  submitQueuedScan,
} from '../services/checkInsApi';
import {getServerTime} from '../services/serverClock';
import {BOOKING_CODE_LENGTH, applyUnsentScans} from '../utils/roster';
import {
  scanQueued,
  scanRefused,
  scanRemoved,
  selectUnsentScans,
} from './scanQueueSlice';

export function getRosterKey(eventId) {
  return ['roster', eventId];
}

/** Returns whether the server has yet to accept or refuse the scan. */
function isTransientError(error) {
  return (
    isOfflineError(error) ||
    [401, 429].includes(error.status) ||
    error.status >= 500
  );
}

function invalidateRoster(queryClient, eventId) {
  queryClient.invalidateQueries({queryKey: getRosterKey(eventId)});
}

/** Updates one entry, because refetching up to 5,000 of them after each scan is too slow. */
async function saveRosterEntry(queryClient, eventId, entry) {
  const queryKey = getRosterKey(eventId);
  // A refresh that started earlier would restore the old entry.
  await queryClient.cancelQueries({queryKey});
  if (!queryClient.getQueryData(queryKey)) {
    invalidateRoster(queryClient, eventId);
    return;
  }
  queryClient.setQueryData(queryKey, roster => ({
    ...roster,
    items: roster.items.some(({code}) => code === entry.code)
      ? roster.items.map(item => (item.code === entry.code ? entry : item))
      : [...roster.items, entry],
  }));
}

function invalidateAttendance(queryClient) {
  for (const root of ['staffEvents', 'rotation']) {
    queryClient.invalidateQueries({queryKey: [root]});
  }
}

/**
 * Checks a ticket in at the server or, without a response, in the saved roster.
 * Resolves to {outcome: 'checked_in', entry}, or to the refusal's code as `outcome`.
 */
export function checkInTicket({eventId, code}) {
  return async (dispatch, getState, {queryClient}) => {
    if (code.length !== BOOKING_CODE_LENGTH) {
      return {outcome: 'unknown_code'};
    }
    const scan = {
      eventId,
      code,
      idempotencyKey: nanoid(),
      scannedAt: new Date(getServerTime()).toISOString(),
    };

    function findSavedEntry() {
      const roster = queryClient.getQueryData(getRosterKey(eventId));
      const unsentScans = selectUnsentScans(getState(), eventId);
      return applyUnsentScans(roster?.items ?? [], unsentScans).find(
        entry => entry.code === code,
      );
    }

    // The server would accept a second scan while the first is still queued.
    if (onlineManager.isOnline() && !findSavedEntry()?.unsentScanKey) {
      try {
        const entry = await submitLiveScan(scan);
        await saveRosterEntry(queryClient, eventId, entry);
        invalidateAttendance(queryClient);
        return {outcome: 'checked_in', entry};
      } catch (error) {
        if (!isTransientError(error)) {
          invalidateRoster(queryClient, eventId);
          return {outcome: error.code};
        }
      }
    }

    const entry = findSavedEntry();
    if (!entry) {
      return {outcome: 'not_in_saved_roster'};
    }
    if (entry.checkedInAt) {
      return {outcome: 'already_checked_in'};
    }
    // The key is reused, so the server recognises a scan whose response was lost.
    dispatch(scanQueued({...scan, firstName: entry.firstName}));
    return {outcome: 'checked_in', entry};
  };
}

export function undoCheckIn({eventId, entry}) {
  return async (dispatch, getState, {queryClient}) => {
    const unsentScan = selectUnsentScans(getState(), eventId).find(
      scan => scan.code === entry.code,
    );
    if (unsentScan) {
      dispatch(scanRemoved(unsentScan.idempotencyKey));
      return;
    }
    const updatedEntry = await deleteCheckIn({
      eventId,
      bookingId: entry.bookingId,
    });
    await saveRosterEntry(queryClient, eventId, updatedEntry);
    invalidateAttendance(queryClient);
  };
}

/** Sends queued scans in order until one gets no verdict. Resolves to the number refused. */
export function sendQueuedScans() {
  return async (dispatch, getState, {queryClient}) => {
    let refusedCount = 0;
    while (selectUnsentScans(getState()).length > 0) {
      const [scan] = selectUnsentScans(getState());
      const {eventId, idempotencyKey} = scan;
      try {
        const entry = await submitQueuedScan(scan);
        await saveRosterEntry(queryClient, eventId, entry);
        dispatch(scanRemoved(idempotencyKey));
      } catch (error) {
        if (isTransientError(error)) {
          return refusedCount;
        }
        dispatch(scanRefused({idempotencyKey, errorCode: error.code}));
        invalidateRoster(queryClient, eventId);
        refusedCount += 1;
      }
    }
    invalidateAttendance(queryClient);
    return refusedCount;
  };
}
