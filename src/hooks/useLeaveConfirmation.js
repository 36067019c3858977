import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/**
 * While `hasChanges` is true, hold any action that would remove the screen (Back,
 * the iOS swipe or a navigation call) until `confirmLeave` or `cancelLeave` is called.
 */
export function useLeaveConfirmation(hasChanges) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => setPendingAction(data.action));

  function cancelLeave() {
    setPendingAction(null);
  }

  function confirmLeave() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return {isConfirming: pendingAction !== null, confirmLeave, cancelLeave};
}
