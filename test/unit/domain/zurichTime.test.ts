import * as fc from 'fast-check';
import {
  createZurichInstant,
  formatZurichDate,
  formatZurichTime,
  getZurichDayOffset,
  getZurichMinuteOfDay,
  getZurichWeekday,
} from '../../../src/domain/time/zurichTime';

const intlFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'short',
  timeStyle: 'short',
});
const instantArbitrary = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

test('agrees with Intl on any instant', () => {
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      expect(`${formatZurichDate(instant)} ${formatZurichTime(instant)}`).toBe(intlFormat.format(instant));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2027-10-31T00:59:00Z', '02:59'],
  ['2027-10-31T01:00:00Z', '02:00'],
])('formats %s at a DST change as %s', (instant, expectedTime) => {
  expect(formatZurichTime(instant)).toBe(expectedTime);
});

test('takes the weekday and minute of day from Zurich, not from UTC', () => {
  const instant = '2027-01-10T23:30:00Z';

  expect([getZurichWeekday(instant), getZurichMinuteOfDay(instant)]).toEqual([1, 30]);
});

test('counts the 23-hour day as one calendar day', () => {
  expect(getZurichDayOffset('2027-03-28T22:10:00Z', new Date('2027-03-27T23:20:00Z'))).toBe(1);
});

test.each([
  ['winter time', '2027-01-11', 480, '2027-01-11T07:00:00.000Z'],
  ['summer time', '2027-07-01', 480, '2027-07-01T06:00:00.000Z'],
  ['a skipped time', '2027-03-28', 150, '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', 150, '2027-10-31T01:30:00.000Z'],
  ['the hour before a repeated time', '2027-10-31', 90, '2027-10-30T23:30:00.000Z'],
])('creates the instant of %s', (_name, date, minuteOfDay, expectedInstant) => {
  expect(createZurichInstant(date, minuteOfDay).toISOString()).toBe(expectedInstant);
});
