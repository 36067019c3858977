/** @type {import('./index').RouteDefinition[]} */
export const notificationRoutes = [];
