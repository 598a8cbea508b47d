import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../domain/time/duration';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useNetworkStatus } from '../../../hooks/useNetworkStatus';

const TILE_TIMEOUT_MS = 10 * SECOND_MS;

export interface TileStatus {
  hasFailed: boolean;
  /** The key of the map view: a retry mounts a new one, which is the only way to request its tiles again. */
  attemptIndex: number;
  markLoaded(): void;
  retry(): void;
}

/** The map has no tile error event, so tiles count as failed when the first ones take too long while online. */
export function useTileStatus(): TileStatus {
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const { isOnline } = useNetworkStatus();
  const isWaiting = useIsScreenActive() && isOnline && state === 'loading';

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setState('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return {
    hasFailed: state === 'failed',
    attemptIndex,
    markLoaded: () => setState('loaded'),
    retry() {
      setState('loading');
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
