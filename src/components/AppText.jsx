import {Text} from 'react-native-paper';
import {MAX_FONT_SCALE, colors, textStyles} from '../theme';

export default function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // As in the system's labels, iOS then avoids a last line of one word.
      lineBreakStrategyIOS="standard"
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
