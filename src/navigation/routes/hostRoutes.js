/** @type {import('./index').RouteDefinition[]} */
export const hostRoutes = [];
