import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { colors } from '../../domain/palette';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

async function searchForAuction(name, queryText = name) {
  const user = await seedUser();
  const { auctionId } = await seedAuction({ settings: { name, visibility: 'listed' } });
  const services = await renderSignedInApp(user);
  await pressControl('tab', 'Search');
  await fillField('Auction name or sport', queryText);
  return { auctionId, services, user };
}

test('highlights the match in its own case', async () => {
  await searchForAuction('The C++ (Élite) Cup', 'c++ (é');

  expect(await screen.findByText('C++ (É')).toHaveStyle({ color: colors.highlight });
});

test('a result opens as a spectator', async () => {
  const { auctionId, user } = await searchForAuction('Spectator Shield');

  await pressButton(/^Spectator Shield/);
  await screen.findByRole('heading', { name: 'Spectator Shield' });

  expect(await readDocument(`auctions/${auctionId}/participants/${user.id}`)).toMatchObject({
    role: 'spectator',
  });
});

test('hiding a host removes their auctions from the results', async () => {
  await searchForAuction('Hidden Trophy');

  await pressButton('Report or hide Hidden Trophy');
  await pressButton(/^Hide this host/);

  expect(await screen.findByText('Nothing matches “Hidden Trophy”')).toBeOnTheScreen();
});

test('a report is sent with the chosen reason', async () => {
  const { auctionId, user } = await searchForAuction('Reported Stakes');

  await pressButton('Report or hide Reported Stakes');
  await pressButton(/^Report auction/);
  await pressControl('radio', /^Gambling/);
  await pressButton('Send report');
  await screen.findByText('Report sent');

  expect((await readDocument(`abuseReports/${auctionId}_${user.id}`)).reason).toBe('gambling');
});

test('a search that failed offline runs again on reconnecting', async () => {
  const { services } = await searchForAuction('Reconnect Open', '');
  services.network.setAvailable(false);
  await fillField('Auction name or sport', 'Reconnect Open');
  await screen.findByRole('heading', { name: "You're offline" });

  services.network.setAvailable(true);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Reconnect Open/ })).toBeOnTheScreen(),
  );
});
