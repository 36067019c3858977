import {Button, NoticeCard} from '../../components';
import {useAdapters} from '../../context/AdaptersContext';
import {
  useNotificationPermission,
  useNotificationPermissionMutation,
} from '../../hooks/useNotificationPermission';

/** Offers the system dialog, or Settings after a denial. Renders nothing once allowed. */
export default function PermissionCard({
  message = 'Turn them on to hear about your tickets, matches and messages.',
  style,
}) {
  const {systemSettings} = useAdapters();
  const permission = useNotificationPermission();
  const permissionRequest = useNotificationPermissionMutation();

  if (!permission || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';

  return (
    <NoticeCard
      icon="notifications-off"
      title="Notifications are off"
      message={message}
      style={style}>
      <Button
        size="small"
        label={isDenied ? 'Open Settings' : 'Turn on notifications'}
        isLoading={permissionRequest.isPending}
        onPress={
          isDenied ? systemSettings.openAppSettings : permissionRequest.mutate
        }
      />
    </NoticeCard>
  );
}
