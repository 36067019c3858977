/** @type {import('./index').RouteDefinition[]} */
export const rotationRoutes = [];
