import { initializeApp } from 'firebase/app';
import {
  doc,
  initializeFirestore,
  onSnapshot,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import {
  castTokenSchema,
  castViewSchema,
  firestoreAddressSchema,
  type CastView,
  type FirestoreAddress,
} from '../../domain/schemas/castView';
import { monitorConnection } from './monitorConnection';
import { castToken, fetchResource, RETRY_DELAY_MS, runUntilSuccess } from './requests';
import { keepClockSynchronized, synchronizeClock } from './serverClock';

interface CastViewObserver {
  /** Receives each view that is current on the server. */
  onView(view: CastView): void;
  onDisconnected(): void;
  /** The token is unknown, replaced or expired. Nothing follows this. */
  onUnavailable(): void;
}

function connectFirestore({ projectId, origin }: FirestoreAddress): Firestore {
  // The SDK logs every dropped connection, which the page already shows.
  setLogLevel('silent');
  const { host, protocol } = new URL(origin);
  return initializeFirestore(initializeApp({ projectId }), { host, ssl: protocol === 'https:' });
}

function subscribeToView(firestore: Firestore, observer: CastViewObserver): void {
  const unsubscribe = onSnapshot(
    doc(firestore, 'castViews', castToken),
    { includeMetadataChanges: true },
    snapshot => {
      if (snapshot.metadata.fromCache) return observer.onDisconnected();
      if (snapshot.exists()) return observer.onView(castViewSchema.parse(snapshot.data()));
      unsubscribe();
      observer.onUnavailable();
    },
    error => {
      if (error.code === 'permission-denied') return observer.onUnavailable();
      observer.onDisconnected();
      setTimeout(() => subscribeToView(firestore, observer), RETRY_DELAY_MS);
    },
  );
}

/** Follows the view of this page's token for as long as it exists. */
export async function followCastView(observer: CastViewObserver): Promise<void> {
  if (!castTokenSchema.safeParse(castToken).success) return observer.onUnavailable();
  const controller = new AbortController();
  const { signal } = controller;
  signal.addEventListener('abort', observer.onUnavailable);

  await runUntilSuccess(async () => {
    const [address] = await Promise.all([
      fetchResource('firestore', firestoreAddressSchema),
      synchronizeClock(),
    ]);
    const firestore = connectFirestore(address);
    subscribeToView(firestore, { ...observer, onUnavailable: () => controller.abort() });
    monitorConnection(firestore, signal);
    keepClockSynchronized(signal);
  }, signal);
}
