import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const readAs = (userId, path) => getDoc(doc(getFirestoreAs(userId), path));
const listAs = (userId, path) => getDocs(collection(getFirestoreAs(userId), path));

function buildAuctionDocuments(visibility) {
  const path = `auctions/${visibility}`;
  return {
    [path]: { hostId: 'host', visibility },
    [`${path}/private/access`]: { code: '48213957' },
    [`${path}/participants/host`]: { userId: 'host', role: 'host', teamId: null },
    [`${path}/participants/bidder`]: { userId: 'bidder', role: 'bidder', teamId: 'team-1' },
    [`${path}/teams/team-1`]: { spent: 500, ownerUserId: 'bidder' },
    [`${path}/lots/lot-1`]: { status: 'pending' },
    [`${path}/opResults/result-1`]: { needsReview: true },
  };
}

beforeEach(() =>
  seedDocuments({
    ...buildAuctionDocuments('private'),
    ...buildAuctionDocuments('listed'),
    'joinCodes/48213957': { auctionId: 'private' },
    'rateLimits/host': { codeLookup: { requestCount: 20 } },
  }),
);

describe('the auction document', () => {
  test('a participant reads a private auction', () =>
    assertSucceeds(readAs('bidder', 'auctions/private')));

  test('a non-participant cannot read a private auction', () =>
    assertFails(readAs('outsider', 'auctions/private')));

  test('a signed-in non-participant reads a listed auction', () =>
    assertSucceeds(readAs('outsider', 'auctions/listed')));

  test('a signed-out client cannot read a listed auction', () =>
    assertFails(readAs(null, 'auctions/listed')));

  test('no client lists the auctions', () => assertFails(listAs('host', 'auctions')));

  test('no client creates an auction', () =>
    assertFails(setDoc(doc(getFirestoreAs('host'), 'auctions/new'), { hostId: 'host' })));

  test('the host cannot delete the document', () =>
    assertFails(deleteDoc(doc(getFirestoreAs('host'), 'auctions/private'))));
});

describe.each(['teams', 'lots', 'bids', 'participants', 'opResults'])('%s', collectionId => {
  test('a participant lists them', () =>
    assertSucceeds(listAs('bidder', `auctions/private/${collectionId}`)));

  test('a non-participant cannot list them, even in a listed auction', () =>
    assertFails(listAs('outsider', `auctions/listed/${collectionId}`)));
});

describe.each(['host', 'bidder'])('writes by the %s', userId => {
  test.each([
    ['auctions/private', { status: 'completed' }],
    ['auctions/private/teams/team-1', { spent: 0 }],
    ['auctions/private/teams/team-1', { ownerUserId: 'host' }],
    ['auctions/private/lots/lot-1', { status: 'sold' }],
    ['auctions/private/participants/bidder', { role: 'host' }],
    ['auctions/private/participants/bidder', { teamId: 'team-2' }],
    ['auctions/private/opResults/result-1', { needsReview: false }],
    ['auctions/private/private/access', { castToken: 'chosen' }],
    ['rateLimits/host', { codeLookup: { requestCount: 0 } }],
    ['joinCodes/48213957', { auctionId: 'listed' }],
  ])('cannot update %s with %j', (path, fields) =>
    assertFails(updateDoc(doc(getFirestoreAs(userId), path), fields)),
  );

  test('cannot create a placeholder team', () =>
    assertFails(
      setDoc(doc(getFirestoreAs(userId), 'auctions/private/teams/new'), {
        ownerUserId: userId,
        isPlaceholder: true,
      }),
    ));
});

test('a user cannot make themselves a participant', () =>
  assertFails(
    setDoc(doc(getFirestoreAs('outsider'), 'auctions/listed/participants/outsider'), {
      userId: 'outsider',
      role: 'spectator',
    }),
  ));

describe('participants as a collection group', () => {
  const listMemberships = (readerId, userId) =>
    getDocs(
      query(
        collectionGroup(getFirestoreAs(readerId), 'participants'),
        where('userId', '==', userId),
      ),
    );

  test('a user lists their own', () => assertSucceeds(listMemberships('bidder', 'bidder')));

  test("a user cannot list another user's", () =>
    assertFails(listMemberships('outsider', 'bidder')));
});

describe('the join code', () => {
  test('the host reads it', () => assertSucceeds(readAs('host', 'auctions/listed/private/access')));

  test.each(['bidder', 'outsider', null])('userId=%s cannot read it', userId =>
    assertFails(readAs(userId, 'auctions/listed/private/access')),
  );

  test('a bidder cannot reach it by listing its collection', () =>
    assertFails(listAs('bidder', 'auctions/listed/private')));
});

test.each(['joinCodes/48213957', 'rateLimits/host'])('no client reads %s', path =>
  assertFails(readAs('host', path)),
);

describe('the connectivity probe', () => {
  test('a signed-in user reads it', () => assertSucceeds(readAs('outsider', 'connectivity/probe')));

  test('a signed-out client cannot read it', () => assertFails(readAs(null, 'connectivity/probe')));
});
