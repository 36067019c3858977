import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import LegalScreen from '../../screens/account/LegalScreen';
import SafetyAdviceScreen from '../../screens/account/SafetyAdviceScreen';
import MemberDetailScreen from '../../screens/moderation/MemberDetailScreen';
import ReportDetailScreen from '../../screens/moderation/ReportDetailScreen';

/** @type {import('./index').RouteDefinition[]} */
export const accountRoutes = [
  {name: 'Legal', component: LegalScreen, access: 'public'},
  {name: 'SafetyAdvice', component: SafetyAdviceScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
  {name: 'ReportDetail', component: ReportDetailScreen, access: 'staff'},
  {name: 'MemberDetail', component: MemberDetailScreen, access: 'staff'},
];
