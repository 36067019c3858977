import {useState} from 'react';
import {Button, ConfirmDialog} from '../../components';

/** Starting a round cannot be undone, so cutting one short asks first. */
export default function StartRoundButton({progress}) {
  const {roundNumber, isRunning, startNextRound} = progress;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStart() {
    setIsConfirming(false);
    startNextRound();
  }

  return (
    <>
      <Button
        label={`Start round ${roundNumber + 1}`}
        icon="play"
        variant={isRunning ? 'secondary' : 'primary'}
        onPress={isRunning ? () => setIsConfirming(true) : startNextRound}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="timer"
        tone="accent"
        title="End this round early?"
        message="The next round starts straight away, and you can't go back."
        confirmLabel="Start next round"
        cancelLabel="Keep going"
        onConfirm={confirmStart}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
