import { TEST_ACCOUNTS } from '../fixtures/testAccounts';
import { buildSampleAuctions } from './sampleAuctions';
import { seedAuction } from './seedAuction';
import { seedUser } from './seedUser';

/** Seeds the test logins and their auctions. The new user is left for the app to create. */
export async function seedSampleData(): Promise<void> {
  const users = {
    premiumHost: await seedUser(TEST_ACCOUNTS.premiumHost),
    proHost: await seedUser(TEST_ACCOUNTS.proHost),
    basicHost: await seedUser(TEST_ACCOUNTS.basicHost),
    firstBidder: await seedUser(TEST_ACCOUNTS.firstBidder),
    secondBidder: await seedUser(TEST_ACCOUNTS.secondBidder),
  };
  for (const fixture of buildSampleAuctions(users)) await seedAuction(fixture);
}
