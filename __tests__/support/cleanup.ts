import { closeAdminClient } from '../../dev/seed/adminDatabase';

const cleanupTasks = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

afterAll(closeAdminClient);
