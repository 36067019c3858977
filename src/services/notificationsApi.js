import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_NotificationResponse_']>} */
export async function fetchNotifications(cursor) {
  const response = await httpClient.get('/notifications', {params: {cursor}});
  return response.data;
}

/** @returns {Promise<Schemas['NotificationSummary']>} */
export async function fetchNotificationSummary() {
  const response = await httpClient.get('/notifications/summary');
  return response.data;
}

export async function markNotificationRead(key) {
  await httpClient.post('/notifications/read', {key});
}

export async function markAllNotificationsRead() {
  await httpClient.post('/notifications/read-all');
}

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export async function fetchNotificationPrefs() {
  const response = await httpClient.get('/me/notification-prefs');
  return response.data;
}

/** @param {Schemas['NotificationPrefs']} prefs */
export async function saveNotificationPrefs(prefs) {
  await httpClient.put('/me/notification-prefs', prefs);
}

export async function savePushToken(pushToken) {
  await httpClient.put('/me/push-token', {pushToken});
}

/** @returns {Promise<Schemas['CalendarLink']>} */
export async function createCalendarLink(bookingId) {
  const response = await httpClient.post(
    `/bookings/${bookingId}/calendar-link`,
  );
  return response.data;
}
