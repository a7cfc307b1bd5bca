import { z } from 'zod';

/** Returns the schema of a text field. `parseText` returns null for invalid text. */
export function createParsingSchema<TValue>(
  parseText: (text: string) => TValue | null,
  errorCode: string,
): z.ZodType<TValue, string> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === null) context.addIssue(errorCode);
    return value ?? z.NEVER;
  });
}
