import {QueryClientProvider} from '@tanstack/react-query';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ToastHost} from '../components';
import {paperTheme} from '../theme';
import {AdaptersContext} from './AdaptersContext';

/**
 * Sheets and dialogs render at PaperProvider, so it is inside the data providers.
 * ToastHost follows it, so that toasts appear above them.
 */
export default function AppProviders({adapters, queryClient, store, children}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <PaperProvider theme={paperTheme}>{children}</PaperProvider>
              <ToastHost />
            </QueryClientProvider>
          </StoreProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
