export const rotationMessages = {};
