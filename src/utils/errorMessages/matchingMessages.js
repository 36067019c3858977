export const matchingMessages = {};
