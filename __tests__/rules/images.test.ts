import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();
const IMAGES_PATH = 'auctions/auction-1/images';

function getImageAs(userId, imageId = 'image-1') {
  return doc(getFirestoreAs(userId), IMAGES_PATH, imageId);
}

beforeEach(() =>
  seedDocuments({
    'auctions/auction-1': { hostId: 'host', visibility: 'listed' },
    'auctions/auction-1/participants/host': { userId: 'host', role: 'host' },
    'auctions/auction-1/participants/spectator': { userId: 'spectator', role: 'spectator' },
    [`${IMAGES_PATH}/image-1`]: { data: 'AAAA' },
  }),
);

test.each(['host', 'spectator'])('the %s can read an image', async userId => {
  await assertSucceeds(getDoc(getImageAs(userId)));
});

test.each([
  ['a user who has not joined', 'outsider'],
  ['a signed-out client', null],
])('%s cannot read an image of a listed auction', async (_description, userId) => {
  await assertFails(getDoc(getImageAs(userId)));
});

test('a participant cannot list the images', async () => {
  await assertFails(getDocs(collection(getFirestoreAs('spectator'), IMAGES_PATH)));
});

describe.each(['host', 'spectator'])('the %s', userId => {
  test('cannot create an image', () =>
    assertFails(setDoc(getImageAs(userId, 'image-2'), { data: 'BBBB' })));

  test('cannot update an image', () =>
    assertFails(updateDoc(getImageAs(userId), { data: 'BBBB' })));

  test('cannot delete an image', () => assertFails(deleteDoc(getImageAs(userId))));
});
