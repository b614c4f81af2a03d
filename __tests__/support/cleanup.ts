import { setImmediate } from 'node:timers/promises';
import { closeAdminClient } from '../../dev/seed/adminDatabase';

const cleanupTasks = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

// Loading a test file blocks the event loop for long enough that an emulator closes the previous
// file's keep-alive sockets. Two turns of the loop let `fetch` notice that before it reuses one.
beforeAll(async () => {
  await setImmediate();
  await setImmediate();
});

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

afterAll(closeAdminClient);
