import {useFormikContext} from 'formik';
import {StyleSheet} from 'react-native';
import {
  DateTimeField,
  FormField,
  PillField,
  Section,
} from '../../../components';
import {spacing} from '../../../theme';
import {
  EVENT_TYPE_LABELS,
  PAIRING_FORMAT_LABELS,
  toOptions,
} from '../../../utils/labels';
import EqualColumns from '../EqualColumns';
import CoverField from './CoverField';
import ScheduleFields from './ScheduleFields';
import SeatQuotasField from './SeatQuotasField';
import TimeZoneField from './TimeZoneField';
import {MAX_PARAGRAPH_LENGTH} from './eventSchema';

const PAIRING_FORMAT_OPTIONS = [
  ...toOptions(PAIRING_FORMAT_LABELS),
  {value: null, label: 'No table plan'},
];

const SALE_MODE_OPTIONS = toOptions({
  immediate: 'Once published',
  scheduled: 'On a set date',
  early_access: 'Early access first',
});

function VenueFields() {
  return (
    <>
      <FormField
        name="venueName"
        label="Venue"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormField
        name="venueAddress"
        label="Address"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <EqualColumns>
        <FormField
          name="city"
          label="City"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormField
          name="timeZone"
          component={TimeZoneField}
          label="Time zone"
        />
      </EqualColumns>
    </>
  );
}

function SaleFields({saleMode}) {
  return (
    <Section title="Ticket sales" style={styles.section}>
      <FormField
        name="saleMode"
        component={PillField}
        label="Tickets go on sale"
        options={SALE_MODE_OPTIONS}
      />
      {saleMode === 'early_access' && (
        <FormField
          name="earlyAccessFrom"
          component={DateTimeField}
          label="Early access opens"
          hint="For members you've given early access."
        />
      )}
      {saleMode !== 'immediate' && (
        <FormField
          name="publicSaleFrom"
          component={DateTimeField}
          label="Opens to all"
        />
      )}
    </Section>
  );
}

export default function EventFields({eventId, isFormatLocked}) {
  const {values} = useFormikContext();
  return (
    <>
      <FormField
        name="cover"
        component={CoverField}
        eventId={eventId}
        eventType={values.type}
      />
      <FormField
        name="title"
        label="Title"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormField
        name="type"
        component={PillField}
        label="Type"
        options={toOptions(EVENT_TYPE_LABELS)}
        isJustified
      />
      <ScheduleFields />
      <EqualColumns>
        <FormField name="ageMin" label="Min age" inputMode="numeric" />
        <FormField name="ageMax" label="Max age" inputMode="numeric" />
      </EqualColumns>
      <EqualColumns>
        <FormField name="capacity" label="Seats" inputMode="numeric" />
        <FormField
          name="price"
          label="Price"
          placeholder="£"
          inputMode="decimal"
        />
      </EqualColumns>
      <VenueFields />
      <Section title="What guests will read" style={styles.section}>
        <FormField
          name="description"
          label="Description"
          labelNote="optional"
          maxCount={MAX_PARAGRAPH_LENGTH}
          multiline
        />
        <FormField
          name="rules"
          label="House rules"
          labelNote="optional"
          maxCount={MAX_PARAGRAPH_LENGTH}
          multiline
        />
      </Section>
      <Section title="The room" style={styles.section}>
        {values.type === 'speed_dating' && (
          <FormField
            name="pairingFormat"
            component={PillField}
            label="Dating format"
            hint="We plan the tables from this. It's fixed once someone books."
            options={PAIRING_FORMAT_OPTIONS}
            isDisabled={isFormatLocked}
          />
        )}
        <FormField
          name="seatQuotas"
          component={SeatQuotasField}
          capacity={Number(values.capacity)}
        />
      </Section>
      <SaleFields saleMode={values.saleMode} />
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, marginTop: spacing.md},
});
