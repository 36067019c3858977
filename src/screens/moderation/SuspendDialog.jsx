import {MutationDialog} from '../../components';
import {formatCount} from '../../utils/text';

function describeSuspension({isDeleted, upcomingTicketCount}) {
  if (isDeleted) {
    return "They have deleted their account. Their e-mail address will never be able to sign up again. This can't be undone.";
  }
  const tickets =
    upcomingTicketCount > 0
      ? `We'll cancel and refund their ${formatCount(
          upcomingTicketCount,
          'upcoming ticket',
        )}.`
      : 'They have no upcoming tickets.';
  return `They're signed out at once, and their chats close for good. ${tickets}`;
}

export default function SuspendDialog({member, ...dialogProps}) {
  return (
    <MutationDialog
      isDestructive
      icon="ban"
      title={`Suspend ${member.firstName ?? 'this account'}?`}
      message={describeSuspension(member)}
      confirmLabel="Suspend"
      successMessage="Account suspended"
      {...dialogProps}
    />
  );
}
