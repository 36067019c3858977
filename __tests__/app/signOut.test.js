import {getSessionToken, setSessionToken} from '../../src/services/httpClient';
import {createQueryClient} from '../../src/services/queryClient';
import {createStore} from '../../src/store';
import {generalNoteChanged} from '../../src/store/privateNotesSlice';
import {signOut} from '../../src/store/sessionThunks';
import {createFakeAdapters} from '../support/fakeAdapters';
import {fakeApi, NETWORK_FAILURE} from '../support/fakeApi';

function createSignedInStore() {
  const adapters = createFakeAdapters();
  const queryClient = createQueryClient();
  setSessionToken('session-token');
  fakeApi.mockRoute('POST /auth/sign-out');
  return {adapters, queryClient, store: createStore({adapters, queryClient})};
}

test('revokes the session on the server', async () => {
  const {store} = createSignedInStore();

  await store.dispatch(signOut());

  const [request] = fakeApi.getRequests('POST /auth/sign-out');
  expect(request.headers.Authorization).toBe('Bearer session-token');
});

test('resets the slices', async () => {
  const {store} = createSignedInStore();
  store.dispatch(generalNoteChanged({eventId: 'event-1', text: 'Red scarf'}));

  await store.dispatch(signOut());

  expect(store.getState().privateNotes).toEqual({});
});

test('empties the query cache', async () => {
  const {queryClient, store} = createSignedInStore();
  queryClient.setQueryData(['matches'], [{id: 'match-1'}]);

  await store.dispatch(signOut());

  expect(queryClient.getQueryData(['matches'])).toBeUndefined();
});

test('removes the token when the server is unreachable', async () => {
  const {adapters, store} = createSignedInStore();
  fakeApi.mockRoute('POST /auth/sign-out', NETWORK_FAILURE);

  await store.dispatch(signOut());

  expect(getSessionToken()).toBeNull();
  expect(adapters.tokenStore.clearToken).toHaveBeenCalled();
});

test('cancels the scheduled notifications', async () => {
  const {adapters, store} = createSignedInStore();

  await store.dispatch(signOut());

  expect(adapters.notifier.cancelAllNotifications).toHaveBeenCalled();
});

test('deletes the copies of picked photos', async () => {
  const {adapters, store} = createSignedInStore();

  await store.dispatch(signOut());

  expect(adapters.photoPicker.deletePhotoCopies).toHaveBeenCalled();
});
