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

async function openAppSettings() {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  function closeDialog() {
    root.unmount();
    container.remove();
    // AppState then reports 'active', as it does after the real Settings app.
    document.dispatchEvent(new Event('visibilitychange'));
  }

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
