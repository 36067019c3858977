import {memo} from 'react';
import {Avatar, Button, Card, Chip, ListRow} from '../../components';
import {formatTime} from '../../utils/dateTime';
import {formatBookingCode} from '../../utils/text';

function RosterRow({entry, timeZone, isPending, onCheckIn, onUndo}) {
  const {firstName, age, badgeNumber, checkedInAt} = entry;

  return (
    <Card isPadded={false}>
      <ListRow
        title={`${firstName}, ${age}`}
        subtitle={[
          badgeNumber && `Badge ${badgeNumber}`,
          checkedInAt
            ? `Arrived ${formatTime(checkedInAt, timeZone)}`
            : formatBookingCode(entry.code),
        ]}
        leading={<Avatar uri={entry.thumbnailUrl} name={firstName} size={48} />}
        trailing={
          checkedInAt ? (
            <Button
              label="Undo"
              accessibilityLabel={`Undo check-in for ${firstName}`}
              variant="secondary"
              size="small"
              onPress={() => onUndo(entry)}
            />
          ) : (
            <Button
              label="Check in"
              accessibilityLabel={`Check in ${firstName}`}
              size="small"
              isLoading={isPending}
              onPress={() => onCheckIn(entry.code)}
            />
          )
        }>
        {entry.unsentScanKey && (
          <Chip icon="time-outline" tone="accent" label="Not sent" />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(RosterRow);
