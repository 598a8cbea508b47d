import { useTranslation } from 'react-i18next';
import { useNetworkStatus } from '../hooks/useNetworkStatus';
import { ServiceError } from '../services/http/ServiceError';
import type { IllustrationName } from './illustrations/Illustration';

interface ErrorDescription {
  title: string;
  illustration: IllustrationName;
}

/** Explains a failed request to the rider. While the phone has no network, that is the explanation of any failure. */
export function useErrorDescription(error: Error | null): ErrorDescription {
  const { t } = useTranslation();
  const { isOnline } = useNetworkStatus();
  if (!isOnline) return { title: t('noInternet'), illustration: 'offline' };
  const kind = error instanceof ServiceError ? error.kind : 'invalidResponse';
  return { title: t(`errors.${kind}`), illustration: kind === 'offline' ? 'offline' : 'failure' };
}
