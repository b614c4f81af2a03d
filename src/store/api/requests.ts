import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import pTimeout, { TimeoutError } from 'p-timeout';
import { z } from 'zod';
import type { CallableContract } from '../../../domain/callables/contract';
import { refusalReasonSchema, type RefusalReason } from '../../../domain/refusals';
import { probeRequested } from '../slices/connectionSlice';
import type { StoreContext } from '../types';
import type { RequestFailure } from './rootApi';

export const REQUEST_TIMEOUT_MS = 20_000;

const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
  'unavailable',
];

const reasonHolderSchema = z.object({ reason: refusalReasonSchema });
const refusalSchema = z.union([
  reasonHolderSchema,
  z.object({ details: reasonHolderSchema }).transform(({ details }) => details),
]);

/** Thrown inside a request to fail it with `reason`. */
export class RequestError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`request refused: reason=${reason}`);
    this.reason = reason;
  }
}

function isConnectionError(error: unknown): boolean {
  if (error instanceof TimeoutError) return true;
  if (!(error instanceof FirebaseError)) return false;
  // The SDK reports a failed fetch as an internal error with HTTP status 0.
  const isFailedFetch = error.code === 'functions/internal' && error.message.includes('[0]');
  return isFailedFetch || CONNECTION_ERROR_CODES.includes(error.code);
}

/** The reason of anything that a request, a callable or an endpoint's `unwrap()` throws. */
export function getFailureReason(error: unknown): RefusalReason {
  const refusal = refusalSchema.safeParse(error).data;
  return refusal?.reason ?? (isConnectionError(error) ? 'offline' : 'unknown error');
}

/** Like `getFailureReason`, and also reports an unexpected error or checks the connection. */
export function handleRequestError(
  { dispatch, services }: StoreContext,
  error: unknown,
  operation: string,
): RefusalReason {
  const reason = getFailureReason(error);
  if (reason === 'unknown error') services.crashReporter.recordError(error, operation);
  if (reason === 'offline') dispatch(probeRequested());
  return reason;
}

export async function invokeCallable<Input extends z.ZodType, Output extends z.ZodType>(
  { services, getState }: StoreContext,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<z.output<Output>> {
  if (!getState().connection.isNetworkAvailable) throw new RequestError('offline');
  const callable = httpsCallable(services.firebase.functions, contract.name, {
    timeout: timeoutMs,
  });
  // The SDK's own timeout starts only after the auth token is refreshed, which can stall too.
  const response = await pTimeout(callable(input), { milliseconds: timeoutMs });
  return contract.output.parse(response.data);
}

/** RTK Query types `getState` and `extra` as unknown, because the store's type depends on it. */
export function getStoreContext(api: Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'>) {
  return { dispatch: api.dispatch, getState: api.getState, services: api.extra } as StoreContext;
}

/** The definition of an endpoint that runs `sendRequest` and fails with a RequestFailure. */
export function defineRequest<Argument, Value>(
  sendRequest: (argument: Argument, context: StoreContext) => Promise<Value>,
) {
  return {
    async queryFn(
      argument: Argument,
      api: BaseQueryApi,
    ): Promise<{ data: Value } | { error: RequestFailure }> {
      const context = getStoreContext(api);
      try {
        return { data: await sendRequest(argument, context) };
      } catch (error) {
        return { error: { reason: handleRequestError(context, error, api.endpoint) } };
      }
    },
  };
}

/** The definition of an endpoint that passes its argument to a callable. */
export function defineCallableRequest<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  timeoutMs?: number,
) {
  return defineRequest((input: z.input<Input>, context) =>
    invokeCallable(context, contract, input, timeoutMs),
  );
}
