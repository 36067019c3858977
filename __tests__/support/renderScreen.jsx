import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import {cloneElement, Fragment} from 'react';
import {useSelector} from 'react-redux';
import AppProviders from '../../src/context/AppProviders';
import {CURRENT_USER_KEY} from '../../src/hooks/useCurrentUser';
import {useRealtimeConnection} from '../../src/hooks/useRealtime';
import {navigationRef} from '../../src/navigation/navigationRef';
import {setSessionToken} from '../../src/services/httpClient';
import {createQueryClient} from '../../src/services/queryClient';
import {createStore} from '../../src/store';
import {selectIsSignedIn} from '../../src/store/sessionSlice';
import {createFakeAdapters} from './fakeAdapters';
import {buildUser} from './fixtures';

// Listed by name, so that a screen's test does not load every other screen.
const ROUTE_NAMES = `
  Chat CheckIn Checkout CloseRound DeleteAccount EditProfile EventBookings EventDashboard
  EventDetail EventEditor FailedRefunds Feedback FeedbackSummary Home Inbox Legal
  MatchProfile MemberDetail Picks ReportDetail Roster Rotation SafetyAdvice Schedule
  StaffEventGroup Ticket VerifyCode`
  .trim()
  .split(/\s+/);

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

/** As in the app, a signed-in screen has a socket and unmounts when the session ends. */
function SignedInGate({children}) {
  useRealtimeConnection();
  return useSelector(selectIsSignedIn) ? children : null;
}

/**
 * Render `element` with the app's providers, as the route 'ScreenUnderTest' above 'Home'.
 * `user: null` is signed out, and `state` preloads Redux slices.
 */
export async function renderScreen(
  element,
  {params, user = buildUser(), adapters: adapterOverrides, state} = {},
) {
  const adapters = createFakeAdapters(adapterOverrides);
  const queryClient = createQueryClient({retry: false});
  const session = {status: user ? 'signed_in' : 'signed_out'};
  const store = createStore({
    adapters,
    queryClient,
    preloadedState: {session, ...state},
  });
  const Gate = user ? SignedInGate : Fragment;
  if (user) {
    setSessionToken('session-token');
    queryClient.setQueryData(CURRENT_USER_KEY, user);
  }

  await renderAsync(
    <AppProviders adapters={adapters} queryClient={queryClient} store={store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{
          routes: [{name: 'Home'}, {name: 'ScreenUnderTest', params}],
        }}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="ScreenUnderTest">
            {screenProps => <Gate>{cloneElement(element, screenProps)}</Gate>}
          </Stack.Screen>
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={BlankScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {adapters, queryClient, store};
}

export function getCurrentRoute() {
  const {name, params} = navigationRef.getCurrentRoute();
  return {name, params};
}
