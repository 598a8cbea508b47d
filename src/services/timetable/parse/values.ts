import { z } from 'zod';

/** Reads an absent, null or malformed value as null, so that an optional field never invalidates its row. */
export function allowMissing<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

/** Trimmed text, or null when there is none. */
export const optionalTextSchema = allowMissing(z.string().transform((text) => text.trim() || null));

/** Prefixes `fields[]` paths with the path of their parent object. */
export function nestFields(parentPath: string, fields: readonly string[]): string[] {
  return fields.map((field) => `${parentPath}/${field}`);
}
