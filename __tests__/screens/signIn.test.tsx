import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { buildTestAccount, seedUser } from '../../dev/seed/seedUser';
import { pressButton, renderApp, renderSignedInApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

function renderWithOneFailure() {
  const services = createTestServices(buildTestAccount());
  jest
    .spyOn(services.signInTokens, 'requestToken')
    .mockRejectedValueOnce(new Error('provider refused'));
  renderApp(services);
}

test('a failed sign-in shows an error toast', async () => {
  renderWithOneFailure();

  await pressButton('Continue with Google');

  expect(await screen.findByText("Couldn't sign you in")).toBeOnTheScreen();
});

test('a failed sign-in can be retried', async () => {
  renderWithOneFailure();
  await pressButton('Continue with Google');
  await screen.findByText("Couldn't sign you in");

  await pressButton('Continue with Google');

  expect(await screen.findByRole('heading', { name: 'My Auctions' })).toBeOnTheScreen();
});

test('offline, Sign-in says so and keeps its buttons enabled', async () => {
  const services = createTestServices(buildTestAccount());
  services.network.setAvailable(false);

  renderApp(services);

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Continue with/, disabled: false })).toHaveLength(2);
});

test('a first Apple sign-in stores the name that only the device was given', async () => {
  const services = createTestServices(buildTestAccount({ displayName: 'Zoë Marković' }));
  renderApp(services);

  await pressButton('Continue with Apple');

  await waitFor(async () => {
    const user = await readDocument(`users/${services.firebase.auth.currentUser.uid}`);
    expect(user).toMatchObject({ displayName: 'Zoë Marković', provider: 'apple' });
  });
});

test('My Auctions lists hosted and joined auctions with their status', async () => {
  const user = await seedUser({ plan: 'basic' });
  await seedAuction({ host: user, status: 'draft', settings: { name: 'Hosted Cup' } });
  await seedAuction({ spectators: [user], status: 'live', settings: { name: 'Joined Cup' } });

  await renderSignedInApp(user);

  expect(await screen.findByRole('button', { name: /Hosted Cup/ })).toHaveTextContent(/Draft/);
  expect(screen.getByRole('button', { name: /Joined Cup/ })).toHaveTextContent(/Live/);
});
