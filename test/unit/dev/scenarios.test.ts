import { parseDevSettings } from '../../../dev/parseDevSettings';
import { createScenario, type ScenarioName } from '../../../dev/scenarios/scenarios';
import { predictDestinations } from '../../../src/domain/prediction/predictDestinations';
import { HOUR_MS } from '../../../src/domain/time/duration';

const HOURS_OF_A_WEEK = Array.from({ length: 7 * 24 }, (_, hour) => new Date(Date.UTC(2027, 0, 11) + hour * HOUR_MS));

function predictFirst(name: ScenarioName, now: Date): { label: string | undefined; confidence: string } {
  const scenario = createScenario(name, now);
  const [{ destPlaceId, confidence }] = predictDestinations({ ...scenario, now });
  return { label: scenario.places.find(({ id }) => id === destPlaceId)?.label, confidence };
}

describe('createScenario', () => {
  test('gives the commuter at least medium confidence at every hour of the week', () => {
    expect(HOURS_OF_A_WEEK.filter((now) => predictFirst('commuter', now).confidence === 'low')).toEqual([]);
  });

  test('keeps low-confidence low at every hour of the week', () => {
    expect(HOURS_OF_A_WEEK.filter((now) => predictFirst('low-confidence', now).confidence !== 'low')).toEqual([]);
  });

  test.each([
    ['Work', 'high', '2027-01-12T07:20:00+01:00'],
    ['Home', 'high', '2027-01-12T17:50:00+01:00'],
    ['Gym', 'medium', '2027-01-13T17:50:00+01:00'],
    ['Thun', 'medium', '2027-01-16T10:00:00+01:00'],
  ])('predicts %s with %s confidence at %s', (label, confidence, instant) => {
    expect(predictFirst('commuter', new Date(instant))).toEqual({ label, confidence });
  });
});

describe('parseDevSettings', () => {
  test('defaults to the commuter on the demo snapshot', () => {
    expect(parseDevSettings(null)).toEqual({ scenario: 'commuter', snapshot: 'demo' });
  });

  test.each([
    ['2027-07-14T17:50', '2027-07-14T15:50:00.000Z'],
    ['2027-01-13T17:50:30', '2027-01-13T16:50:30.000Z'],
    ['2027-01-13T17:50Z', '2027-01-13T17:50:00.000Z'],
    ['2027-01-13T17:50:00+02:00', '2027-01-13T15:50:00.000Z'],
  ])('reads now=%s as %s', (text, expectedInstant) => {
    expect(parseDevSettings(`exp://localhost:8081/--/?now=${text}`).now?.toISOString()).toBe(expectedInstant);
  });

  test('names the valid scenarios for an unknown one', () => {
    expect(() => parseDevSettings('http://localhost:8081/?scenario=tourist')).toThrow(/"commuter"\|"empty-profile"/);
  });

  test('names the format for an invalid now', () => {
    expect(() => parseDevSettings('http://localhost:8081/?now=2027-02-30T08:00')).toThrow('YYYY-MM-DDTHH:mm');
  });
});
