import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FilterPill} from '../../components';
import {
  selectEventFilters,
  updateEventFilters,
} from '../../store/eventFiltersSlice';
import {spacing} from '../../theme';
import {EVENT_TYPE_LABELS, toOptions} from '../../utils/labels';

const AGE_GROUP_OPTIONS = toOptions({
  '18-29': '18–29',
  '25-35': '25–35',
  '30-45': '30–45',
  '40-55': '40–55',
  '50+': '50+',
});
const TYPE_OPTIONS = toOptions(EVENT_TYPE_LABELS);

export default function EventFilterBar() {
  const dispatch = useDispatch();
  const filters = useSelector(selectEventFilters);
  return (
    <View style={styles.bar}>
      <FilterPill
        label="Age group"
        anyLabel="Any age"
        options={AGE_GROUP_OPTIONS}
        value={filters.ageGroup}
        onChange={ageGroup => dispatch(updateEventFilters({ageGroup}))}
        style={styles.pill}
      />
      <FilterPill
        label="Event type"
        anyLabel="Any type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={type => dispatch(updateEventFilters({type}))}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  pill: {flex: 1, paddingHorizontal: spacing.sm},
});
