import { collection, doc } from 'firebase/firestore';
import type { StoreServices } from '../services/services';

/** A random Firestore id. Generating one needs no connection. */
export function generateId({ firebase }: Pick<StoreServices, 'firebase'>): string {
  return doc(collection(firebase.firestore, 'auctions')).id;
}
