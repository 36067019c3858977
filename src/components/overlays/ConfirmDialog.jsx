import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Dialog from './Dialog';

export default function ConfirmDialog({
  icon = 'help',
  isDestructive = false,
  tone = isDestructive ? 'error' : 'neutral',
  confirmLabel,
  cancelLabel = 'Not now',
  isLoading = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog
      icon={icon}
      tone={tone}
      onClose={onClose}
      actions={
        <>
          <ErrorText message={error} style={styles.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
      {...dialogProps}
    />
  );
}

const styles = StyleSheet.create({
  error: {justifyContent: 'center', marginBottom: spacing.xs},
});
