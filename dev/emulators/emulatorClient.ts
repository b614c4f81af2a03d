import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createFirestore } from '../../src/services/createFirestore';
import type { FirebaseClient } from '../../src/services/firebaseClient';
import { getEmulatorAddress, PROJECT_ID, type EmulatorAddress } from './emulatorAddress';

interface EmulatorClientOptions {
  address?: EmulatorAddress;
  persistence?: Persistence;
  /** Auth stores its session under this name. */
  appName?: string;
  /** Uses the emulator's administrator token, to which the security rules do not apply. */
  isAdmin?: boolean;
}

let clientCount = 0;

export function createEmulatorClient({
  address = getEmulatorAddress(),
  persistence = inMemoryPersistence,
  appName = `client-${++clientCount}`,
  isAdmin = false,
}: EmulatorClientOptions = {}): FirebaseClient {
  // The SDK logs every dropped connection, which the app already shows and tests cause on purpose.
  setLogLevel('silent');
  const { host, ports } = address;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = createFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(
    firestore,
    host,
    ports.firestore,
    isAdmin ? { mockUserToken: 'owner' } : {},
  );
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}

export function closeEmulatorClient({ auth }: FirebaseClient): Promise<void> {
  return deleteApp(auth.app);
}
