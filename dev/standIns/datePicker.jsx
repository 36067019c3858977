import {useRef} from 'react';

import {BottomSheet, Button} from '../../src/components';
import {colors, fonts, radii, sizes, spacing} from '../../src/theme';

function Dialog({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={confirmValue} />}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={`Choose a ${mode}`}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        required
        style={inputStyle}
      />
    </BottomSheet>
  );
}

export const datePicker = {Dialog};

const inputStyle = {
  height: sizes.field,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.field,
  color: colors.text,
  fontFamily: fonts.semiBold,
  fontSize: 17,
};
