import { z } from 'zod';

/** The schema of a form field in which a count is typed. Pipe it into the schema of its range. */
export const integerTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, 'Enter a whole number')
  .transform(Number);

/** Parses an empty field as null, and any other text with `schema`. */
export function allowEmptyText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
