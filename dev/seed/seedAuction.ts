import { randomUUID } from 'node:crypto';
import { httpsCallable } from 'firebase/functions';
import type { AuctionState } from '../../domain/auctionState';
import { buildAuctionState, type AuctionFixture } from '../fixtures/auctionFixtures';
import { getAdminClient } from './adminDatabase';

export interface SeedRequest {
  state: AuctionState;
  code: string | null;
}

export interface SeededAuction {
  auctionId: string;
  code: string;
}

/** Stores `state` as the server would, through a function that only the emulator has. */
export async function seedAuctionState(state: AuctionState, code?: string): Promise<SeededAuction> {
  const insertState = httpsCallable<SeedRequest, SeededAuction>(
    getAdminClient().functions,
    'seedAuction',
  );
  return (await insertState({ state, code: code ?? null })).data;
}

/** Stores the auction that `fixture` describes, with a random id and at the current time. */
export function seedAuction({ code, ...fixture }: AuctionFixture & { code?: string } = {}) {
  return seedAuctionState(
    buildAuctionState({ auctionId: randomUUID(), now: Date.now(), ...fixture }),
    code,
  );
}
