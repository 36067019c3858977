import {useNavigation} from '@react-navigation/native';
import IconButton from './IconButton';

export default function BackButton({onPress, ...buttonProps}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      onPress={onPress ?? (() => navigation.goBack())}
      {...buttonProps}
    />
  );
}
