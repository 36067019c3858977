import Icon from './Icon';
import ListRow from './ListRow';

export default function RadioRow({title, isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      label={title}
      accessibilityHint={rowProps.subtitle}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'outlineStrong'}
        />
      }
      {...rowProps}
    />
  );
}
