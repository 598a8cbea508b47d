import type { Endpoint } from '../timetable/types';
import { isAtPosition } from './proximity';
import { PLACE_KINDS, type Place } from './types';

/** Longer than every Swiss stop name, which is the label of a learned Place. */
export const MAX_LABEL_LENGTH = 60;

export function normalizeLabel(label: string): string {
  return label.trim().slice(0, MAX_LABEL_LENGTH);
}

/** Orders home, work, custom, learned. */
export function comparePlaceKinds(first: Place, second: Place): number {
  return PLACE_KINDS.indexOf(first.kind) - PLACE_KINDS.indexOf(second.kind);
}

/** A stop has at most one Place. An `endpoint` without a stop matches by position. */
export function findPlace(places: readonly Place[], endpoint: Endpoint): Place | undefined {
  return places.find((place) =>
    endpoint.stopId === null ? isAtPosition(place, endpoint) : place.stopId === endpoint.stopId,
  );
}

export function createLearnedPlace(id: string, { name, stopId, lat, lon }: Endpoint, now: Date): Place {
  const stopName = normalizeLabel(name);
  return { id, label: stopName, kind: 'learned', stopId, stopName, lat, lon, createdAt: now.toISOString() };
}

/** There is one home and one work Place. Returns the other Place that has the kind of `place`. */
export function findReplacedPlace(places: readonly Place[], place: Pick<Place, 'id' | 'kind'>): Place | undefined {
  if (place.kind !== 'home' && place.kind !== 'work') return undefined;
  return places.find(({ id, kind }) => kind === place.kind && id !== place.id);
}

/** Why `place.label` cannot be saved, or null. Learned Places and the Place being replaced do not reserve a label. */
export function getLabelError(places: readonly Place[], place: Place): 'empty' | 'duplicate' | null {
  if (place.label === '') return 'empty';
  const replacedPlace = findReplacedPlace(places, place);
  const isDuplicate = places
    .filter((other) => other.id !== place.id && other !== replacedPlace && other.kind !== 'learned')
    .some((other) => other.label.toLowerCase() === place.label.toLowerCase());
  return isDuplicate ? 'duplicate' : null;
}
