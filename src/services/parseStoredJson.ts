import type { z } from 'zod';

/** Returns null if `entry` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  entry: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(entry ?? ''));
  } catch {
    return null;
  }
}
