import { onAuthStateChanged } from 'firebase/auth';
import { collection, onSnapshot, type Unsubscribe } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

/** The receiving side of PushService. With no push vendor, the server writes to Firestore. */
export interface MessageInbox {
  /** The address of the user's messages: the path of their inbox. Null while signed out. */
  getToken(): string | null;
  /** Calls `listener` with the id of each stored and each new message, while the app is running. */
  onMessage(listener: (messageId: string) => void, onError: (error: unknown) => void): () => void;
}

export function createMessageInbox({ auth, firestore }: FirebaseClient): MessageInbox {
  const getToken = () => auth.currentUser && `users/${auth.currentUser.uid}/notifications`;
  return {
    getToken,
    onMessage(listener, onError) {
      let unsubscribeFromInbox: Unsubscribe | undefined;
      // A session is restored from storage before Auth knows its user.
      const unsubscribeFromAuth = onAuthStateChanged(auth, () => {
        unsubscribeFromInbox?.();
        const inboxPath = getToken();
        if (!inboxPath) return;
        unsubscribeFromInbox = onSnapshot(collection(firestore, inboxPath), {
          next(snapshot) {
            const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
            additions.forEach(({ doc }) => listener(doc.id));
          },
          error: onError,
        });
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromInbox?.();
      };
    },
  };
}
