import type { NetworkMonitor } from '../../src/services/networkMonitor';

/** Follows the Offline switch of the browser's developer tools. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribeToNetwork(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(eventName === 'online'), {
        signal: controller.signal,
      });
    }
    // Not `navigator.onLine`: the emulators are reachable on a computer that has no network.
    listener(true);
    return () => controller.abort();
  },
};
