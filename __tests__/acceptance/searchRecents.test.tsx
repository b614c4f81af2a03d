import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedUser } from '../../dev/seed/seedUser';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';

async function submitThreeSearches() {
  const services = await renderSignedInApp(await seedUser());
  await pressControl('tab', 'Search');
  for (const queryText of ['basketball', 'premier', 'padel']) {
    await fillField('Auction name or sport', queryText);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  }
  return services;
}

function expectRecentSearches(expectedSearches) {
  return waitFor(() => {
    const chips = screen.queryAllByRole('button', { name: /^Search for / });
    expect(chips).toHaveLength(expectedSearches.length);
    chips.forEach((chip, index) => expect(chip).toHaveTextContent(expectedSearches[index]));
  });
}

test('removing one of three recent searches leaves two', async () => {
  await submitThreeSearches();

  await pressButton('Remove premier');

  await expectRecentSearches(['padel', 'basketball']);
});

test('Clear all removes every recent search', async () => {
  await submitThreeSearches();

  await pressButton('Clear all');

  await expectRecentSearches([]);
});

test('recent searches survive a restart', async () => {
  const services = await submitThreeSearches();
  await expectRecentSearches(['padel', 'premier', 'basketball']);

  screen.unmount();
  renderApp(services);
  await pressControl('tab', 'Search');

  await expectRecentSearches(['padel', 'premier', 'basketball']);
});
