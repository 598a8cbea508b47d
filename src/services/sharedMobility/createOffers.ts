import type { BikeStation, SharedCar, SharedOffer } from '../../domain/sharedMobility/types';
import type { AppStore, Feature } from './parseFeatures';
import type { ProviderTimestamps } from './parseProviders';

// mybuxi is an on-demand bus that the feed lists as an E-Car.
const EXCLUDED_CAR_PROVIDER_IDS = ['mybuxi_ch'];
// Bounds the records that one implausible count can create.
const MAX_CARS_PER_STATION = 200;

/** Returns null for a feature of a closed or unlisted provider. */
function createOffer(feature: Feature, timestamps: ProviderTimestamps, appStore?: AppStore): SharedOffer | null {
  const { id, lat, lon, providerId, providerName, appUrls } = feature;
  const updatedAt = timestamps.get(providerId);
  if (updatedAt === undefined) return null;
  const appUrl = appStore ? appUrls[appStore] : (appUrls.ios ?? appUrls.android);
  return { id, lat, lon, providerName, appUrl, updatedAt };
}

/** A station publishes only a count: N free cars are N records, and a count of 0 is one booked record. */
export function createCars(feature: Feature, timestamps: ProviderTimestamps, appStore?: AppStore): SharedCar[] {
  const offer = createOffer(feature, timestamps, appStore);
  if (offer === null || EXCLUDED_CAR_PROVIDER_IDS.includes(feature.providerId)) return [];
  const { stationName, availableCount } = feature;
  const available = availableCount > 0;
  if (stationName === null) return [{ ...offer, stationName: '', available }];
  const recordCount = available ? Math.min(availableCount, MAX_CARS_PER_STATION) : 1;
  return Array.from({ length: recordCount }, (_, index) => ({
    ...offer,
    id: `${offer.id}#${index}`,
    stationName,
    available,
  }));
}

/** Returns null for a free-floating bike, which is also counted at the station where it is docked. */
export function createBikeStation(
  feature: Feature,
  timestamps: ProviderTimestamps,
  appStore?: AppStore,
): BikeStation | null {
  const offer = createOffer(feature, timestamps, appStore);
  if (offer === null || feature.stationName === null) return null;
  return { ...offer, name: feature.stationName, bikesAvailable: feature.availableCount };
}
