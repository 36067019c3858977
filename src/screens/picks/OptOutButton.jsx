import {useState} from 'react';
import {IconButton, MutationDialog} from '../../components';
import {useUpdateOptOut} from '../../hooks/usePicks';

export default function OptOutButton({eventId}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const updateOptOut = useUpdateOptOut(eventId);

  return (
    <>
      <IconButton
        icon="eye-off-outline"
        label="Leave me out of picks"
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        isVisible={isConfirming}
        icon="eye-off"
        title="Sit this one out?"
        message="Nobody from this event will see you in their picks, and you won't get any matches. You can rejoin until picks close."
        confirmLabel="Leave me out"
        successMessage="You're hidden from picks"
        mutation={updateOptOut}
        variables={{isOptedOut: true}}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
