import {useState} from 'react';
import {ListRow, MutationDialog, RowGroup} from '../../components';
import {useReinstateMember, useSuspendMember} from '../../hooks/useMembers';
import SuspendDialog from './SuspendDialog';

export default function MemberSuspension({member}) {
  const suspendMember = useSuspendMember(member.id);
  const reinstateMember = useReinstateMember(member.id);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <RowGroup>
        {member.suspendedAt ? (
          <ListRow
            title="Reinstate account"
            icon="refresh-outline"
            onPress={() => setDialog('reinstate')}
          />
        ) : (
          <ListRow
            title="Suspend account"
            icon="ban-outline"
            isDestructive
            onPress={() => setDialog('suspend')}
          />
        )}
      </RowGroup>
      <SuspendDialog
        isVisible={dialog === 'suspend'}
        member={member}
        mutation={suspendMember}
        onClose={closeDialog}
      />
      <MutationDialog
        isVisible={dialog === 'reinstate'}
        icon="refresh"
        tone="success"
        title={`Reinstate ${member.firstName ?? 'this account'}?`}
        message="They can sign in and book again. Their old tickets and chats don't come back."
        confirmLabel="Reinstate"
        successMessage="Account reinstated"
        mutation={reinstateMember}
        onClose={closeDialog}
      />
    </>
  );
}
