import { delay } from 'es-toolkit';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 20_000;
export const RETRY_DELAY_MS = 2000;

const pagePath = window.location.pathname.replace(/\/+$/, '');
export const castToken = pagePath.slice(pagePath.lastIndexOf('/') + 1);

export function getImageUrl(imageId: string): string {
  return `${pagePath}/images/${imageId}`;
}

/** Fetches a JSON resource that the page's function serves under the token. */
export async function fetchResource<Schema extends z.ZodType>(
  resource: 'firestore' | 'sales' | 'time',
  schema: Schema,
): Promise<z.output<Schema>> {
  const request = fetch(`${pagePath}/${resource}`).then(response => {
    if (!response.ok) throw new Error(`resource=${resource} failed: status=${response.status}`);
    return response.json();
  });
  return schema.parse(await pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS }));
}

/** Nobody attends a big screen, so `task` repeats until it succeeds, or until `signal` aborts. */
export async function runUntilSuccess(task: () => Promise<void>, signal: AbortSignal) {
  while (!signal.aborted) {
    try {
      return await task();
    } catch (error) {
      console.info('Retrying after a failed request', error);
      await delay(RETRY_DELAY_MS);
    }
  }
}
