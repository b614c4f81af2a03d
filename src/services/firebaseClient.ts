import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { createFirestore } from './createFirestore';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence(createAsyncStorage('auth'));
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
