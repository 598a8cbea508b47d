import { ServiceError, type ServiceErrorKind } from '../services/http/ServiceError';

/** The key in the `common` namespace that explains `error` to the rider. */
export function getErrorMessageKey(error: Error | null): `errors.${ServiceErrorKind}` {
  return `errors.${error instanceof ServiceError ? error.kind : 'invalidResponse'}`;
}
