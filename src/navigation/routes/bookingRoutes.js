import CheckoutScreen from '../../screens/checkout/CheckoutScreen';
import EventDetailScreen from '../../screens/events/EventDetailScreen';
import TicketScreen from '../../screens/tickets/TicketScreen';

/** @type {import('./index').RouteDefinition[]} */
export const bookingRoutes = [
  {name: 'EventDetail', component: EventDetailScreen},
  {name: 'Checkout', component: CheckoutScreen},
  {name: 'Ticket', component: TicketScreen},
];
