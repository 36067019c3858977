/** @type {import('./index').RouteDefinition[]} */
export const matchingRoutes = [];
