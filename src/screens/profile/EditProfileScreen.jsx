import {PatternHeader} from '../../components';
import {showSuccessToast} from '../../utils/toast';
import ProfileForm from './ProfileForm';

export default function EditProfileScreen({navigation}) {
  function handleSaved() {
    showSuccessToast('Profile saved');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ProfileForm
      header={<PatternHeader title="Edit profile" />}
      submitLabel="Save changes"
      onSaved={handleSaved}
    />
  );
}
