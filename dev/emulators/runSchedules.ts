import { delay } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import { getAdminClient } from '../seed/adminDatabase';

const SCHEDULE_INTERVAL_MS = 30_000;
const SCHEDULE_CALLABLE_NAMES = ['runStartNotices', 'runCastExpiry'];

/** Calls the handlers of the scheduled functions forever, because the emulator never fires them. */
export async function runSchedules(): Promise<never> {
  for (;;) {
    await delay(SCHEDULE_INTERVAL_MS);
    for (const name of SCHEDULE_CALLABLE_NAMES) {
      const runHandler = httpsCallable(getAdminClient().functions, name);
      await runHandler({ now: Date.now() }).catch(error =>
        console.error(`callable=${name}: ${error}`),
      );
    }
  }
}
