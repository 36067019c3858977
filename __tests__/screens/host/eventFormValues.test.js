import {
  NEW_EVENT_VALUES,
  toEventChanges,
  toEventInput,
  toFormValues,
} from '../../../src/screens/host/editor/eventFormValues';
import {eventSchema} from '../../../src/screens/host/editor/eventSchema';
import {buildStaffEvent} from '../../support/hostFixtures';

const NOW = Date.parse('2027-02-01T12:00:30Z');

function buildValues(overrides) {
  return {...NEW_EVENT_VALUES, startDate: '2027-04-15', ...overrides};
}

function buildInput(overrides) {
  return toEventInput(buildValues(overrides), NOW);
}

test.each([
  ['Europe/London', '2027-04-15T18:30:00.000Z'],
  ['America/New_York', '2027-04-15T23:30:00.000Z'],
])('reads 7:30 pm in %s', (timeZone, expectedInstant) => {
  expect(buildInput({startTime: '19:30', timeZone}).startsAt).toBe(
    expectedInstant,
  );
});

test('puts an end after midnight on the next day', () => {
  expect(buildInput({startTime: '21:00', endTime: '02:00'}).endsAt).toBe(
    '2027-04-16T01:00:00.000Z',
  );
});

test('keeps the end of an event that runs for several days', () => {
  const event = buildStaffEvent({
    startsAt: '2027-04-16T17:00:00Z',
    endsAt: '2027-04-18T15:00:00Z',
  });

  expect(toEventInput(toFormValues(event, NOW), NOW).endsAt).toBe(
    '2027-04-18T15:00:00.000Z',
  );
});

test('rejects an end time that the clock change skips', async () => {
  const values = buildValues({startDate: '2027-03-27', endTime: '01:30'});

  await expect(eventSchema.validateAt('endTime', values)).rejects.toThrow(
    'The clocks go forward',
  );
});

test('opens an immediate sale at the start of the current minute', () => {
  expect(buildInput({saleMode: 'immediate'})).toMatchObject({
    earlyAccessFrom: '2027-02-01T12:00:00.000Z',
    publicSaleFrom: '2027-02-01T12:00:00.000Z',
  });
});

test.each([
  ['scheduled', '2027-04-01T09:00:00.000Z'],
  ['early_access', '2027-03-25T10:00:00.000Z'],
])(
  'in the %s sale mode, early access opens at %s',
  (saleMode, expectedInstant) => {
    const input = buildInput({
      saleMode,
      earlyAccessFrom: '2027-03-25T10:00',
      publicSaleFrom: '2027-04-01T10:00',
    });

    expect(input.earlyAccessFrom).toBe(expectedInstant);
  },
);

test('keeps a zero quota and omits a blank one', () => {
  const input = buildInput({
    seatQuotas: {woman: '12', man: '0', non_binary: ' '},
  });

  expect(input.seatQuotas).toEqual({woman: 12, man: 0});
});

test('drops the pairing format of an event that is not speed dating', () => {
  expect(
    buildInput({type: 'party', pairingFormat: 'everyone'}).pairingFormat,
  ).toBeNull();
});

test('finds no change in a price that was only retyped', () => {
  const savedValues = toFormValues(buildStaffEvent({pricePence: 2200}), NOW);

  expect(
    toEventChanges({...savedValues, price: '22'}, savedValues, NOW),
  ).toEqual({});
});
