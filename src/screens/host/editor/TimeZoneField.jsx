import {useState} from 'react';
import {
  AppText,
  BottomSheet,
  FieldButton,
  FieldFrame,
  RadioRow,
  RowGroup,
  SearchPill,
} from '../../../components';
import {getTimeZoneNames} from '../../../utils/dateTime';

const SUGGESTED_TIME_ZONES = [
  'Europe/London',
  'Europe/Dublin',
  'Europe/Paris',
  'America/New_York',
];
const MAX_RESULT_COUNT = 8;

function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ');
}

function getTimeZoneCity(timeZone) {
  return formatTimeZone(timeZone).split('/').pop();
}

/** Leaves out fixed offsets such as EST and Etc/GMT+1, which ignore clock changes. */
function searchTimeZones(searchText) {
  return getTimeZoneNames()
    .filter(name => name.includes('/') && !name.startsWith('Etc/'))
    .filter(name => formatTimeZone(name).toLowerCase().includes(searchText))
    .slice(0, MAX_RESULT_COUNT);
}

function TimeZoneList({value, onSelect}) {
  const [text, setText] = useState('');
  const searchText = formatTimeZone(text).trim().toLowerCase();
  const timeZones = searchText
    ? searchTimeZones(searchText)
    : [...new Set([value, ...SUGGESTED_TIME_ZONES])];

  return (
    <>
      <SearchPill
        label="Search time zones"
        placeholder="Search by major city"
        variant="surface"
        value={text}
        onChangeText={setText}
      />
      {timeZones.length === 0 ? (
        <AppText color="textSecondary" align="center">
          No time zone by that name. Try the capital city.
        </AppText>
      ) : (
        <RowGroup>
          {timeZones.map(timeZone => (
            <RadioRow
              key={timeZone}
              title={getTimeZoneCity(timeZone)}
              subtitle={timeZone.split('/')[0]}
              isSelected={timeZone === value}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function TimeZoneField({label, value, onChange, error}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(timeZone) {
    onChange(timeZone);
    setIsSheetVisible(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <FieldButton
        label={label}
        text={getTimeZoneCity(value)}
        icon="globe-outline"
        isInvalid={Boolean(error)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="The venue's time zone"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <TimeZoneList value={value} onSelect={handleSelect} />
      </BottomSheet>
    </FieldFrame>
  );
}
