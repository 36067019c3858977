import {createRoot} from 'react-dom/client';

import LogoMark from '../../src/assets/artwork/LogoMark';
import {AppText} from '../../src/components';
import {reportNotificationTap} from '../../src/services/notificationTaps';
import {colors, radii, shadows, spacing} from '../../src/theme';
import {isPermissionDenied} from './permissions';

const PERMISSION_REQUESTED_KEY = 'wellmet.hasRequestedNotifications';
const BANNER_DURATION_MS = 5000;
// setTimeout fires at once when given a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const timersById = new Map();
const bannerClosersById = new Map();

function Banner({title, body, onTap}) {
  return (
    <button
      aria-label={`Notification: ${title}`}
      onClick={onTap}
      style={styles.banner}>
      <span style={styles.appIcon}>
        <LogoMark height={18} />
      </span>
      <span style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {body}
        </AppText>
      </span>
    </button>
  );
}

async function requestPermission() {
  localStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

async function getPermission() {
  if (isPermissionDenied('notifications')) {
    // A denial implies a request, so lifting it in Settings grants the permission.
    await requestPermission();
    return 'denied';
  }
  return localStorage.getItem(PERMISSION_REQUESTED_KEY)
    ? 'granted'
    : 'undetermined';
}

async function cancelNotification(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
  bannerClosersById.get(id)?.();
}

async function displayNotification({id, title, body, data}) {
  await cancelNotification(id);
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const closeTimer = setTimeout(closeBanner, BANNER_DURATION_MS);

  function closeBanner() {
    clearTimeout(closeTimer);
    bannerClosersById.delete(id);
    root.unmount();
    container.remove();
  }

  function handleTap() {
    closeBanner();
    reportNotificationTap(data);
  }

  bannerClosersById.set(id, closeBanner);
  root.render(<Banner title={title} body={body} onTap={handleTap} />);
}

async function scheduleNotification(notification, timestampMs) {
  await cancelNotification(notification.id);
  const delayMs = Math.min(timestampMs - Date.now(), MAX_TIMER_DELAY_MS);
  timersById.set(
    notification.id,
    setTimeout(() => displayNotification(notification), delayMs),
  );
}

async function cancelAllNotifications() {
  [...timersById.keys(), ...bannerClosersById.keys()].forEach(
    cancelNotification,
  );
}

/** Draws each notification as a phone's banner, and reports its taps directly. */
export const notifier = {
  getPermission,
  requestPermission,
  displayNotification,
  scheduleNotification,
  getScheduledIds: async () => [...timersById.keys()],
  cancelNotification,
  cancelAllNotifications,
  getLaunchTap: async () => null,
};

const styles = {
  banner: {
    ...shadows.floating,
    position: 'fixed',
    zIndex: 9000,
    top: 'calc(var(--inset-top) + 4px)',
    left: spacing.sm,
    width: `calc(100% - ${spacing.lg}px)`,
    display: 'flex',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    border: 'none',
    borderRadius: radii.card,
    background: colors.surface,
    cursor: 'pointer',
  },
  appIcon: {
    display: 'grid',
    placeItems: 'center',
    flex: '0 0 40px',
    height: 40,
    borderRadius: 10,
    background: colors.primary,
  },
  text: {display: 'grid'},
};
