import { HeadlessClient } from '../../dev/headless/HeadlessClient';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { registerCleanup } from './cleanup';

/** A signed-in device without screens, which has `auctionId` open if one is given. */
export async function connectClient(user, auctionId?, services = createHeadlessServices(user)) {
  const client = new HeadlessClient(services);
  registerCleanup(() => client.closeClient());
  await client.signIn();
  if (auctionId) await client.openAuction(auctionId);
  return client;
}
