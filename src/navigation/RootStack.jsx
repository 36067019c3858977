import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {useCurrentUserQuery} from '../hooks/useCurrentUser';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import LaunchScreen from '../screens/launch/LaunchScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import ProfileSetupScreen from '../screens/profile/ProfileSetupScreen';
import {selectSession} from '../store/sessionSlice';
import HomeTabs from './HomeTabs';
import {getRoutesByAccess} from './routes';
import SessionEffects from './SessionEffects';

const Stack = createNativeStackNavigator();

// The first route of a stage is the one that it opens on.
const ROUTES_BY_STAGE = {
  signIn: [
    {name: 'Welcome', component: WelcomeScreen},
    {name: 'VerifyCode', component: VerifyCodeScreen},
  ],
  profileSetup: [{name: 'ProfileSetup', component: ProfileSetupScreen}],
  home: [
    {name: 'Home', component: HomeTabs},
    {name: 'EditProfile', component: EditProfileScreen},
    ...getRoutesByAccess('signed_in'),
  ],
};

function getStage(session, user) {
  if (session.status === 'signed_out') {
    return 'signIn';
  }
  if (session.status === 'restoring' || !user) {
    return 'launch';
  }
  const isSetupSkipped =
    user.role === 'staff' && !session.isProfileSetupOffered;
  return user.isProfileComplete || isSetupSkipped ? 'home' : 'profileSetup';
}

export default function RootStack() {
  const session = useSelector(selectSession);
  // The saved user can be restored before this mounts, because the providers wait for the insets.
  const {
    data: user,
    error,
    refetch,
  } = useCurrentUserQuery({refetchOnMount: true});
  const stage = getStage(session, user);

  if (stage === 'launch') {
    return (
      <LaunchScreen error={user ? null : error} onRetry={() => refetch()} />
    );
  }

  const hasStaffRoutes = stage === 'home' && user.role === 'staff';
  const routes = [
    ...ROUTES_BY_STAGE[stage],
    ...(hasStaffRoutes ? getRoutesByAccess('staff') : []),
    ...getRoutesByAccess('public'),
  ];

  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {routes.map(({name, component, options}) => (
          // navigationKey closes a public screen too when the stage changes.
          <Stack.Screen
            key={name}
            navigationKey={stage}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {stage === 'home' && <SessionEffects />}
    </>
  );
}
