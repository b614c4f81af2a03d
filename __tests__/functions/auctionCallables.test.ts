import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '../../dev/fixtures/auctionFixtures';
import { mergeDocument, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { callFunction, expectRefusal } from '../support/callables';

let host;
let newAuctionId;

beforeEach(async () => {
  host = await seedUser({ plan: 'basic' });
  newAuctionId = randomUUID();
});

describe('createAuction', () => {
  function createAuction(user, settings = {}) {
    return callFunction(user, 'createAuction', {
      auctionId: newAuctionId,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    });
  }

  async function readJoinCode() {
    return (await readDocument(`auctions/${newAuctionId}/private/access`)).code;
  }

  test('issues an 8-digit code that does not start with zero', async () => {
    await createAuction(host);

    expect(await readJoinCode()).toMatch(/^[1-9]\d{7}$/);
  });

  test('makes the caller the host', async () => {
    await createAuction(host);

    expect(await readCollection(`auctions/${newAuctionId}/participants`)).toMatchObject([
      { userId: host.id, role: 'host' },
    ]);
  });

  test('keeps the first code when the request is repeated', async () => {
    await createAuction(host);
    const firstCode = await readJoinCode();

    await createAuction(host);

    expect(await readJoinCode()).toBe(firstCode);
  });

  test("refuses the id of another host's auction", async () => {
    await seedAuction({ auctionId: newAuctionId });

    await expectRefusal(createAuction(host), 'duplicate id');
  });

  test('refuses a signed-out caller', () => expectRefusal(createAuction(null), 'unauthenticated'));

  test('refuses a host whose plan has expired', async () => {
    await mergeDocument(`users/${host.id}`, { planExpiresAt: Date.now() - 1 });

    await expectRefusal(createAuction(host), 'plan required');
  });

  test('writes nothing for invalid settings', async () => {
    await expectRefusal(createAuction(host, { timerSec: 3 }), 'invalid input');

    expect(await readDocument(`auctions/${newAuctionId}`)).toBeUndefined();
  });
});

describe('duplicateAuction', () => {
  function duplicateAuction(user, sourceAuctionId) {
    return callFunction(user, 'duplicateAuction', {
      auctionId: newAuctionId,
      sourceAuctionId,
      name: 'Next season',
    });
  }

  describe('of a completed auction', () => {
    beforeEach(async () => {
      const { auctionId } = await seedAuction({
        host,
        status: 'completed',
        teams: [{ owner: await seedUser() }, {}],
        lots: [{ result: { teamId: 'team-1', price: 300 } }],
      });
      await duplicateAuction(host, auctionId);
    });

    test('creates a draft with the new name', async () => {
      expect(await readDocument(`auctions/${newAuctionId}`)).toMatchObject({
        name: 'Next season',
        status: 'draft',
      });
    });

    test('copies the teams without their owners or spending', async () => {
      expect(await readCollection(`auctions/${newAuctionId}/teams`)).toMatchObject([
        { id: 'team-1', spent: 0, ownerUserId: null },
        { id: 'team-2', spent: 0, ownerUserId: null },
      ]);
    });

    test('copies a sold lot as pending', async () => {
      expect(await readCollection(`auctions/${newAuctionId}/lots`)).toMatchObject([
        { status: 'pending', soldPrice: null },
      ]);
    });
  });

  test('refuses more teams than the current plan allows', async () => {
    const { auctionId } = await seedAuction({ host, teams: Array(6).fill({}) });

    await expectRefusal(duplicateAuction(host, auctionId), 'plan team limit');
  });

  test("refuses another host's auction", async () => {
    const { auctionId } = await seedAuction();

    await expectRefusal(duplicateAuction(host, auctionId), 'not host');
  });
});

describe('deleteAuction', () => {
  test('leaves no document behind', async () => {
    const { auctionId, code } = await seedAuction({
      host,
      teams: [{ owner: await seedUser() }, {}],
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-1', amount: 100 }],
    });
    const ops = [{ sequence: 1, op: { type: 'cancel', issuedAt: 0 } }];
    await callFunction(host, 'submitOps', { auctionId, queueId: 'queue', ops });

    await callFunction(host, 'deleteAuction', { auctionId });

    const remainingDocuments = await Promise.all([
      readDocument(`auctions/${auctionId}`),
      readDocument(`joinCodes/${code}`),
      ...['teams', 'lots', 'bids', 'participants', 'opResults', 'private'].map(name =>
        readCollection(`auctions/${auctionId}/${name}`),
      ),
    ]);
    expect(remainingDocuments.flat().filter(Boolean)).toEqual([]);
  });

  test('deletes more lots than one commit holds', async () => {
    const { auctionId } = await seedAuction({ host, status: 'draft', lots: Array(501).fill({}) });

    await callFunction(host, 'deleteAuction', { auctionId });

    expect(await readCollection(`auctions/${auctionId}/lots`)).toEqual([]);
  });

  test('completes a deletion that was interrupted', async () => {
    const { auctionId } = await seedAuction({ host, status: 'draft' });
    await mergeDocument(`auctions/${auctionId}`, { isDeleting: true });

    await callFunction(host, 'deleteAuction', { auctionId });

    expect(await readDocument(`auctions/${auctionId}`)).toBeUndefined();
  });

  test('refuses a live auction', async () => {
    const { auctionId } = await seedAuction({ host, status: 'live' });

    await expectRefusal(
      callFunction(host, 'deleteAuction', { auctionId }),
      'auction not deletable',
    );
  });

  test("refuses another host's auction", async () => {
    const { auctionId } = await seedAuction({ status: 'draft' });

    await expectRefusal(callFunction(host, 'deleteAuction', { auctionId }), 'not host');
  });
});
