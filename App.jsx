import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {OverlayBackground} from './src/components';
import AppProviders from './src/context/AppProviders';
import {subscribeToLinks} from './src/navigation/linking';
import {navigationRef, openPendingRoute} from './src/navigation/navigationRef';
import RootStack from './src/navigation/RootStack';
import ErrorBoundary from './src/screens/launch/ErrorBoundary';
import {monitorConnectivity} from './src/services/connectivity';
import {setUnauthenticatedHandler} from './src/services/httpClient';
import {createQueryClient} from './src/services/queryClient';
import {persistQueries} from './src/services/queryPersistence';
import {restoreServerClock} from './src/services/serverClock';
import {createStore, persistSlices} from './src/store';
import {endSession, restoreSession} from './src/store/sessionThunks';
import {navigationTheme} from './src/theme';
import {showInfoToast} from './src/utils/toast';

/** Load the saved data and then the session. Returns a function that stops saving. */
function restoreSavedState({queryClient, store}) {
  const [stopSavingQueries, queriesRestored] = persistQueries(queryClient);
  // Saved data that cannot be read is discarded, and must not block the launch.
  Promise.allSettled([
    queriesRestored,
    persistSlices(store),
    restoreServerClock(),
  ]).then(() => store.dispatch(restoreSession()));
  return stopSavingQueries;
}

export default function App({adapters}) {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createStore({adapters, queryClient}));

  useEffect(() => monitorConnectivity(), []);
  useEffect(() => subscribeToLinks(), []);
  useEffect(() => {
    setUnauthenticatedHandler(() => {
      store.dispatch(endSession());
      showInfoToast("You've been signed out");
    });
    return restoreSavedState({queryClient, store});
  }, [queryClient, store]);

  return (
    <AppProviders adapters={adapters} queryClient={queryClient} store={store}>
      <OverlayBackground>
        <ErrorBoundary>
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            onReady={openPendingRoute}
            onStateChange={openPendingRoute}>
            <RootStack />
          </NavigationContainer>
        </ErrorBoundary>
      </OverlayBackground>
    </AppProviders>
  );
}
