import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, deleteField, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

function getUserReference(clientUserId, userId = clientUserId) {
  return doc(getFirestoreAs(clientUserId), 'users', userId);
}

beforeEach(() =>
  seedDocuments({ 'users/neha': { displayName: 'Neha', plan: 'basic', planExpiresAt: 1000 } }),
);

test('a user reads their own document', () => assertSucceeds(getDoc(getUserReference('neha'))));

test("a user cannot read another user's document", () =>
  assertFails(getDoc(getUserReference('marcus', 'neha'))));

test('a user creates their own document', () =>
  assertSucceeds(setDoc(getUserReference('marcus'), { displayName: 'Marcus', provider: 'apple' })));

test('a user cannot create their document with a plan', () =>
  assertFails(setDoc(getUserReference('marcus'), { displayName: 'Marcus', plan: 'premium' })));

test.each([
  { displayName: 'Neha K' },
  { notifyStart: false, notifyKeyBids: false, notifyFinal: false },
  { recentSearches: ['padel', 'c++', '2027'] },
  { recentSearches: [] },
  { pushToken: 'token' },
])('a user updates %j', fields => assertSucceeds(updateDoc(getUserReference('neha'), fields)));

test.each([
  { plan: 'premium' },
  { planExpiresAt: 9e12 },
  { displayName: '' },
  { displayName: 'x'.repeat(81) },
  { notifyStart: 'yes' },
  { recentSearches: [1] },
  { recentSearches: Array(11).fill('padel') },
  { role: 'host' },
])('a user cannot update %j', fields => assertFails(updateDoc(getUserReference('neha'), fields)));

test('a user cannot remove the expiry of their plan', () =>
  assertFails(updateDoc(getUserReference('neha'), { planExpiresAt: deleteField() })));

test("a user cannot update another user's document", () =>
  assertFails(updateDoc(getUserReference('marcus', 'neha'), { displayName: 'Marcus' })));

test('a user cannot delete their document', () => assertFails(deleteDoc(getUserReference('neha'))));
