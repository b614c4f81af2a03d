import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export interface WakeLock {
  /** Keeps the display on until the returned function is called. */
  acquireLock(): () => void;
}

/** The native flag is not reference-counted, and two Live screens can be in the stack at once. */
export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return () => {
        lockCount -= 1;
        if (lockCount === 0) deactivateKeepAwake();
      };
    },
  };
}
