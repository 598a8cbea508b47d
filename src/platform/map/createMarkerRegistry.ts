import type { Position } from '../../domain/geometry/position';
import type { MapHandle } from './MapProps';

type SetPosition = (position: Position) => void;

/** The mounted markers of one map. */
export interface MarkerRegistry {
  /** Returns a function that removes the marker again. */
  addMarker(id: string, setPosition: SetPosition): () => void;
  /** Ignores an `id` whose marker is not mounted. */
  moveMarker: MapHandle['moveMarker'];
}

export function createMarkerRegistry(): MarkerRegistry {
  const settersById = new Map<string, SetPosition>();
  return {
    addMarker(id, setPosition) {
      settersById.set(id, setPosition);
      return () => void settersById.delete(id);
    },
    moveMarker: (id, position) => settersById.get(id)?.(position),
  };
}
