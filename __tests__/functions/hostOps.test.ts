import { randomUUID } from 'node:crypto';
import { readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { callFunction, expectRefusal } from '../support/callables';
import { buildAssignOp, buildOpenOp } from '../support/domainBuilders';

let host;

beforeEach(async () => {
  host = await seedUser({ plan: 'basic' });
});

function submitOps(user, auctionId, requests) {
  const ops = requests.map((request, index) => ({
    sequence: index + 1,
    op: { ...request, issuedAt: Date.now() },
  }));
  return callFunction(user, 'submitOps', { auctionId, queueId: randomUUID(), ops });
}

function buildAddTeamOp() {
  return { type: 'addTeams', teams: [{ id: randomUUID(), name: 'Late Lions' }] };
}

test('refuses ops from a bidder', async () => {
  const owner = await seedUser();
  const { auctionId } = await seedAuction({ host, teams: [{ owner }, {}] });

  await expectRefusal(submitOps(owner, auctionId, [buildAssignOp({ price: 0 })]), 'not host');
});

test('refuses a batch of more than 250 ops', async () => {
  const { auctionId } = await seedAuction({ host });

  await expectRefusal(
    submitOps(host, auctionId, Array(251).fill({ type: 'pause' })),
    'invalid input',
  );
});

test('ignores a server-owned field in the changes to a team', async () => {
  const { auctionId } = await seedAuction({
    host,
    lots: [{ result: { teamId: 'team-1', price: 300 } }],
  });

  await submitOps(host, auctionId, [
    { type: 'updateTeam', teamId: 'team-1', changes: { name: 'Renamed', spent: 0 } },
  ]);

  expect(await readDocument(`auctions/${auctionId}/teams/team-1`)).toMatchObject({
    name: 'Renamed',
    spent: 300,
  });
});

test('keeps concurrent additions within the team limit of the plan', async () => {
  const { auctionId } = await seedAuction({ host, teams: Array(4).fill({}) });

  await Promise.all([1, 2, 3].map(() => submitOps(host, auctionId, [buildAddTeamOp()])));

  expect(await readCollection(`auctions/${auctionId}/teams`)).toHaveLength(5);
});

test('keeps the teams after a downgrade and adds no more', async () => {
  const { auctionId } = await seedAuction({ host, teams: Array(8).fill({}) });

  await submitOps(host, auctionId, [buildAddTeamOp()]);

  expect(await readCollection(`auctions/${auctionId}/teams`)).toHaveLength(8);
});

test('finds the new minPendingBasePrice among lots that the batch does not name', async () => {
  const lots = [10, 20, 90, 30, 70].map(basePrice => ({ basePrice }));
  const { auctionId } = await seedAuction({ host, lots });

  await submitOps(host, auctionId, [buildAssignOp({ price: 10 }), buildOpenOp('lot-2')]);

  expect(await readDocument(`auctions/${auctionId}`)).toMatchObject({ minPendingBasePrice: 30 });
});

test('finds the new minPendingBasePrice after the cheapest lots are repriced', async () => {
  const lots = [10, 20, 30].map(basePrice => ({ basePrice }));
  const { auctionId } = await seedAuction({ host, lots });

  await submitOps(host, auctionId, [
    { type: 'repriceLots', lotIds: ['lot-1', 'lot-2'], basePrice: 90 },
  ]);

  expect(await readDocument(`auctions/${auctionId}`)).toMatchObject({ minPendingBasePrice: 30 });
});

test('marks every pending lot unsold on Finish', async () => {
  const { auctionId } = await seedAuction({ host, lots: [{}, {}, {}] });

  await submitOps(host, auctionId, [{ type: 'finish', previousLotId: null }]);

  expect((await readCollection(`auctions/${auctionId}/lots`)).map(lot => lot.status)).toEqual([
    'unsold',
    'unsold',
    'unsold',
  ]);
});

test("takes the team from its owner's participant document on release", async () => {
  const owner = await seedUser();
  const { auctionId } = await seedAuction({ host, teams: [{ owner }, {}] });

  await submitOps(host, auctionId, [{ type: 'releaseTeam', teamId: 'team-1' }]);

  expect(await readDocument(`auctions/${auctionId}/participants/${owner.id}`)).toMatchObject({
    role: 'spectator',
    teamId: null,
  });
});

test('stores a name with an unpaired surrogate, which has no UTF-8 encoding', async () => {
  const { auctionId } = await seedAuction({ host });

  await submitOps(host, auctionId, [
    { type: 'updateTeam', teamId: 'team-1', changes: { name: 'Lions 🦁\uD83E' } },
  ]);

  expect(await readDocument(`auctions/${auctionId}/teams/team-1`)).toMatchObject({
    name: 'Lions 🦁\uFFFD',
  });
});

test.each(['__proto__', 'a.b/c`d\\e[*]~', '\u0000', '🏏'.repeat(40)])(
  'renames a listed auction to %j, whose substrings become field names',
  async name => {
    const { auctionId } = await seedAuction({ host, settings: { visibility: 'listed' } });

    await submitOps(host, auctionId, [{ type: 'updateSettings', changes: { name } }]);

    expect(await readDocument(`listings/${auctionId}`)).toMatchObject({ name });
  },
);
