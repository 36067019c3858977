import ChatScreen from '../../screens/chat/ChatScreen';
import CloseRoundScreen from '../../screens/closeRound/CloseRoundScreen';
import MatchProfileScreen from '../../screens/matches/MatchProfileScreen';
import PicksScreen from '../../screens/picks/PicksScreen';

/** @type {import('./index').RouteDefinition[]} */
export const matchingRoutes = [
  {name: 'Picks', component: PicksScreen},
  {name: 'Chat', component: ChatScreen},
  {name: 'MatchProfile', component: MatchProfileScreen},
  {name: 'CloseRound', component: CloseRoundScreen, access: 'staff'},
];
