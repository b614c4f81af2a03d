import '../support/adminEnvironment';
import { DEFAULT_SETTINGS } from '../../dev/fixtures/auctionFixtures';
import { createAuction } from '../../functions/src/auctions/createAuction';
import { firestore, getUserReference } from '../../functions/src/database';
import { generateJoinCode } from '../../functions/src/joining/joinCodes';
import { replaceJoinCode } from '../../functions/src/joining/replaceJoinCode';

jest.mock('../../functions/src/joining/joinCodes');

/** Runs `callable` as the host, with a generator that returns `codes` in order. */
function callWithCodes(callable, auctionId, codes) {
  codes.forEach(code => jest.mocked(generateJoinCode).mockReturnValueOnce(code));
  return callable.run({ auth: { uid: 'host' }, data: { auctionId, settings: DEFAULT_SETTINGS } });
}

async function readAuctionIdsByCode() {
  const { docs } = await firestore.collection('joinCodes').get();
  return Object.fromEntries(docs.map(snapshot => [snapshot.id, snapshot.get('auctionId')]));
}

beforeEach(async () => {
  for (const collection of await firestore.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await getUserReference('host').set({ plan: 'basic' });
  await callWithCodes(createAuction, 'first', ['11111111']);
});
afterAll(() => firestore.terminate());

test('createAuction generates another code when the first is in use', async () => {
  await callWithCodes(createAuction, 'second', ['11111111', '22222222']);

  expect(await readAuctionIdsByCode()).toEqual({ 11111111: 'first', 22222222: 'second' });
});

test('replaceJoinCode generates another code when the first is in use', async () => {
  await callWithCodes(createAuction, 'second', ['22222222']);

  await callWithCodes(replaceJoinCode, 'second', ['11111111', '33333333']);

  expect(await readAuctionIdsByCode()).toEqual({ 11111111: 'first', 33333333: 'second' });
});
