import { METERS_PER_LATITUDE_DEGREE } from '../../src/domain/geometry/position';
import { OFFICE, toInstant } from './builders';

/** Valid from 06:40 to 11:30, Zurich time, unless `validityPeriods` is given. */
export function buildDisruption({
  validityPeriods = [{ from: toInstant('06:40'), to: toInstant('11:30') }],
  ...overrides
} = {}) {
  return {
    id: 'notice-1',
    title: 'Limited service: Zofingen – Sursee',
    text: 'Rail service between Zofingen and Sursee is limited.\n\nThis is due to a signal fault.',
    lines: ['IR 15'],
    stopIds: ['8502001', '8502007'],
    stopNames: ['Zofingen', 'Sursee'],
    validFrom: validityPeriods[0].from,
    validTo: validityPeriods.at(-1).to,
    validityPeriods,
    ...overrides,
  };
}

/** An offer `distanceMeters` north of the office. */
function buildOffer({ distanceMeters = 240, ...overrides }) {
  return {
    lat: OFFICE.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    lon: OFFICE.lon,
    appUrl: null,
    updatedAt: toInstant('07:58'),
    ...overrides,
  };
}

export function buildSharedCar({ stationName = 'Casino-Parking', index = 0, ...overrides } = {}) {
  return buildOffer({
    id: `${stationName}#${index}`,
    stationName,
    providerName: 'Mobility',
    available: true,
    ...overrides,
  });
}

export function buildBikeStation({ name = 'Kornhausplatz', ...overrides } = {}) {
  return buildOffer({ id: name, name, providerName: 'Velospot', bikesAvailable: 8, ...overrides });
}
