import {
  onSnapshot,
  type DocumentChange,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { DocumentsById } from '../../../domain/auctionState';
import type { Observer } from './subscribeWithRetry';

export interface ListenerUpdate<Data> {
  data: Data;
  /** Cached data may be incomplete or out of date. */
  isFromCache: boolean;
}

/** Without this option, the SDK does not report that the connection dropped. */
const WITH_METADATA = { includeMetadataChanges: true };

export function parseDocument<Data>(schema: z.ZodType<Data>, snapshot: DocumentSnapshot): Data {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Reports a document that fails to parse as an error of its listener. */
function publishUpdate<Data>(
  observer: Observer<ListenerUpdate<Data>>,
  isFromCache: boolean,
  parseData: () => Data,
): void {
  try {
    observer.onValue({ data: parseData(), isFromCache });
  } catch (error) {
    observer.onError(error);
  }
}

/** `data` is null if the document does not exist. */
export function subscribeToDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
  observer: Observer<ListenerUpdate<Data | null>>,
): Unsubscribe {
  return onSnapshot(reference, WITH_METADATA, {
    next: snapshot =>
      publishUpdate(observer, snapshot.metadata.fromCache, () =>
        snapshot.exists() ? parseDocument(schema, snapshot) : null,
      ),
    error: observer.onError,
  });
}

function isLocalWrite({ type, doc }: DocumentChange): boolean {
  return type !== 'removed' && doc.metadata.hasPendingWrites;
}

/**
 * Parses only the changed documents, so the others keep their identity. A document that this
 * device is writing appears once the server has stored it.
 */
export function subscribeToQuery<Document>(
  query: Query,
  schema: z.ZodType<Document>,
  observer: Observer<ListenerUpdate<DocumentsById<Document>>>,
  getKey = (snapshot: DocumentSnapshot) => snapshot.id,
): Unsubscribe {
  let documents: DocumentsById<Document> = {};
  let wasFromCache: boolean | undefined;
  const unappliedChanges: DocumentChange[] = [];

  function applyChanges() {
    if (unappliedChanges.length > 0) documents = { ...documents };
    for (const { type, doc } of unappliedChanges.splice(0)) {
      if (type === 'removed') {
        delete documents[getKey(doc)];
      } else if (!doc.metadata.hasPendingWrites) {
        documents[getKey(doc)] = parseDocument(schema, doc);
      }
    }
    return documents;
  }

  return onSnapshot(query, WITH_METADATA, {
    next(snapshot) {
      const { fromCache } = snapshot.metadata;
      const changes = snapshot.docChanges(WITH_METADATA);
      unappliedChanges.push(...changes);
      // Published, the echo of a local write would pass for an answer from a stalled server.
      if (fromCache === wasFromCache && changes.some(isLocalWrite)) return;
      wasFromCache = fromCache;
      publishUpdate(observer, fromCache, applyChanges);
    },
    error: observer.onError,
  });
}

/** Adapts `observer` to a listener, passing on only what the server has confirmed. */
export function skipCachedUpdates<Data>(observer: Observer<Data>): Observer<ListenerUpdate<Data>> {
  return {
    onValue({ data, isFromCache }) {
      if (!isFromCache) observer.onValue(data);
    },
    onError: observer.onError,
  };
}
