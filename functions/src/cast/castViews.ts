import { isCastViewExpired } from '../../../domain/castView';
import { castTokenSchema, castViewSchema, type CastView } from '../../../domain/schemas/castView';
import { firestore, getAccessReference, parseDocuments, type DocumentWriter } from '../database';

export const castViews = firestore.collection('castViews');

/** Null for a malformed, unknown, replaced or expired `token`. */
export async function loadCastView(token: string, now: number): Promise<CastView | null> {
  if (!castTokenSchema.safeParse(token).success) return null;
  const [view] = parseDocuments(castViewSchema, [await castViews.doc(token).get()]);
  return view && !isCastViewExpired(view, now) ? view : null;
}

/** The view is public and does not name its auction; only the host's access document links them. */
export async function findAuctionIdByToken(token: string): Promise<string | null> {
  const query = firestore.collectionGroup('private').where('castToken', '==', token).limit(1);
  const [accessSnapshot] = (await query.get()).docs;
  return accessSnapshot?.ref.parent.parent?.id ?? null;
}

export function revokeCastUrl(writer: DocumentWriter, auctionId: string, token: string): void {
  writer.delete(castViews.doc(token));
  writer.update(getAccessReference(auctionId), { castToken: null });
}
