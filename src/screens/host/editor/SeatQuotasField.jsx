import {StyleSheet, View} from 'react-native';
import {
  AppText,
  ErrorText,
  RowGroup,
  TextField,
  ToggleRow,
} from '../../../components';
import {spacing} from '../../../theme';
import EqualColumns from '../EqualColumns';
import {QUOTA_LABELS} from '../hostLabels';
import {EMPTY_SEAT_QUOTAS} from './eventFormValues';

function splitCapacityEvenly(capacity) {
  const quota = capacity > 0 ? String(Math.ceil(capacity / 2)) : '';
  return {...EMPTY_SEAT_QUOTAS, woman: quota, man: quota};
}

/** `value` maps each gender to its typed quota, or is null for an event without quotas. */
export default function SeatQuotasField({
  value: seatQuotas,
  onChange,
  error,
  capacity,
}) {
  return (
    <RowGroup>
      <ToggleRow
        title="Balance the seats"
        subtitle="Cap the seats for each gender"
        value={seatQuotas !== null}
        onValueChange={isOn =>
          onChange(isOn ? splitCapacityEvenly(capacity) : null)
        }
      />
      {seatQuotas && (
        <View style={styles.quotas}>
          <EqualColumns>
            {Object.entries(QUOTA_LABELS).map(([gender, label]) => (
              <TextField
                key={gender}
                label={label}
                placeholder="Any"
                inputMode="numeric"
                value={seatQuotas[gender]}
                onChangeText={text => onChange({...seatQuotas, [gender]: text})}
              />
            ))}
          </EqualColumns>
          <ErrorText message={error} />
          <AppText variant="caption" color="textSecondary">
            A group without a cap can take any free seat.
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quotas: {gap: spacing.sm, padding: spacing.lg},
});
