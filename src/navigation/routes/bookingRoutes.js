/** @type {import('./index').RouteDefinition[]} */
export const bookingRoutes = [];
