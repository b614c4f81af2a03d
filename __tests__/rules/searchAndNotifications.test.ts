import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const SERVER_ONLY_PATHS = [
  'abuseReports/auction-1_neha',
  'auctions/auction-1/formerNames/name-1',
  'auctions/auction-1/issuedNotices/notice-1',
];

function listDocuments(userId, collectionPath) {
  return getDocs(collection(getFirestoreAs(userId), collectionPath));
}

function writeHiddenHosts(hiddenHosts, userId = 'neha') {
  return setDoc(doc(getFirestoreAs(userId), 'users/neha'), { hiddenHosts });
}

function buildHiddenHosts(hostCount) {
  return Object.fromEntries(range(hostCount).map(index => [`host-${index}`, 'Tom Becker']));
}

beforeEach(() =>
  seedDocuments({ 'auctions/auction-1/participants/neha': { userId: 'neha', role: 'host' } }),
);

test('a signed-in user lists the listings', () =>
  assertSucceeds(listDocuments('marcus', 'listings')));

test('a signed-out client cannot list the listings', () =>
  assertFails(listDocuments(null, 'listings')));

test('a user lists their own notifications', () =>
  assertSucceeds(listDocuments('neha', 'users/neha/notifications')));

test("a user cannot list another user's notifications", () =>
  assertFails(listDocuments('marcus', 'users/neha/notifications')));

test.each(SERVER_ONLY_PATHS)('a host cannot read %s', path =>
  assertFails(getDoc(doc(getFirestoreAs('neha'), path))),
);

test.each([...SERVER_ONLY_PATHS, 'listings/auction-1', 'users/neha/notifications/notice-1'])(
  'a host cannot write %s',
  path => assertFails(setDoc(doc(getFirestoreAs('neha'), path), { hostId: 'neha' })),
);

test.each([0, 200])('a user hides %i hosts', hostCount =>
  assertSucceeds(writeHiddenHosts(buildHiddenHosts(hostCount))),
);

test('a user cannot hide 201 hosts', () => assertFails(writeHiddenHosts(buildHiddenHosts(201))));

test.each([[['tom']], [{ tom: 1 }], [{ tom: { name: 'Tom' } }]])(
  'hiddenHosts cannot be %j',
  hiddenHosts => assertFails(writeHiddenHosts(hiddenHosts)),
);

test('a user cannot hide hosts for another user', () =>
  assertFails(writeHiddenHosts(buildHiddenHosts(1), 'marcus')));
