import { screen, waitFor } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { readCollection } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { fillField, pressButton, renderSignedInApp } from './renderApp';

/** Opens Setup as the host of a draft auction. */
export async function openSetup({ plan = 'pro', ...fixture } = {}) {
  const host = await seedUser({ plan });
  const { auctionId, code } = await seedAuction({ host, status: 'draft', ...fixture });
  const services = await renderSignedInApp(host);
  await pressButton(/Office Premier League/);
  await screen.findByRole('button', { name: 'Auction options' });
  return { auctionId, code, host, services };
}

export async function addTeam(name) {
  await pressButton('Add teams');
  await fillField('Team names', name);
  await pressButton('Add 1 team');
}

/** The server's teams or lots, in order. */
export async function readOrderedDocuments(auctionId, collectionName) {
  return sortBy(await readCollection(`auctions/${auctionId}/${collectionName}`), ['order']);
}

/** Waits until the server's teams or lots, in order, match `expected`. */
export function expectStoredDocuments(auctionId, collectionName, expected) {
  return waitFor(async () =>
    expect(await readOrderedDocuments(auctionId, collectionName)).toMatchObject(expected),
  );
}
