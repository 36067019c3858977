import {Text} from 'react-native-paper';
import {colors, textStyles} from '../theme';

export default function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}) {
  return (
    <Text
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
