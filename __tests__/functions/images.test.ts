import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { doc, writeBatch } from 'firebase/firestore';
import { getAdminClient, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { MAX_IMAGE_BYTES, MAX_IMAGE_COUNT } from '../../domain/schemas/image';
import { callFunction, expectRefusal } from '../support/callables';
import { buildJpegData, GIF_DATA, PNG_DATA } from '../support/imageFixtures';

const LOT = { kind: 'lot', id: 'lot-1' };
const TEAM = { kind: 'team', id: 'team-1' };

let host;
let auctionId;

beforeEach(async () => {
  host = await seedUser({ plan: 'basic' });
  ({ auctionId } = await seedAuction({ host, status: 'draft' }));
});

async function uploadImage({ owner = LOT, data = PNG_DATA, user = host } = {}) {
  return (await callFunction(user, 'uploadImage', { auctionId, owner, data })).imageId;
}

function submitOp(request) {
  const ops = [{ sequence: 1, op: { ...request, issuedAt: Date.now() } }];
  return callFunction(host, 'submitOps', { auctionId, queueId: randomUUID(), ops });
}

async function attachImage(owner) {
  const changes = { imageId: await uploadImage({ owner }) };
  await submitOp(
    owner.kind === 'lot'
      ? { type: 'updateLot', lotId: owner.id, changes }
      : { type: 'updateTeam', teamId: owner.id, changes },
  );
  return changes.imageId;
}

async function readImageIds() {
  return (await readCollection(`auctions/${auctionId}/images`)).map(image => image.id);
}

describe('uploading', () => {
  test('stores an image of the largest size with the type that its bytes show', async () => {
    const imageId = await uploadImage({ data: buildJpegData(MAX_IMAGE_BYTES) });

    const { contentType } = await readDocument(`auctions/${auctionId}/images/${imageId}`);
    expect(contentType).toBe('image/jpeg');
  });

  test.each([
    ['image too large', { data: buildJpegData(MAX_IMAGE_BYTES + 1) }],
    ['image type unsupported', { data: GIF_DATA }],
    ['lot not found', { owner: { kind: 'lot', id: 'lot-99' } }],
  ])('refuses with the reason "%s"', async (reason, request) => {
    await expectRefusal(uploadImage(request), reason);
  });

  test('refuses the owner of the team, who is not the host', async () => {
    const user = await seedUser();
    ({ auctionId } = await seedAuction({ host, teams: [{ owner: user }, {}] }));

    await expectRefusal(uploadImage({ owner: TEAM, user }), 'not host');
  });

  test('refuses an image past the count limit', async () => {
    const { firestore } = getAdminClient();
    const batch = writeBatch(firestore);
    range(MAX_IMAGE_COUNT).forEach(index =>
      batch.set(doc(firestore, `auctions/${auctionId}/images/${index}`), {}),
    );
    await batch.commit();

    await expectRefusal(uploadImage(), 'image count limit');
  });
});

describe('unused images', () => {
  test('replacing an image deletes the previous one', async () => {
    await attachImage(LOT);

    const imageId = await attachImage(LOT);

    expect(await readImageIds()).toEqual([imageId]);
  });

  test('an upload deletes an earlier one that was never attached', async () => {
    const attachedId = await attachImage(LOT);
    await uploadImage();

    const latestId = await uploadImage();

    expect(new Set(await readImageIds())).toEqual(new Set([attachedId, latestId]));
  });

  test.each([
    ['the photo', LOT, { type: 'updateLot', lotId: LOT.id, changes: { imageId: null } }],
    ['a lot', LOT, { type: 'removeLots', lotIds: [LOT.id] }],
    ['a team', TEAM, { type: 'removeTeam', teamId: TEAM.id }],
  ])('removing %s deletes its image', async (_description, owner, op) => {
    await attachImage(owner);

    await submitOp(op);

    expect(await readImageIds()).toEqual([]);
  });

  test('renaming a lot keeps its image', async () => {
    const imageId = await attachImage(LOT);

    await submitOp({ type: 'updateLot', lotId: LOT.id, changes: { label: 'Sam' } });

    expect(await readImageIds()).toEqual([imageId]);
  });

  test('deleting the auction deletes its images', async () => {
    await attachImage(LOT);

    await callFunction(host, 'deleteAuction', { auctionId });

    expect(await readImageIds()).toEqual([]);
  });

  test('uploads that race the deletion of the auction leave no image', async () => {
    const uploads = Promise.allSettled([uploadImage(), uploadImage({ owner: TEAM })]);

    await callFunction(host, 'deleteAuction', { auctionId });
    await uploads;

    expect(await readImageIds()).toEqual([]);
  });
});

test.each([LOT, TEAM])('a duplicate has its own copy of the image of a $kind', async owner => {
  await attachImage(owner);
  const copyId = randomUUID();

  await callFunction(host, 'duplicateAuction', {
    auctionId: copyId,
    sourceAuctionId: auctionId,
    name: 'Next season',
  });

  const { imageId } = await readDocument(`auctions/${copyId}/${owner.kind}s/${owner.id}`);
  expect(await readDocument(`auctions/${copyId}/images/${imageId}`)).toMatchObject({
    data: PNG_DATA,
  });
});
