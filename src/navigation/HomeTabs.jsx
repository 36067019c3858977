import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {useMatchesBadgeCount} from '../hooks/useMatchesBadgeCount';
import AccountScreen from '../screens/account/AccountScreen';
import EventsScreen from '../screens/events/EventsScreen';
import HostScreen from '../screens/host/HostScreen';
import MatchesScreen from '../screens/matches/MatchesScreen';
import MyTicketsScreen from '../screens/tickets/MyTicketsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

export default function HomeTabs() {
  const user = useCurrentUser();
  const matchesBadgeCount = useMatchesBadgeCount();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={{title: 'Events', iconName: 'calendar'}}
      />
      <Tab.Screen
        name="MyTickets"
        component={MyTicketsScreen}
        options={{title: 'My tickets', iconName: 'ticket'}}
      />
      <Tab.Screen
        name="Matches"
        component={MatchesScreen}
        options={{
          title: 'Matches',
          iconName: 'heart',
          tabBarBadge: matchesBadgeCount,
        }}
      />
      {user.role === 'staff' && (
        <Tab.Screen
          name="Host"
          component={HostScreen}
          options={{title: 'Host', iconName: 'clipboard'}}
        />
      )}
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{title: 'Account', iconName: 'person'}}
      />
    </Tab.Navigator>
  );
}
