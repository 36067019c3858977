export const bookingMessages = {};
