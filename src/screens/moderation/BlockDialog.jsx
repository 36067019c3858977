import {MutationDialog} from '../../components';
import {useBlockMatch} from '../../hooks/useReports';

export default function BlockDialog({
  isVisible,
  person,
  matchId,
  onClose,
  onBlocked,
}) {
  const blockMatch = useBlockMatch();
  return (
    <MutationDialog
      isVisible={isVisible}
      isDestructive
      icon="ban"
      title={`Block ${person.firstName}?`}
      message="This chat disappears for you both, and you'll never be matched again. We won't notify them. This can't be undone."
      confirmLabel="Block"
      successMessage={`${person.firstName} is blocked`}
      mutation={blockMatch}
      variables={matchId}
      onClose={onClose}
      onSuccess={onBlocked}
    />
  );
}
