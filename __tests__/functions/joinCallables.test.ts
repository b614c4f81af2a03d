import { mergeDocument, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { callFunction, expectRefusal } from '../support/callables';
import { connectClient } from '../support/clients';

let user;

beforeEach(async () => {
  user = await seedUser();
});

async function readBidders(auctionId) {
  const participants = await readCollection(`auctions/${auctionId}/participants`);
  return participants.filter(participant => participant.role === 'bidder');
}

function joinAtOnce(users, code, choice) {
  return Promise.allSettled(
    users.map(joiningUser => callFunction(joiningUser, 'joinAuction', { code, choice })),
  );
}

describe('joinAuction', () => {
  test('gives a team that two users claim at once to one of them', async () => {
    const { auctionId, code } = await seedAuction();

    const results = await joinAtOnce([user, await seedUser()], code, {
      kind: 'team',
      teamId: 'team-1',
    });

    const team = await readDocument(`auctions/${auctionId}/teams/team-1`);
    expect(await readBidders(auctionId)).toMatchObject([{ userId: team.ownerUserId }]);
    expect(results.flatMap(result => result.reason?.details.reason ?? [])).toEqual(['team taken']);
  });

  test("keeps concurrent placeholder teams within the host's plan", async () => {
    const host = await seedUser({ plan: 'basic' });
    const { auctionId, code } = await seedAuction({
      host,
      settings: { format: 'team' },
      teams: Array(4).fill({}),
    });

    await joinAtOnce([user, await seedUser(), await seedUser()], code, { kind: 'placeholderTeam' });

    expect(await readCollection(`auctions/${auctionId}/teams`)).toHaveLength(5);
  });
});

describe('lookUpJoinCode', () => {
  test('tells a returning participant their role', async () => {
    const { code } = await seedAuction({ teams: [{ owner: user }, { owner: await seedUser() }] });

    expect(await callFunction(user, 'lookUpJoinCode', { code })).toMatchObject({ role: 'bidder' });
  });

  test("does not disclose the owners' user ids", async () => {
    const owner = await seedUser();
    const { code } = await seedAuction({ teams: [{ owner }, {}] });

    expect(JSON.stringify(await callFunction(user, 'lookUpJoinCode', { code }))).not.toContain(
      owner.id,
    );
  });

  test('refuses the 21st look-up in a window', async () => {
    const { code } = await seedAuction();
    await mergeDocument(`rateLimits/${user.id}`, {
      codeLookup: { startedAt: Date.now(), requestCount: 19 },
    });
    await callFunction(user, 'lookUpJoinCode', { code });

    await expectRefusal(callFunction(user, 'lookUpJoinCode', { code }), 'rate limited');
  });

  test('allows look-ups again after the window', async () => {
    const { auctionId, code } = await seedAuction();
    await mergeDocument(`rateLimits/${user.id}`, {
      codeLookup: { startedAt: Date.now() - 300_000, requestCount: 20 },
    });

    expect(await callFunction(user, 'lookUpJoinCode', { code })).toMatchObject({
      auction: { id: auctionId },
    });
  });
});

describe('spectateAuction', () => {
  test('joins a listed auction as a spectator', async () => {
    const { auctionId } = await seedAuction({ settings: { visibility: 'listed' } });

    await callFunction(user, 'spectateAuction', { auctionId });

    expect(await readDocument(`auctions/${auctionId}/participants/${user.id}`)).toMatchObject({
      role: 'spectator',
    });
  });

  test('keeps the team of a bidder', async () => {
    const { auctionId } = await seedAuction({
      settings: { visibility: 'listed' },
      teams: [{ owner: user }, {}],
    });

    await callFunction(user, 'spectateAuction', { auctionId });

    expect(await readBidders(auctionId)).toMatchObject([{ userId: user.id, teamId: 'team-1' }]);
  });

  test('refuses a private auction', async () => {
    const { auctionId } = await seedAuction({ settings: { visibility: 'private' } });

    await expectRefusal(callFunction(user, 'spectateAuction', { auctionId }), 'auction not found');
  });
});

describe('changeTeam', () => {
  test('moves a bidder who has not bid', async () => {
    const { auctionId } = await seedAuction({ teams: [{ owner: user }, {}] });

    await callFunction(user, 'changeTeam', { auctionId, teamId: 'team-2' });

    expect(await readBidders(auctionId)).toMatchObject([{ teamId: 'team-2' }]);
  });

  test('refuses a bidder who has bid', async () => {
    const { auctionId } = await seedAuction({ teams: [{ owner: user }, {}], openLotId: 'lot-1' });
    const bidder = await connectClient(user, auctionId);
    await bidder.placeBid(auctionId, 100);

    await expectRefusal(
      callFunction(user, 'changeTeam', { auctionId, teamId: 'team-2' }),
      'team locked',
    );
  });

  test('refuses a spectator, who needs the code', async () => {
    const { auctionId } = await seedAuction({ spectators: [user] });

    await expectRefusal(
      callFunction(user, 'changeTeam', { auctionId, teamId: 'team-1' }),
      'code required',
    );
  });
});

test.each(['spectateAuction', 'changeTeam'])(
  '%s refuses the 61st membership change in a window',
  async name => {
    const { auctionId } = await seedAuction({ teams: [{ owner: user }, {}] });
    const input = { auctionId, teamId: 'team-2' };
    await mergeDocument(`rateLimits/${user.id}`, {
      membershipChange: { startedAt: Date.now(), requestCount: 59 },
    });
    await callFunction(user, name, input);

    await expectRefusal(callFunction(user, name, input), 'rate limited');
  },
);

test('leaveAuction removes the participant', async () => {
  const { auctionId } = await seedAuction({ teams: [{ owner: user }, {}] });

  await callFunction(user, 'leaveAuction', { auctionId });

  expect(await readBidders(auctionId)).toEqual([]);
});

describe('replaceJoinCode', () => {
  test('makes the old code unknown', async () => {
    const { auctionId, code } = await seedAuction({ host: user });

    await callFunction(user, 'replaceJoinCode', { auctionId });

    await expectRefusal(callFunction(user, 'lookUpJoinCode', { code }), 'code not found');
  });

  test('issues a code that finds the auction', async () => {
    const { auctionId } = await seedAuction({ host: user });

    await callFunction(user, 'replaceJoinCode', { auctionId });

    const { code } = await readDocument(`auctions/${auctionId}/private/access`);
    expect(await callFunction(user, 'lookUpJoinCode', { code })).toMatchObject({
      auction: { id: auctionId },
    });
  });

  test('refuses a bidder', async () => {
    const { auctionId } = await seedAuction({ teams: [{ owner: user }, {}] });

    await expectRefusal(callFunction(user, 'replaceJoinCode', { auctionId }), 'not host');
  });
});
