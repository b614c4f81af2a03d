import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { RefusalReason } from '../../../domain/refusals';

/** The error of every endpoint. */
export interface RequestFailure {
  reason: RefusalReason;
}

/** Each `<noun>Api.ts` injects its own endpoints. */
export const rootApi = createApi({
  baseQuery: fakeBaseQuery<RequestFailure>(),
  // An unused listener is billed for every change, so it closes almost at once.
  keepUnusedDataFor: 1,
  endpoints: () => ({}),
});
