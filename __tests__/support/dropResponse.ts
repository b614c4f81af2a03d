import { registerCleanup } from './cleanup';

/** Lets the next request to `callableName` reach the server, and then fails it on the device. */
export function dropNextResponse(callableName) {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(url).endsWith(`/${callableName}`)) return response;
    fetchSpy.mockRestore();
    throw new TypeError(`response dropped: url=${url}`);
  });
  registerCleanup(() => fetchSpy.mockRestore());
}
