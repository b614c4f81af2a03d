import { screen } from '@testing-library/react-native';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { pressButton, renderSignedInApp } from './renderApp';

/** Seeds a completed auction, and opens its report on the device of its host or of a spectator. */
export async function openReport(role, fixture, serviceOverrides = {}) {
  const users = { host: await seedUser({ plan: 'pro' }), spectator: await seedUser() };
  const { auctionId } = await seedAuction({
    status: 'completed',
    host: users.host,
    spectators: [users.spectator],
    ...fixture,
  });
  const services = await renderSignedInApp(users[role], serviceOverrides);
  await pressButton(/Office Premier League/);
  await screen.findByRole('button', { name: 'Export CSV' });
  return { auctionId, host: users.host, services };
}
