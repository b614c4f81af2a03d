import '../support/adminEnvironment';
import { mapValues, omit } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { auctionAccessSchema } from '../../domain/schemas/access';
import { auctionSchema } from '../../domain/schemas/auction';
import { bidDocumentSchema } from '../../domain/schemas/bid';
import { castViewSchema } from '../../domain/schemas/castView';
import { imageSchema } from '../../domain/schemas/image';
import { listingSchema } from '../../domain/schemas/listing';
import { lotSchema } from '../../domain/schemas/lot';
import { opResultSchema } from '../../domain/schemas/opResult';
import { participantSchema } from '../../domain/schemas/participant';
import { teamSchema } from '../../domain/schemas/team';
import { userSchema } from '../../domain/schemas/user';
import { buildListingDocument } from '../../domain/search/listings';
import { loadFormerNames } from '../../functions/src/account/formerNames';
import { loadDuePurchases } from '../../functions/src/billing/purchases';
import { firestore, parseDocuments } from '../../functions/src/database';
import { findAuctionIdByCode } from '../../functions/src/joining/joinCodes';
import { defineSubmitOps } from '../../functions/src/live/submitOps';
// Frozen: users hold documents like these. A schema changes with a default or a migration.
import documentsByPath from '../support/firestoreVersion1.json';

function decodeTimestamps(document, convertMillis) {
  return mapValues(document, value =>
    value?.timestampMillis ? convertMillis(value.timestampMillis) : value,
  );
}

beforeEach(() =>
  Promise.all(
    Object.entries(documentsByPath).map(([path, document]) =>
      firestore.doc(path).set(decodeTimestamps(document, Timestamp.fromMillis)),
    ),
  ),
);
afterAll(() => firestore.terminate());

test.each([
  { collectionId: 'users', schema: userSchema },
  { collectionId: 'auctions', schema: auctionSchema },
  { collectionId: 'teams', schema: teamSchema },
  { collectionId: 'lots', schema: lotSchema },
  { collectionId: 'bids', schema: bidDocumentSchema, rulesOnlyFields: ['expiresAt'] },
  { collectionId: 'participants', schema: participantSchema },
  { collectionId: 'opResults', schema: opResultSchema },
  { collectionId: 'images', schema: imageSchema },
  { collectionId: 'private', schema: auctionAccessSchema },
  { collectionId: 'castViews', schema: castViewSchema },
])(
  'the documents of $collectionId parse with every field',
  async ({ collectionId, schema, rulesOnlyFields = [] }) => {
    const paths = Object.keys(documentsByPath).filter(
      path => firestore.doc(path).parent.id === collectionId,
    );
    const snapshots = await firestore.getAll(...paths.map(path => firestore.doc(path)));

    expect(parseDocuments(schema, snapshots)).toMatchObject(
      paths.map(path => omit(decodeTimestamps(documentsByPath[path], Number), rulesOnlyFields)),
    );
  },
);

test('a listing has the search tokens that the app queries', () => {
  const listing = documentsByPath['listings/auction-1'];

  expect(buildListingDocument(listingSchema.parse(listing))).toEqual(listing);
});

test('a join code finds its auction', async () => {
  const { code } = documentsByPath['auctions/auction-1/private/access'];

  expect(await findAuctionIdByCode(code, 'bidder')).toBe('auction-1');
});

test('a purchase becomes due for its check', async () => {
  expect(await loadDuePurchases(Date.UTC(2027, 1, 16), 10)).toMatchObject([
    { userId: 'host', store: 'googlePlay', token: 'receipt', tier: 'pro' },
  ]);
});

test("a user's former name is found", async () => {
  expect(await loadFormerNames('bidder')).toMatchObject([{ displayName: 'Neha' }]);
});

test('a running auction finishes with a sale to its pending bid', async () => {
  const ops = [{ sequence: 7, op: { type: 'finish', previousLotId: 'lot-2', issuedAt: 0 } }];

  await defineSubmitOps(0).run({
    auth: { uid: 'host' },
    data: { auctionId: 'auction-1', queueId: 'queue', ops },
  });

  const teamSnapshot = await firestore.doc('auctions/auction-1/teams/team-1').get();
  expect(teamSnapshot.data()).toMatchObject({ spent: 300 + 110, squadCount: 2 });
});
