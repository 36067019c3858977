import {useNavigation} from '@react-navigation/native';
import {Avatar, Chip, ChipRow, ListRow} from '../../components';
import {getMemberName} from './reportLabels';

function getStatusChips(member) {
  return [
    member.suspendedAt && {label: 'Suspended', icon: 'ban', tone: 'error'},
    member.role === 'staff' && {label: 'Staff', icon: 'clipboard-outline'},
    member.earlyAccess && {
      label: 'Early access',
      icon: 'flash',
      tone: 'accent',
    },
  ].filter(Boolean);
}

export default function MemberRow({member}) {
  const navigation = useNavigation();
  const chips = getStatusChips(member);
  const title = getMemberName(member);
  const subtitle = member.firstName ? member.email : 'No profile';

  function openMember() {
    navigation.push('MemberDetail', {userId: member.id});
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, ...chips.map(chip => chip.label)].join(', ')}
      numberOfLines={1}
      leading={<Avatar uri={member.thumbnailUrl} name={member.firstName} />}
      onPress={member.isDeleted ? undefined : openMember}>
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
    </ListRow>
  );
}
