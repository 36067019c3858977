import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {NavigationContainer} from '@react-navigation/native';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {Linking, View} from 'react-native';
import {parseLink, subscribeToLinks} from '../../src/navigation/linking';
import {
  navigationRef,
  openPendingRoute,
  openRoute,
} from '../../src/navigation/navigationRef';

const EVENT_ID = '0b9f6c0e-52c1-4f0b-9d55-6d1f1c0a7e21';
const EVENT_ROUTE = {name: 'EventDetail', params: {eventId: EVENT_ID}};
const Stack = createNativeStackNavigator();

function BlankScreen() {
  return <View />;
}

function Navigator({routeNames}) {
  return (
    <NavigationContainer ref={navigationRef} onStateChange={openPendingRoute}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {routeNames.map(name => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function getStackRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

test.each([
  `wellmet://events/${EVENT_ID}`,
  `wellmet://events/${EVENT_ID.toUpperCase()}/?source=mail`,
])('parses %s', url => {
  expect(parseLink(url)).toEqual(EVENT_ROUTE);
});

test.each([
  null,
  'wellmet://events/../me',
  `https://example.com/events/${EVENT_ID}`,
])('ignores %s', url => {
  expect(parseLink(url)).toBeNull();
});

test('a launch link opens above Home after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`wellmet://events/${EVENT_ID}`);
  subscribeToLinks();
  await renderAsync(<Navigator routeNames={['Welcome']} />);

  await screen.rerenderAsync(
    <Navigator routeNames={['Home', 'EventDetail']} />,
  );

  expect(getStackRouteNames()).toEqual(['Home', 'EventDetail']);
});

test('opening the current route again adds no screen', async () => {
  await renderAsync(<Navigator routeNames={['Home', 'EventDetail']} />);
  act(() => openRoute(EVENT_ROUTE));

  act(() => openRoute(EVENT_ROUTE));

  expect(getStackRouteNames()).toEqual(['Home', 'EventDetail']);
});

test("a route outside the user's role is ignored", async () => {
  await renderAsync(<Navigator routeNames={['Home']} />);

  act(() => openRoute({name: 'ReportDetail', params: {reportId: 'report-1'}}));

  expect(getStackRouteNames()).toEqual(['Home']);
});
