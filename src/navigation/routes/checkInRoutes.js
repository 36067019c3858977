/** @type {import('./index').RouteDefinition[]} */
export const checkInRoutes = [];
