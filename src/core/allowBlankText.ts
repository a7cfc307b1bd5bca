import { z } from 'zod';

/** Blank text becomes null. */
export function allowBlankText<TValue>(
  schema: z.ZodType<TValue, string>,
): z.ZodType<TValue | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
