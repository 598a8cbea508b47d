import { planHome, type HomePlan } from '../../../src/domain/prediction/planHome';
import { buildJanuaryTrips, GYM, HOME, OFFICE_POSITION, THUN, WORK } from '../../support/profileBuilders';

const ZURICH_POSITION = { lat: 47.378, lon: 8.54 };

function getPlan(input: Partial<Parameters<typeof planHome>[0]>): HomePlan {
  const now = new Date('2027-01-27T18:00+01:00');
  return planHome({ places: [], tripEvents: [], learningEnabled: true, position: OFFICE_POSITION, now, ...input });
}

test('offers the saved Places elsewhere as shortcuts without history', () => {
  expect(getPlan({ places: [GYM, WORK, HOME] })).toEqual({ kind: 'empty', shortcuts: [HOME, GYM] });
});

test('offers the best three Places', () => {
  const tripEvents = buildJanuaryTrips(THUN, [20]);

  expect(getPlan({ places: [HOME, WORK, GYM, THUN], tripEvents, position: ZURICH_POSITION })).toEqual({
    kind: 'candidates',
    candidates: [THUN, HOME, WORK],
    confidence: 'low',
  });
});

test('offers the way back to the last origin at the only Place', () => {
  const tripEvents = [...buildJanuaryTrips(THUN, [26], { originLat: 46.9 }), ...buildJanuaryTrips(THUN, [25])];

  expect(getPlan({ places: [THUN], tripEvents, position: THUN })).toEqual({
    kind: 'wayBack',
    position: { lat: 46.9, lon: 7.444 },
  });
});

test('has no candidate when the last trip also started here', () => {
  expect(getPlan({ places: [WORK], tripEvents: buildJanuaryTrips(WORK, [26]) })).toEqual({ kind: 'noCandidate' });
});

describe('with learning off', () => {
  test('offers only Home and Work, whatever the history', () => {
    const tripEvents = buildJanuaryTrips(GYM, [13, 20]);

    expect(
      getPlan({ places: [GYM, WORK, HOME], tripEvents, learningEnabled: false, position: ZURICH_POSITION }),
    ).toEqual({ kind: 'candidates', candidates: [HOME, WORK], confidence: null });
  });

  test('asks to save Places without Home or Work', () => {
    expect(getPlan({ places: [GYM], learningEnabled: false })).toEqual({ kind: 'savePlaces' });
  });

  test('has no candidate at the only saved Place', () => {
    expect(getPlan({ places: [WORK], learningEnabled: false })).toEqual({ kind: 'noCandidate' });
  });
});
