// A tap can arrive before the signed-in screens exist, so the latest is kept for them.
let pendingNotification = null;
let listener = null;

export function reportNotificationTap(notification) {
  if (listener) {
    listener(notification);
  } else {
    pendingNotification = notification;
  }
}

/** @returns {() => void} a function that unsubscribes */
export function subscribeToNotificationTaps(onTap) {
  listener = onTap;
  if (pendingNotification) {
    onTap(pendingNotification);
    pendingNotification = null;
  }
  return () => {
    listener = null;
  };
}
