import AppText from '../AppText';
import Icon from '../Icon';
import PressableScale from '../PressableScale';
import {fieldStyles} from './fieldStyles';

/** A button drawn as a field, for a value that is chosen in a picker. */
export default function FieldButton({
  text,
  placeholder,
  icon,
  isInvalid,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale
      aria-valuetext={text || placeholder}
      pressedScale={0.99}
      style={[fieldStyles.box, isInvalid && fieldStyles.invalidBox, style]}
      {...pressableProps}>
      <AppText
        color={text ? 'text' : 'textSecondary'}
        style={fieldStyles.value}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} color="textSecondary" style={fieldStyles.icon} />
    </PressableScale>
  );
}
