import {IconButton} from '../../components';
import {shareEvent} from '../../services/eventSharing';
import {showErrorToast} from '../../utils/toast';

export default function ShareEventButton({event, variant}) {
  function handlePress() {
    shareEvent(event).catch(() =>
      showErrorToast("Sharing isn't available just now."),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label="Share event"
      variant={variant}
      onPress={handlePress}
    />
  );
}
