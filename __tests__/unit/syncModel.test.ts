import { advanceTimers, openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describeRejectionGroup } from '../../src/components/Sync/rejectionWording';
import { selectOptimisticState } from '../../src/store/selectors/optimisticState';
import { selectRejectionGroups } from '../../src/store/selectors/rejectionSelectors';
import { runStep, scheduleArbitrary } from '../support/inMemory/scheduleSteps';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);
const TIMEOUT_MS_PER_SCHEDULE = 2000;
/** Longer than any request timeout, backoff or countdown. */
const RECOVERY_STEP_MS = 30_000;

const FIXTURE = {
  settings: { timerSec: 10 },
  teams: [
    { budget: 300, maxSquad: 2 },
    { budget: 600, maxSquad: 4, minSquad: 0 },
    { budget: 400, maxSquad: 3 },
  ],
  lots: [10, 50, 50, 100, 20, 0, 80, 120].map(basePrice => ({ basePrice })),
};

function assertBudgetInvariants({ teams, lots }) {
  const invalidTeams = Object.values(teams).filter(team => {
    const purchases = Object.values(lots).filter(lot => lot.soldToTeamId === team.id);
    return (
      team.spent > team.budget ||
      team.spent !== sumBy(purchases, lot => lot.soldPrice) ||
      team.squadCount > team.maxSquad ||
      team.squadCount !== purchases.length
    );
  });
  // `expect` is too slow to call after every step.
  if (invalidTeams.length > 0) throw new Error(`invalidTeams=${JSON.stringify(invalidTeams)}`);
}

function assertConverged(device, server) {
  expect(device.selectValue(selectOptimisticState)).toEqual(server.getSnapshot(device.link.userId));
  expect([...device.services.storage.entries.keys()].filter(key => key.includes('/ops/'))).toEqual(
    [],
  );
  expect(device.services.crashReporter.reports).toEqual([]);
}

function assertOpsProcessedOnceInOrder(host, server) {
  const processedOpIds = server.processedOpIds.filter(opId => host.enqueuedOpIds.has(opId));
  expect(processedOpIds).toEqual([...host.enqueuedOpIds]);
}

/** A close that was not due is the one rejection that the rules keep from the host. */
function assertRejectionsListed(host, server) {
  const rejectedOpIds = Object.values(server.state.opResults)
    .filter(({ rejectReason }) => rejectReason !== null && rejectReason !== 'close not due')
    .map(opResult => opResult.id);
  const listedOpIds = host
    .selectValue(selectRejectionGroups)
    .flatMap(group => describeRejectionGroup(group, server.state).attempts)
    .map(attempt => attempt.opId);
  expect(listedOpIds.sort()).toEqual(rejectedOpIds.sort());
}

async function recoverRoom(room) {
  for (const device of room.devices) {
    if (!device.link.isConnected) await device.setConnected(true);
  }
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    await advanceTimers(RECOVERY_STEP_MS);
    await room.flushNetwork();
  }
}

async function checkSchedule(schedule) {
  const { room, server, host } = await openInMemoryRoom(FIXTURE, { skewMs: 40_000 });
  const hosts = [host, await room.addDevice('host', { skewMs: -40_000 })];
  await room.addDevice('bidder');

  for (const step of schedule) {
    await runStep(room, step);
    assertBudgetInvariants(server.state);
    hosts.forEach(device => assertBudgetInvariants(device.selectValue(selectOptimisticState)));
  }
  await recoverRoom(room);

  assertBudgetInvariants(server.state);
  room.devices.forEach(device => assertConverged(device, server));
  hosts.forEach(device => assertOpsProcessedOnceInOrder(device, server));
  hosts.forEach(device => assertRejectionsListed(device, server));
}

test(
  'every schedule of bids, ops and faults converges, with each op applied once or listed',
  async () => {
    await fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      seed: 1,
      numRuns: SCHEDULE_COUNT,
    });
  },
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
