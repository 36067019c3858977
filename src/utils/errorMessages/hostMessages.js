export const hostMessages = {};
