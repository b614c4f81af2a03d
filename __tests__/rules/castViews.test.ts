import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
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

const HOUR_MS = 60 * 60_000;
const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const getViewAs = (userId, token) => doc(getFirestoreAs(userId), 'castViews', token);

beforeEach(() =>
  seedDocuments({
    'castViews/live': { status: 'live', expiresAt: null },
    'castViews/completed': { status: 'completed', expiresAt: Date.now() + HOUR_MS },
    'castViews/expired': { status: 'completed', expiresAt: Date.now() - 1 },
  }),
);

test.each(['live', 'completed'])(
  'a signed-out client reads a %s view by its token',
  async token => {
    const snapshot = await getDoc(getViewAs(null, token));

    expect(snapshot.get('status')).toBe(token);
  },
);

test('an expired view cannot be read', async () => {
  await assertFails(getDoc(getViewAs(null, 'expired')));
});

test('an unknown token reads as a missing document', async () => {
  const snapshot = await getDoc(getViewAs(null, 'unknown'));

  expect(snapshot.exists()).toBe(false);
});

describe.each([null, 'host'])('with userId=%s', userId => {
  test('views cannot be listed, even when the query matches only unexpired ones', async () => {
    const views = collection(getFirestoreAs(userId), 'castViews');

    await assertFails(getDocs(query(views, where('expiresAt', '==', null))));
  });

  test('a view cannot be created', async () => {
    await assertFails(setDoc(getViewAs(userId, 'new'), { status: 'waiting', expiresAt: null }));
  });

  test('a view cannot be updated', async () => {
    await assertFails(updateDoc(getViewAs(userId, 'completed'), { expiresAt: null }));
  });

  test('a view cannot be deleted', async () => {
    await assertFails(deleteDoc(getViewAs(userId, 'live')));
  });
});
