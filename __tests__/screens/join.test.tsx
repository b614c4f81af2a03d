import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function enterCode(code) {
  await renderSignedInApp(await seedUser());
  await pressButton('Join with code');
  await fillField('Join code', code);
}

test('names the selected team on the join button', async () => {
  const { code } = await seedAuction({ teams: [{}, {}, {}, {}, {}, {}] });
  await enterCode(code);

  await pressControl('radio', /Metro Mavericks/);

  expect(await screen.findByRole('button', { name: 'Bid for Metro Mavericks' })).toBeEnabled();
});

test('accepts a pasted code with spaces', async () => {
  const { code } = await seedAuction();

  await enterCode(` ${code.slice(0, 4)} ${code.slice(4)} `);

  expect(await screen.findByRole('heading', { name: 'Office Premier League' })).toBeOnTheScreen();
});

test('shows "Auction ended" for a completed auction', async () => {
  const { code } = await seedAuction({ status: 'completed' });

  await enterCode(code);

  expect(await screen.findByText('Auction ended')).toBeOnTheScreen();
});

test('still offers Watch when all teams are taken', async () => {
  const { code } = await seedAuction({
    teams: [{ owner: await seedUser() }, { owner: await seedUser() }],
  });

  await enterCode(code);

  expect(await screen.findByRole('alert', { name: /All teams taken/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Watch' })).toBeEnabled();
});

test('an invitation link that launches the app opens Join with its code after sign-in', async () => {
  const { code } = await seedAuction();
  Linking.getInitialURL.mockResolvedValue(`gavelday://join/${code}`);
  renderApp(createTestServices(await seedUser()));

  await pressButton('Continue with Apple');

  expect(await screen.findByRole('radio', { name: /Harbour Hawks/ })).toBeEnabled();
});

test('an invitation link opens Join while the app is running', async () => {
  const { code } = await seedAuction();
  Linking.addEventListener.mockClear();
  await renderSignedInApp(await seedUser());

  for (const [, handleLink] of Linking.addEventListener.mock.calls) {
    handleLink({ url: `gavelday://join/${code}` });
  }

  expect(await screen.findByRole('radio', { name: /Harbour Hawks/ })).toBeEnabled();
});
