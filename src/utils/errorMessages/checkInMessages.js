export const checkInMessages = {};
