import { useEffect } from 'preact/hooks';

function requestWakeLock(): void {
  if (document.hidden || !('wakeLock' in navigator)) return;
  navigator.wakeLock.request('screen').catch(error => console.info('Wake lock refused', error));
}

/** Keeps the display on. The browser releases the lock whenever the page is hidden. */
export function useWakeLock(): void {
  useEffect(() => {
    requestWakeLock();
    document.addEventListener('visibilitychange', requestWakeLock);
    return () => document.removeEventListener('visibilitychange', requestWakeLock);
  }, []);
}
