import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers, configureStore, isAnyOf} from '@reduxjs/toolkit';
import {PERSIST, persistReducer, persistStore} from 'redux-persist';
import {USER_KEY_PREFIX} from '../services/userStorage';
import eventFilters from './eventFiltersSlice';
import pickDrafts from './pickDraftsSlice';
import privateNotes from './privateNotesSlice';
import rotationProgress from './rotationProgressSlice';
import scanQueue from './scanQueueSlice';
import session, {sessionEnded, sessionStarted} from './sessionSlice';
import unsentMessages from './unsentMessagesSlice';

const PERSIST_CONFIG = {
  key: 'store',
  keyPrefix: USER_KEY_PREFIX,
  storage: AsyncStorage,
  // After its default timeout, redux-persist would overwrite storage that is slow to read.
  timeout: 0,
  whitelist: [
    'pickDrafts',
    'privateNotes',
    'rotationProgress',
    'scanQueue',
    'unsentMessages',
  ],
};

const combinedReducer = combineReducers({
  eventFilters,
  pickDrafts,
  privateNotes,
  rotationProgress,
  scanQueue,
  session,
  unsentMessages,
});
const isUserChange = isAnyOf(sessionStarted, sessionEnded);

/** Every slice returns to its initial state when the user changes. */
function rootReducer(state, action) {
  return combinedReducer(isUserChange(action) ? undefined : state, action);
}

/** Thunks receive `{adapters, queryClient}` as their third argument. */
export function createStore({adapters, queryClient, preloadedState}) {
  return configureStore({
    reducer: persistReducer(PERSIST_CONFIG, rootReducer),
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // createSlice already freezes state.
        immutableCheck: false,
        serializableCheck: {ignoredActions: [PERSIST], warnAfter: Infinity},
        thunk: {extraArgument: {adapters, queryClient}},
      }),
  });
}

/** Restore the persisted slices, then save them as they change. */
export function persistSlices(store) {
  return new Promise(resolve => persistStore(store, null, resolve));
}
