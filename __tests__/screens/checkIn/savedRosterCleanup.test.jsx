import {useQueryClient} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {useCheckInSync} from '../../../src/hooks/useCheckInSync';
import {getRosterKey} from '../../../src/store/checkInThunks';
import {
  fakeApi,
  getInstantInHours,
  goOffline,
  renderScreen,
} from '../../support';
import {
  ROSTER_ROUTE,
  buildRoster,
  buildRosterEntry,
} from '../../support/checkInFixtures';

const ROSTER_KEY = getRosterKey('event-1');

function SessionWithSavedRoster({roster}) {
  const queryClient = useQueryClient();
  useState(() => queryClient.setQueryData(ROSTER_KEY, roster));
  useCheckInSync();
  return null;
}

/** Returns a function that reads the saved roster. */
async function startSession(rosterOverrides) {
  const roster = buildRoster([buildRosterEntry()], rosterOverrides);
  const {queryClient} = await renderScreen(
    <SessionWithSavedRoster roster={roster} />,
  );
  return () => queryClient.getQueryData(ROSTER_KEY);
}

test('does not refresh a roster before its event day', async () => {
  const getSavedRoster = await startSession({
    checkInOpensAt: getInstantInHours(5),
  });

  expect(getSavedRoster().items).toHaveLength(1);
  expect(fakeApi.getRequests(ROSTER_ROUTE)).toEqual([]);
});

test('removes a roster after the pick deadline while offline', async () => {
  goOffline();

  const getSavedRoster = await startSession({
    pickDeadline: getInstantInHours(-1),
  });

  expect(getSavedRoster()).toBeUndefined();
});

test('removes the entries of a round that another phone closed', async () => {
  fakeApi.mockRoute(ROSTER_ROUTE, buildRoster([], {isClosed: true}));

  const getSavedRoster = await startSession();

  await waitFor(() => expect(getSavedRoster().items).toEqual([]));
});
