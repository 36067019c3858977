import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import PermissionCard from './PermissionCard';

export default function NotificationsDeniedBanner({style}) {
  const permission = useNotificationPermission();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <PermissionCard
      message="You'll need to check here yourself for new matches and messages."
      style={style}
    />
  );
}
