import { z } from 'zod';
import { JOIN_CODE_LENGTH, MAX_AMOUNT, MAX_LOT_COUNT, MAX_NAME_LENGTH } from '../limits';

/** An id is a Firestore path segment and an object key, so reserved names of both are excluded. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/)
  .refine(id => !(id in Object.prototype));

/** Milliseconds since the Unix epoch, on the server's clock. */
export const timestampSchema = z.int().nonnegative().max(Date.UTC(9999, 0));

export const countSchema = z.int().nonnegative();

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** An unpaired surrogate has no UTF-8 encoding, so Firestore would refuse the whole commit. */
function replaceUnpairedSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : '\uFFFD'));
}

export const nameSchema = z
  .string()
  .overwrite(replaceUnpairedSurrogates)
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const amountSchema = z
  .int('Enter a whole number')
  .min(0, 'Enter 0 or more')
  .max(MAX_AMOUNT, 'The limit is 1,000,000,000,000');

export const positiveAmountSchema = amountSchema.min(1, 'Enter 1 or more');

export const minSquadSchema = z
  .int('Enter a whole number')
  .min(0, 'Enter 0 or more')
  .max(MAX_LOT_COUNT, 'The limit is 5,000');

export const maxSquadSchema = minSquadSchema.min(1, 'Enter 1 or more');

export const joinCodeSchema = z.string().length(JOIN_CODE_LENGTH).regex(/^\d+$/);
