import { mapValues } from 'es-toolkit';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { isBeforeStart } from '../../../domain/auctionState';
import { buildCastView, getCastViewChanges, hasCastEnded } from '../../../domain/castView';
import type { StateChange } from '../auctions/writeAuctionChanges';
import type { DocumentWriter } from '../database';
import { castViews, revokeCastUrl } from './castViews';

function mergeChanges(writer: DocumentWriter, token: string, { before, after }: StateChange): void {
  const changes = getCastViewChanges(before, after);
  if (Object.keys(changes).length === 0) return;
  const fields: DocumentData = { ...changes };
  if (changes.teams) fields.teams = mapValues(changes.teams, team => team ?? FieldValue.delete());
  // Unlike an update, a merge cannot fail the auction's commit because the view is missing.
  writer.set(castViews.doc(token), fields, { merge: true });
}

/** Adds the effect of `change` on the view of `token` to the same commit. Reads nothing. */
export function writeCastView(writer: DocumentWriter, token: string, change: StateChange): void {
  const { before, after } = change;
  if (hasCastEnded(after.auction, Date.now())) {
    revokeCastUrl(writer, after.auction.id, token);
  } else if (!isBeforeStart(before.auction)) {
    mergeChanges(writer, token, change);
  } else if (!isBeforeStart(after.auction)) {
    // Start is an op, and ops load every team.
    writer.set(castViews.doc(token), buildCastView(after));
  }
}
