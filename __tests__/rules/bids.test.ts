import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const BID_PATH = 'auctions/auction-1/bids/AAAAAAAAAAbbbbb12345';
const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

function createBidAs(userId, fields = {}, path = BID_PATH) {
  return setDoc(doc(getFirestoreAs(userId), path), {
    auctionId: 'auction-1',
    lotId: 'lot-1',
    round: 1,
    teamId: 'team-1',
    userId,
    kind: 'bid',
    amount: 110,
    state: 'pending',
    clientTime: Date.now(),
    serverTime: serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + 60_000),
    ...fields,
  });
}

beforeEach(() =>
  seedDocuments({
    'auctions/auction-1/participants/host': { role: 'host', teamId: 'team-2' },
    'auctions/auction-1/participants/bidder': { role: 'bidder', teamId: 'team-1' },
    'auctions/auction-1/participants/spectator': { role: 'spectator', teamId: null },
  }),
);

test('a bidder creates a pending bid for their own team', () =>
  assertSucceeds(createBidAs('bidder')));

test('a bidder creates a skip', () =>
  assertSucceeds(createBidAs('bidder', { kind: 'skip', amount: 0 })));

test('a bidder bids the largest amount', () =>
  assertSucceeds(createBidAs('bidder', { amount: 1e12 })));

test('a host who owns a team bids for it', () =>
  assertSucceeds(createBidAs('host', { teamId: 'team-2' })));

test.each(['host', 'spectator', 'outsider', null])(
  "userId=%s cannot bid for the bidder's team",
  userId => assertFails(createBidAs(userId)),
);

test('a spectator cannot bid without a team', () =>
  assertFails(createBidAs('spectator', { teamId: null })));

test.each([
  ["another user's id", { userId: 'host' }],
  ['the state "accepted"', { state: 'accepted' }],
  ['a server time of its own choice', { serverTime: Timestamp.fromMillis(0) }],
  ['an expiry in the past', { expiresAt: Timestamp.fromMillis(Date.now() - 1) }],
  ["the mark of a host's entry", { isEnteredByHost: true }],
  ['a fractional amount', { amount: 110.5 }],
  ['a negative amount', { amount: -1 }],
  ['an amount over the limit', { amount: 1e12 + 1 }],
  ['an unknown kind', { kind: 'buy' }],
  ["another auction's id", { auctionId: 'auction-2' }],
])('a bid with %s is denied', (_description, fields) => assertFails(createBidAs('bidder', fields)));

test.each(['constructor', 'propertyIsEnumerable', 'twenty characters id'])(
  'a bid with the id %j, which the server cannot parse, is denied',
  bidId => assertFails(createBidAs('bidder', {}, `auctions/auction-1/bids/${bidId}`)),
);

test("a bidder cannot change their bid's state", async () => {
  await createBidAs('bidder');

  await assertFails(updateDoc(doc(getFirestoreAs('bidder'), BID_PATH), { state: 'accepted' }));
});

test('a bidder cannot delete their bid', async () => {
  await createBidAs('bidder');

  await assertFails(deleteDoc(doc(getFirestoreAs('bidder'), BID_PATH)));
});
