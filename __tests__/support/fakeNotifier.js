/** `scheduledById` holds the pending notifications, each with its `timestampMs`. */
export function createFakeNotifier({
  permission = 'granted',
  launchTap = null,
} = {}) {
  const scheduledById = new Map();
  let currentPermission = permission;

  return {
    scheduledById,
    getPermission: jest.fn(async () => currentPermission),
    requestPermission: jest.fn(async () => {
      currentPermission = permission === 'denied' ? 'denied' : 'granted';
    }),
    displayNotification: jest.fn(async () => {}),
    scheduleNotification: jest.fn(async (notification, timestampMs) => {
      scheduledById.set(notification.id, {...notification, timestampMs});
    }),
    getScheduledIds: jest.fn(async () => [...scheduledById.keys()]),
    cancelNotification: jest.fn(async id => scheduledById.delete(id)),
    cancelAllNotifications: jest.fn(async () => scheduledById.clear()),
    registerTapHandler: jest.fn(),
    getLaunchTap: jest.fn(async () => launchTap),
  };
}
