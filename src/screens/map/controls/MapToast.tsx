import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryToast, Toast } from '../../../components/Toast';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useNetworkStatus } from '../../../hooks/useNetworkStatus';
import type { Recenter } from '../hooks/useRecenter';
import type { TileStatus } from '../hooks/useTileStatus';

export interface MapRequest {
  error: Error | null;
  refetch(): void;
}

interface MapToastProps {
  recenter: Recenter;
  tiles: TileStatus;
  requests: MapRequest[];
}

/** One toast at most. Offline, the status pill explains failed requests, and a retry would not help. */
export function MapToast({ recenter, tiles, requests }: MapToastProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const { isOnline } = useNetworkStatus();
  const { access, requestAccess } = useDeviceLocation();
  // A provider's request limit can defer a retry, and its error stays until then. Only a new error shows the toast again.
  const [retriedErrors, setRetriedErrors] = useState<Error[]>([]);
  const errors = requests.flatMap(({ error }) => error ?? []);
  const newError = errors.find((error) => !retriedErrors.includes(error)) ?? null;

  function retryFailures(): void {
    setRetriedErrors(errors);
    if (tiles.hasFailed) tiles.retry();
    requests.filter(({ error }) => error !== null).forEach((request) => request.refetch());
  }

  if (recenter.isNoticeVisible && access === 'granted') {
    return <Toast message={t('locationPending')} action={{ label: t('common:cancel'), onPress: recenter.cancel }} />;
  }
  if (recenter.isNoticeVisible) {
    const label = t(access === 'blocked' || access === 'servicesOff' ? 'openSettings' : 'allowLocation');
    return <Toast message={t('locationOff')} action={{ label, onPress: () => void requestAccess() }} />;
  }
  if (!isOnline) return null;
  if (tiles.hasFailed) {
    return <Toast message={t('tilesFailed')} action={{ label: t('common:retry'), onPress: retryFailures }} />;
  }
  return <RetryToast error={newError} onRetry={retryFailures} />;
}
