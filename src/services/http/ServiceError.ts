export type ServiceErrorKind =
  /** The host was unreachable, or the connection broke. */
  | 'offline'
  | 'timeout'
  /** Status 429. */
  | 'rateLimited'
  /** Status 5xx. */
  | 'server'
  /** Any other status outside 2xx. */
  | 'rejected'
  /** The body was too large, malformed or of an unexpected shape. */
  | 'invalidResponse'
  /** The provider has no timetable for the requested date. */
  | 'dateOutsideTimetable';

interface ServiceErrorDetails {
  status?: number;
  responseText?: string;
  cause?: unknown;
}

/** The error of every service method, except for a cancellation by the caller. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly kind: ServiceErrorKind;
  readonly status: number | undefined;
  readonly responseText: string | undefined;

  constructor(kind: ServiceErrorKind, message: string, { status, responseText, cause }: ServiceErrorDetails = {}) {
    super(message, { cause });
    this.kind = kind;
    this.status = status;
    this.responseText = responseText;
  }
}

export function hasErrorKind(error: unknown, kind: ServiceErrorKind): boolean {
  return error instanceof ServiceError && error.kind === kind;
}
