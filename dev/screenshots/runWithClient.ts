import { HeadlessClient } from '../headless/HeadlessClient';
import type { SeededUser } from '../seed/seedUser';

/** Runs `task` with a second device on which `user` has the auction open. */
export async function runWithClient(
  user: SeededUser,
  auctionId: string,
  task: (client: HeadlessClient) => Promise<void>,
): Promise<void> {
  const client = await HeadlessClient.connectAccount(user, auctionId);
  try {
    await task(client);
  } finally {
    await client.closeClient();
  }
}
