import {useState} from 'react';
import {MutationDialog, RowGroup, Section, ToggleRow} from '../../components';
import {useUpdateMember} from '../../hooks/useMembers';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast, showSuccessToast} from '../../utils/toast';

const ROLE_DIALOGS = {
  staff: {
    title: 'Add to your staff?',
    message:
      "They'll be able to run events, make refunds, read reports and manage every member.",
    confirmLabel: 'Make staff',
    successMessage: 'Added to staff',
  },
  attendee: {
    title: 'Remove from staff?',
    message:
      'This account loses the Host tab at once. Only another staff member can give it back.',
    confirmLabel: 'Remove from staff',
    successMessage: 'Removed from staff',
    isDestructive: true,
  },
};

function EarlyAccessRow({member}) {
  const updateMember = useUpdateMember(member.id);

  function handleChange(earlyAccess) {
    updateMember.mutate(
      {earlyAccess},
      {
        onSuccess: () =>
          showSuccessToast(`Early access is ${earlyAccess ? 'on' : 'off'}`),
        onError: error => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <ToggleRow
      title="Early access"
      subtitle="Can buy tickets early"
      icon="flash-outline"
      value={
        updateMember.isPending
          ? updateMember.variables.earlyAccess
          : member.earlyAccess
      }
      isDisabled={updateMember.isPending}
      onValueChange={handleChange}
    />
  );
}

function StaffRoleRow({member}) {
  const updateMember = useUpdateMember(member.id);
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept apart from member.role, so that the dialog's text holds while it closes.
  const [newRole, setNewRole] = useState('staff');

  function handleChange(isStaff) {
    setNewRole(isStaff ? 'staff' : 'attendee');
    setIsConfirming(true);
  }

  return (
    <>
      <ToggleRow
        title="Staff"
        subtitle="Can use the Host tab"
        icon="clipboard-outline"
        value={member.role === 'staff'}
        onValueChange={handleChange}
      />
      <MutationDialog
        isVisible={isConfirming}
        icon="clipboard"
        mutation={updateMember}
        variables={{role: newRole}}
        onClose={() => setIsConfirming(false)}
        {...ROLE_DIALOGS[newRole]}
      />
    </>
  );
}

export default function MemberAccess({member}) {
  return (
    <Section title="Access">
      <RowGroup>
        <EarlyAccessRow member={member} />
        <StaffRoleRow member={member} />
      </RowGroup>
    </Section>
  );
}
