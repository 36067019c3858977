import {memo} from 'react';
import {Avatar, Button, Card, ListRow} from '../../components';
import {formatTime} from '../../utils/dateTime';
import {formatBookingCode} from '../../utils/text';

function describeArrival({checkedInAt, unsentScanKey}, timeZone) {
  const arrival = `Arrived ${formatTime(checkedInAt, timeZone)}`;
  return unsentScanKey ? `${arrival} · waiting to send` : arrival;
}

function RosterRow({entry, timeZone, isPending, onCheckIn, onUndo}) {
  const {firstName, age, badgeNumber, checkedInAt} = entry;
  const code = formatBookingCode(entry.code);

  return (
    <Card isPadded={false}>
      <ListRow
        title={`${firstName}, ${age}`}
        subtitle={[
          badgeNumber ? `Badge ${badgeNumber} · ${code}` : code,
          checkedInAt && describeArrival(entry, timeZone),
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
        }
      />
    </Card>
  );
}

export default memo(RosterRow);
