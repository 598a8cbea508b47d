import { useState, type RefCallback } from 'react';
import type { Position } from '../../domain/geometry/position';
import type { MapHandle } from './MapProps';

export interface MarkerHandle {
  setPosition(position: Position): void;
}

interface MarkerHandles {
  createMarkerRef(id: string): RefCallback<MarkerHandle>;
  /** Ignores an `id` whose marker is not mounted. */
  moveMarker: MapHandle['moveMarker'];
}

export function useMarkerHandles(): MarkerHandles {
  const [handlesById] = useState(() => new Map<string, MarkerHandle>());
  return {
    createMarkerRef: (id) => (handle) => {
      if (handle === null) handlesById.delete(id);
      else handlesById.set(id, handle);
    },
    moveMarker: (id, position) => handlesById.get(id)?.setPosition(position),
  };
}
