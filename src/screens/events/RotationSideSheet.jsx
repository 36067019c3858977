import {useState} from 'react';
import {
  AppText,
  BottomSheet,
  Button,
  RadioRow,
  RowGroup,
} from '../../components';

const SIDES = [
  {
    value: 'women',
    title: "Join the women's side",
    subtitle: "You'll meet the men's side",
  },
  {
    value: 'men',
    title: "Join the men's side",
    subtitle: "You'll meet the women's side",
  },
];

export default function RotationSideSheet({isVisible, onChoose, onClose}) {
  const [rotationSide, setRotationSide] = useState(null);
  return (
    <BottomSheet
      title="Choose your side"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label="Continue"
          isDisabled={!rotationSide}
          onPress={() => onChoose(rotationSide)}
        />
      }>
      <AppText color="textSecondary">
        At this event, one side of the room meets the other. Your choice only
        sets the seating, and doesn't change your profile.
      </AppText>
      <RowGroup role="radiogroup">
        {SIDES.map(({value, title, subtitle}) => (
          <RadioRow
            key={value}
            title={title}
            subtitle={subtitle}
            isSelected={value === rotationSide}
            onPress={() => setRotationSide(value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
