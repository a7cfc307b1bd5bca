import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const VALUES_OF_EVERY_TYPE = [null, true, 1, 'text', [], { role: 'admin' }];

interface FieldSample {
  fieldPath: string;
  /** Undefined stands for a missing field. */
  value: unknown;
}

/** Returns values that probe the type, the options and the length limit of each field. */
export function listFieldSamples(objectSchema: z.ZodObject, pathPrefix = ''): FieldSample[] {
  return Object.entries(objectSchema.shape).flatMap(([fieldName, fieldSchema]) => {
    const values = [
      undefined,
      ...VALUES_OF_EVERY_TYPE,
      ...listBoundaryValues(z.toJSONSchema(fieldSchema)),
    ];
    const fieldPath = pathPrefix + fieldName;
    const nestedSamples =
      fieldSchema instanceof z.ZodObject ? listFieldSamples(fieldSchema, `${fieldPath}.`) : [];
    return [...values.map((value) => ({ fieldPath, value })), ...nestedSamples];
  });
}

function listBoundaryValues({ anyOf, enum: options, maxLength }: JsonSchema): unknown[] {
  if (anyOf) return anyOf.flatMap(listBoundaryValues);
  // An emoji takes two UTF-16 code units, so it gives the longest text that a schema allows.
  if (maxLength) return ['🧾'.repeat(maxLength), '🧾'.repeat(maxLength + 1)];
  return options ?? [];
}
