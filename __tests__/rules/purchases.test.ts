import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();
const PURCHASE = { userId: 'neha', tier: 'basic', token: 'receipt' };

beforeEach(() =>
  seedDocuments({
    'purchases/own': PURCHASE,
    'users/neha': { plan: 'basic', planStore: 'appStore' },
  }),
);

test('a buyer reads the plan that their purchase granted', async () => {
  await assertSucceeds(getDoc(doc(getFirestoreAs('neha'), 'users/neha')));
});

test.each([
  ['read their purchase', firestore => getDoc(doc(firestore, 'purchases/own'))],
  [
    'list their purchases',
    firestore => getDocs(query(collection(firestore, 'purchases'), where('userId', '==', 'neha'))),
  ],
  ['create a purchase', firestore => setDoc(doc(firestore, 'purchases/new'), PURCHASE)],
  [
    'change their purchase',
    firestore => updateDoc(doc(firestore, 'purchases/own'), { tier: 'pro' }),
  ],
  ['delete their purchase', firestore => deleteDoc(doc(firestore, 'purchases/own'))],
  ['change planStore', firestore => updateDoc(doc(firestore, 'users/neha'), { planStore: null })],
])('a buyer cannot %s', async (_description, sendRequest) => {
  await assertFails(sendRequest(getFirestoreAs('neha')));
});
