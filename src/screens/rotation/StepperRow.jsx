import {StyleSheet, View} from 'react-native';
import {AppText, IconButton, ListRow} from '../../components';

export default function StepperRow({
  title,
  unitName,
  value,
  minValue,
  maxValue,
  onChange,
}) {
  return (
    <ListRow
      title={title}
      trailing={
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            label={`Fewer ${unitName}`}
            variant="neutral"
            isDisabled={value <= minValue}
            onPress={() => onChange(value - 1)}
          />
          <AppText
            aria-label={`${value} ${unitName}`}
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.value}>
            {value}
          </AppText>
          <IconButton
            icon="add"
            label={`More ${unitName}`}
            variant="neutral"
            isDisabled={value >= maxValue}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 40},
});
