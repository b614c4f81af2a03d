import { screen } from '@testing-library/react-native';
import { buildTestAccount, seedUser } from '../../dev/seed/seedUser';
import { fillField, pressButton, renderSignedInApp } from '../support/renderApp';

test('an unknown join code shows "Code not found"', async () => {
  await renderSignedInApp(await seedUser());

  await pressButton('Join with code');
  await fillField('Join code', '11111111');

  expect(await screen.findByText('Code not found')).toBeVisible();
});

test('a first sign-in opens the empty state of My Auctions', async () => {
  await renderSignedInApp(buildTestAccount());

  expect(await screen.findByRole('heading', { name: 'Create your first auction' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeVisible();
});
