import { httpsCallable } from 'firebase/functions';
import { mergeDocument, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { callFunction, connectFirebase, expectRefusal } from '../support/callables';
import { buildAssignOp } from '../support/domainBuilders';

function submitOp(host, auctionId, op) {
  const ops = [{ sequence: 1, op: { ...op, issuedAt: Date.now() } }];
  return callFunction(host, 'submitOps', { auctionId, queueId: op.type, ops });
}

async function readNamedDocuments(auctionId) {
  const names = ['teams', 'participants', 'opResults', 'formerNames'];
  return Promise.all(names.map(name => readCollection(`auctions/${auctionId}/${name}`)));
}

describe('changeDisplayName', () => {
  test.each([
    ['live', 'Neha K'],
    ['completed', 'Neha Kapoor'],
  ])('in a %s auction, the owner is then %j', async (status, expectedName) => {
    const owner = await seedUser({ displayName: 'Neha Kapoor' });
    const { auctionId } = await seedAuction({ status, teams: [{ owner }, {}] });

    await callFunction(owner, 'changeDisplayName', { displayName: ' Neha K ' });

    expect((await readDocument(`auctions/${auctionId}/teams/team-1`)).ownerName).toBe(expectedName);
  });

  test('refuses a blank name', async () => {
    const call = callFunction(await seedUser(), 'changeDisplayName', { displayName: ' ' });

    await expectRefusal(call, 'invalid input');
  });
});

describe('deleteAccount', () => {
  test('refuses a signed-out caller', () =>
    expectRefusal(callFunction(null, 'deleteAccount', null), 'unauthenticated'));

  test("deletes the user's own documents", async () => {
    const user = await seedUser();
    const paths = [
      `users/${user.id}`,
      `users/${user.id}/notifications/notice-1`,
      `rateLimits/${user.id}`,
      `abuseReports/${user.id}`,
    ];
    await Promise.all(paths.map(path => mergeDocument(path, { reporterId: user.id })));

    await callFunction(user, 'deleteAccount', null);

    expect((await Promise.all(paths.map(readDocument))).filter(Boolean)).toEqual([]);
  });

  test('deletes the Auth user, so that the same identity gets a new account', async () => {
    const user = await seedUser();

    await callFunction(user, 'deleteAccount', null);

    expect((await connectFirebase(user)).auth.currentUser.uid).not.toBe(user.id);
  });

  test('deletes a live hosted auction with its lots, code and listing', async () => {
    const host = await seedUser({ plan: 'pro' });
    const { auctionId, code } = await seedAuction({ host, settings: { visibility: 'listed' } });

    await callFunction(host, 'deleteAccount', null);

    const paths = [
      `auctions/${auctionId}`,
      `auctions/${auctionId}/lots/lot-1`,
      `joinCodes/${code}`,
      `listings/${auctionId}`,
    ];
    expect((await Promise.all(paths.map(readDocument))).filter(Boolean)).toEqual([]);
  });

  test('frees a team that the user still owns after leaving', async () => {
    const owner = await seedUser();
    const { auctionId } = await seedAuction({ status: 'completed', teams: [{ owner }, {}] });
    await callFunction(owner, 'leaveAuction', { auctionId });

    await callFunction(owner, 'deleteAccount', null);

    expect(await readDocument(`auctions/${auctionId}/teams/team-1`)).toMatchObject({
      ownerUserId: null,
      ownerName: null,
    });
  });

  test('erases every name of a bidder who bought, was renamed and was removed', async () => {
    const [host, bidder] = [
      await seedUser({ plan: 'pro' }),
      await seedUser({ displayName: 'Xena' }),
    ];
    const { auctionId, code } = await seedAuction({ host, settings: { format: 'team' } });
    await callFunction(bidder, 'joinAuction', { code, choice: { kind: 'placeholderTeam' } });
    const { teamId } = await readDocument(`auctions/${auctionId}/participants/${bidder.id}`);
    await submitOp(host, auctionId, buildAssignOp({ teamId, price: 100 }));
    await callFunction(bidder, 'changeDisplayName', { displayName: 'Xena Q' });
    await submitOp(host, auctionId, { type: 'removeParticipant', userId: bidder.id });

    await callFunction(bidder, 'deleteAccount', null);

    expect(JSON.stringify(await readNamedDocuments(auctionId))).not.toContain('Xena');
  });

  test('completes the deletion of an auction that an earlier attempt began', async () => {
    const host = await seedUser();
    const { auctionId } = await seedAuction({ host });
    await mergeDocument(`auctions/${auctionId}`, { isDeleting: true });

    await callFunction(host, 'deleteAccount', null);

    expect(await readDocument(`auctions/${auctionId}`)).toBeUndefined();
  });

  test('succeeds when repeated after a lost response', async () => {
    const { functions } = await connectFirebase(await seedUser());
    const deleteAccount = httpsCallable(functions, 'deleteAccount');
    await deleteAccount(null);

    await expect(deleteAccount(null)).resolves.toEqual({ data: null });
  });
});
