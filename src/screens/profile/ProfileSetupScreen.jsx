import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, ConfirmDialog, PatternHeader} from '../../components';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSignOut} from '../../hooks/useSession';
import {profileSetupSkipped} from '../../store/sessionSlice';
import ProfileForm from './ProfileForm';

/** RootStack replaces this screen with the tabs once the saved profile is complete. */
export default function ProfileSetupScreen() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  // No screen lies below this one, so Back would close the app and lose the form.
  useAndroidBack(() => setIsConfirmingSignOut(true));

  return (
    <>
      <ProfileForm
        header={
          <PatternHeader
            title="Your profile"
            onBack={() => setIsConfirmingSignOut(true)}
          />
        }
        submitLabel="Save and see events"
        secondaryAction={
          user.role === 'staff' && (
            <Button
              label="Skip, I'm only hosting"
              variant="text"
              size="small"
              onPress={() => dispatch(profileSetupSkipped())}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        icon="log-out"
        title="Sign out?"
        message={`You're signed in as ${user.email}. What you've entered here won't be saved.`}
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
