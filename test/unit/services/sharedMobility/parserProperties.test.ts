import * as fc from 'fast-check';
import { parseFeatures } from '../../../../src/services/sharedMobility/parseFeatures';
import { parseProviders } from '../../../../src/services/sharedMobility/parseProviders';
import { buildProviderRow, buildStationFeature } from '../../../support/sharedMobilityFixtures';

const OPTIONS = { seed: 4, numRuns: 300 };
const NOW = new Date('2027-01-11T07:00:00Z');

test('a feature with one arbitrary field is either skipped or well-formed', () => {
  const fieldNames = ['lat', 'lon', 'provider_apps_ios_store_uri', ...Object.keys(buildStationFeature().attributes)];

  fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, value) => {
      for (const feature of parseFeatures([buildStationFeature(), buildStationFeature({ [fieldName]: value })])) {
        expect(Math.abs(feature.lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(feature.lon)).toBeLessThanOrEqual(180);
        expect(Number.isInteger(feature.availableCount) && feature.availableCount >= 0).toBe(true);
        expect(feature.appUrls.ios ?? 'https://').toMatch(/^https:\/\//);
      }
    }),
    OPTIONS,
  );
});

test('an arbitrary row never affects a valid feature', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (row) => {
      expect(parseFeatures([row, buildStationFeature()])).toMatchObject([{ id: 'mobility:1' }]);
    }),
    OPTIONS,
  );
});

test('an arbitrary last_updated never affects another provider', () => {
  fc.assert(
    fc.property(fc.oneof(fc.double(), fc.jsonValue()), (lastUpdated) => {
      const timestamps = parseProviders([{ provider_id: 'other', last_updated: lastUpdated }, buildProviderRow()], NOW);

      expect(timestamps.get('mobility')).toBe('2027-01-11T06:58:00.000Z');
    }),
    OPTIONS,
  );
});
