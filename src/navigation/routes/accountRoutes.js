/** @type {import('./index').RouteDefinition[]} */
export const accountRoutes = [];
