import {useState} from 'react';
import {useSelector} from 'react-redux';
import {IconDisc, ListRow} from '../../components';
import {selectPersonNote} from '../../store/privateNotesSlice';
import {describeAttendee, formatBadge} from '../rotation/attendeeLabels';
import NumberTile from '../rotation/NumberTile';
import PersonNoteSheet from './PersonNoteSheet';

export default function PairingRow({eventId, scheduleRound, tone}) {
  const {number, tableNumber, partner} = scheduleRound;
  const note = useSelector(state =>
    selectPersonNote(state, eventId, partner.id),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const labelParts = [
    `Round ${number}, table ${tableNumber}`,
    describeAttendee(partner),
    note.isProvisionalYes && 'provisional yes',
    note.text,
  ];

  return (
    <>
      <ListRow
        label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint="Opens your private note"
        leading={<NumberTile caption="Round" number={number} tone={tone} />}
        title={partner.firstName}
        subtitle={[
          `Table ${tableNumber} · ${formatBadge(partner)}`,
          note.text.trim() && `“${note.text.trim()}”`,
        ]}
        numberOfLines={2}
        trailing={
          note.isProvisionalYes ? (
            <IconDisc icon="star" tone="accent" isSolid size={36} />
          ) : (
            <IconDisc icon="create-outline" size={36} />
          )
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <PersonNoteSheet
        eventId={eventId}
        partner={partner}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
