import {createRoot} from 'react-dom/client';

import {AppText, Button} from '../../src/components';
import {colors, radii, spacing} from '../../src/theme';
import {isPermissionDenied, setPermissionDenied} from './permissions';

const PERMISSION_LABELS = {
  photos: 'Photos',
  camera: 'Camera',
  notifications: 'Notifications',
};

function SettingsDialog({onClose}) {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      aria-label="Phone settings"
      onClose={onClose}
      style={styles.dialog}>
      <AppText variant="heading">Allow Wellmet to access</AppText>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <label key={name} style={styles.row}>
          <AppText>{label}</AppText>
          <input
            type="checkbox"
            defaultChecked={!isPermissionDenied(name)}
            onChange={event => setPermissionDenied(name, !event.target.checked)}
            style={styles.checkbox}
          />
        </label>
      ))}
      <Button label="Back to Wellmet" onPress={onClose} />
    </dialog>
  );
}

/** AppState follows this, so the app is in the background while Settings is open. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', {
    value,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function openAppSettings() {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  function closeDialog() {
    root.unmount();
    container.remove();
    setVisibilityState('visible');
    delete document.visibilityState;
  }

  setVisibilityState('hidden');
  root.render(<SettingsDialog onClose={closeDialog} />);
}

export const systemSettings = {openAppSettings};

const styles = {
  dialog: {
    display: 'grid',
    gap: spacing.lg,
    width: 240,
    padding: spacing.xl,
    border: 'none',
    borderRadius: radii.sheet,
  },
  row: {display: 'flex', justifyContent: 'space-between'},
  checkbox: {width: 20, accentColor: colors.primary},
};
