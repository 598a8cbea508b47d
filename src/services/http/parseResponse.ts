import { z } from 'zod';
import { ServiceError } from './ServiceError';

export function parseJsonBody<Body>(body: Uint8Array, schema: z.ZodType<Body>): Body {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(body));
  } catch (cause) {
    throw new ServiceError('invalidResponse', 'Response body is not valid JSON', { cause });
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  throw new ServiceError('invalidResponse', `Response body has an unexpected shape: ${z.prettifyError(result.error)}`);
}

/** Skips invalid rows. Throws when every row is invalid, so that a changed format never reads as an empty list. */
export function selectValidRows<Row>(results: z.ZodSafeParseResult<Row>[]): Row[] {
  const validRows = results.flatMap((result) => (result.success ? [result.data] : []));
  const firstError = results[0]?.error;
  if (validRows.length > 0 || firstError === undefined) return validRows;
  throw new ServiceError('invalidResponse', `All ${results.length} rows are invalid: ${z.prettifyError(firstError)}`);
}

export function parseRows<Row>(rows: readonly unknown[], rowSchema: z.ZodType<Row>): Row[] {
  return selectValidRows(rows.map((row) => rowSchema.safeParse(row)));
}
