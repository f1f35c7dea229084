import { z } from 'zod';

/** Returns the fields of `stored` that `schema` declares and accepts. */
export function pickValidFields<Schema extends z.ZodObject>(
  stored: object,
  schema: Schema,
): Partial<z.infer<Schema>> {
  const validEntries = Object.entries(stored).flatMap(([field, value]) => {
    const result = schema.shape[field]?.safeParse(value);
    return result?.success ? [[field, result.data]] : [];
  });
  return Object.fromEntries(validEntries);
}

/** An array schema that drops the invalid items instead of rejecting the whole array. */
export function createValidItemsSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(items => items.flatMap(item => itemSchema.safeParse(item).data ?? []));
}
