import {StyleSheet} from 'react-native';
import {HelperText as PaperHelperText} from 'react-native-paper';
import {MAX_FONT_SCALE, textStyles} from '../theme';

/** `type` is 'info' or 'error'. */
export default function HelperText(textProps) {
  return (
    <PaperHelperText
      padding="none"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    ...textStyles.caption,
    flexShrink: 1,
    paddingVertical: 0,
    letterSpacing: 0,
  },
});
