import { z } from 'zod';
import { createHttpClient } from '../http/createHttpClient';
import type { ServiceEnvironment } from '../http/Fetch';
import { ServiceError } from '../http/ServiceError';
import { nestFields } from './parse/values';

/** Each resource responds with one list, under this key. */
const LIST_KEY_BY_RESOURCE = {
  locations: 'stations',
  connections: 'connections',
  stationboard: 'stationboard',
  trip: 'trips',
} as const;

/** Stop names have at most 50 characters, and trip ids about 100. */
const MAX_PARAMETER_LENGTH = 256;

/** An undefined value is omitted; an array is sent as `name[]`. */
type QueryParameters = Record<string, string | number | readonly string[] | undefined>;

interface RowRequest {
  resource: keyof typeof LIST_KEY_BY_RESOURCE;
  parameters: QueryParameters;
  /** The paths to receive, relative to a row. */
  fields: readonly string[];
}

/** Requests the list of one `/v1` resource. The rows are not yet validated. */
export interface RowClient {
  getRows(request: RowRequest, signal: AbortSignal | undefined): Promise<unknown[]>;
}

function normalizeText(name: string, text: string): string {
  if (text.length > MAX_PARAMETER_LENGTH) {
    const message = `Parameter ${name} has ${text.length} characters; the maximum is ${MAX_PARAMETER_LENGTH}`;
    throw new ServiceError('rejected', message);
  }
  return text.normalize('NFC');
}

function formatQuery(parameters: QueryParameters): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (typeof value === 'object') value.forEach((item) => query.append(`${name}[]`, item));
    else if (value !== undefined) query.append(name, normalizeText(name, String(value)));
  }
  return query.toString();
}

export function createRowClient(baseUrl: string, environment: ServiceEnvironment): RowClient {
  const httpClient = createHttpClient(environment);
  const origin = baseUrl.replace(/\/$/, '');
  return {
    async getRows({ resource, parameters, fields }, signal) {
      const listKey = LIST_KEY_BY_RESOURCE[resource];
      const query = formatQuery({ ...parameters, fields: nestFields(listKey, fields) });
      const bodySchema = z.object({ [listKey]: z.array(z.unknown()) });
      const body = await httpClient.getJson(`${origin}/v1/${resource}?${query}`, bodySchema, { signal });
      return body[listKey];
    },
  };
}
