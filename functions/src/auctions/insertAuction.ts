import { createAuctionState, type AuctionState } from '../../../domain/auctionState';
import type { AuctionAccess } from '../../../domain/schemas/access';
import {
  getAccessReference,
  getAuctionReference,
  getJoinCodeReference,
  type DocumentWriter,
} from '../database';
import { writeListing } from '../search/writeListing';
import { writeCollectionChanges } from './writeAuctionChanges';

/** Writes a new auction with all its documents. The commit fails if `code` is already in use. */
export function insertAuction(writer: DocumentWriter, state: AuctionState, code: string): void {
  const { auction } = state;
  const access: AuctionAccess = { code, castToken: null };
  writer.create(getJoinCodeReference(code), { auctionId: auction.id });
  writer.create(getAuctionReference(auction.id), auction);
  writer.create(getAccessReference(auction.id), access);
  writeCollectionChanges(writer, { before: createAuctionState(auction), after: state });
  writeListing(writer, null, auction);
}
