import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import type { CallableContract } from '../../domain/callables/contract';
import type { RefusalReason } from '../../domain/refusals';
import type { Result } from '../../domain/result';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'invalid input': 'invalid-argument',
  'not host': 'permission-denied',
  'auction not found': 'not-found',
  'code not found': 'not-found',
  'duplicate id': 'already-exists',
  'rate limited': 'resource-exhausted',
};

/** An instance serves 80 requests at once, and one commit of 5,000 lots takes it to 180 MiB. */
const DEFAULT_OPTIONS: CallableOptions = { memory: '512MiB' };

/** The typed error of every callable. The app reads `details.reason`. */
export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason, diagnostic: string) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', `${reason}: ${diagnostic}`, { reason });
  }
}

export function assertAccepted(result: Result<RefusalReason>, diagnostic: string): void {
  if (!result.ok) throw new RefusalError(result.reason, diagnostic);
}

/** Defines a callable that requires a signed-in caller and parses its input. */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handleRequest: (input: z.output<Input>, userId: string) => Promise<z.input<Output>>,
  options: CallableOptions = {},
) {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, async request => {
    if (!request.auth) throw new RefusalError('unauthenticated', `callable=${contract.name}`);
    const input = contract.input.safeParse(request.data);
    if (!input.success) throw new RefusalError('invalid input', z.prettifyError(input.error));
    // Parsing the output strips every field that the contract does not name.
    return contract.output.parse(await handleRequest(input.data, request.auth.uid));
  });
}
