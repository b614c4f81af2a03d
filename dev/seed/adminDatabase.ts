import { collection, doc, getDoc, getDocs, setDoc, type DocumentData } from 'firebase/firestore';
import type { FirebaseClient } from '../../src/services/firebaseClient';
import { closeEmulatorClient, createEmulatorClient } from '../emulators/emulatorClient';

let adminClient: FirebaseClient | undefined;

/** A client of the emulators to which the security rules do not apply. */
export function getAdminClient(): FirebaseClient {
  adminClient ??= createEmulatorClient({ isAdmin: true });
  return adminClient;
}

export async function closeAdminClient(): Promise<void> {
  if (adminClient) await closeEmulatorClient(adminClient);
  adminClient = undefined;
}

export async function readDocument(documentPath: string) {
  return (await getDoc(doc(getAdminClient().firestore, documentPath))).data();
}

export async function readCollection(collectionPath: string): Promise<DocumentData[]> {
  const snapshot = await getDocs(collection(getAdminClient().firestore, collectionPath));
  return snapshot.docs.map(document => ({ ...document.data(), id: document.id }));
}

export function mergeDocument(documentPath: string, fields: DocumentData): Promise<void> {
  return setDoc(doc(getAdminClient().firestore, documentPath), fields, { merge: true });
}
