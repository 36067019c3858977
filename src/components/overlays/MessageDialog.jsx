import Button from '../Button';
import Dialog from './Dialog';

export default function MessageDialog({
  icon = 'checkmark',
  tone = 'success',
  closeLabel = 'Done',
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog
      icon={icon}
      tone={tone}
      onClose={onClose}
      actions={<Button label={closeLabel} onPress={onClose} />}
      {...dialogProps}
    />
  );
}
