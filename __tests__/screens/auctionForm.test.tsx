import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPresetDatePicker } from '../../dev/fakes/presetDatePicker';
import { getPlayerName, getTeamName } from '../../dev/fixtures/sampleNames';
import { mergeDocument, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { dropNextResponse } from '../support/dropResponse';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { openSetup } from '../support/setupScreen';

async function fillCreateForm(serviceOverrides) {
  const host = await seedUser({ plan: 'pro' });
  await renderSignedInApp(host, serviceOverrides);
  await pressButton('Create auction');
  await fillField('Name', 'Harbour Cup');
  await pressControl('radio', 'Cricket');
  return host;
}

async function openEditForm() {
  const setup = await openSetup();
  await pressButton('Auction options');
  await pressButton('Edit auction');
  return setup;
}

test('8 teams, 120 imported players and 8 captains are ready within 25 taps', async () => {
  const teamNames = range(8).map(getTeamName);
  const playerNames = range(120).map(getPlayerName);
  const clipboard = { readText: async () => playerNames.join('\n') };
  await renderSignedInApp(await seedUser({ plan: 'pro' }), { clipboard });
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Create auction');
  await fillField('Name', 'Harbour Cup');
  await pressControl('radio', 'Cricket');
  fireEvent.press(screen.getByLabelText('Squad size'));
  await fillField('Squad size', '15');
  await pressButton('Save and add teams');
  await pressButton('Add teams');
  await fillField('Team names', teamNames.join('\n'));
  await pressButton('Add 8 teams');
  await pressControl('tab', 'Lots 0');
  await pressButton('Import list');
  await pressButton('Paste a list');
  await pressButton('Add 120 players');
  await pressButton('Captains');
  await screen.findByRole('heading', { name: 'Pick captains' });
  await pressControl('searchbox', 'Search players');
  for (const [index, captainName] of playerNames.slice(-8).entries()) {
    await screen.findByText(`Tap its captain · ${index + 1} of 8`);
    await fillField('Search players', captainName);
    await pressButton(new RegExp(`^${captainName}`));
  }

  expect(await screen.findByText('8 captains assigned')).toBeOnTheScreen();
  expect(await screen.findByText(/^Ready: 8 teams, 120 players/)).toBeOnTheScreen();
  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(25);
});

test('a chosen start schedules the auction', async () => {
  const datePicker = createPresetDatePicker(new Date(2099, 0, 16, 19).getTime());
  await fillCreateForm({ datePicker });

  await pressButton(/^Starts/);
  await pressButton('Save and add teams');

  expect(await screen.findByText('Setup · starts 16 Jan 2099, 7:00 pm')).toBeOnTheScreen();
});

test.each([
  ['the default squad size follows the format', '11', '1'],
  ['an edited squad size survives a change of format', '4', '4'],
])('%s', async (_title, squadSize, expectedSquadSize) => {
  await fillCreateForm();
  await fillField('Squad size', squadSize);

  await pressControl('radio', 'Number draft');

  expect(await screen.findByLabelText('Numbers per team')).toHaveDisplayValue(expectedSquadSize);
});

describe('the increment', () => {
  test('follows the budget of a new auction', async () => {
    await fillCreateForm();

    await fillField('Team budget', '200');

    expect(screen.getByLabelText('Minimum increment')).toHaveDisplayValue('1');
  });

  test('stays once the host has entered it', async () => {
    await fillCreateForm();
    await fillField('Minimum increment', '5');

    await fillField('Team budget', '200');

    expect(screen.getByLabelText('Minimum increment')).toHaveDisplayValue('5');
  });

  test('of a saved auction does not follow its budget', async () => {
    await openEditForm();

    await fillField('Team budget', '200');

    expect(screen.getByLabelText('Minimum increment')).toHaveDisplayValue('10');
  });
});

test('a retry after a lost response saves the edits made in between', async () => {
  const host = await fillCreateForm();
  dropNextResponse('createAuction');
  await pressButton('Save and add teams');
  await screen.findByRole('alert');
  await fillField('Team budget', '200');

  await pressButton('Save and add teams');

  await screen.findByRole('heading', { name: 'Harbour Cup' });
  await waitFor(async () => {
    const auctions = await readCollection('auctions');
    expect(auctions.filter(({ hostId }) => hostId === host.id)).toMatchObject([
      { defaultBudget: 200 },
    ]);
  });
});

test('a plan that expired during the form opens Paywall, and a purchase creates the auction', async () => {
  const host = await fillCreateForm();
  await mergeDocument(`users/${host.id}`, { planExpiresAt: 1 });

  await pressButton('Save and add teams');
  await pressButton(/Basic · /);

  expect(await screen.findByRole('heading', { name: 'Harbour Cup' })).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await fillCreateForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'My Auctions' })).toBeOnTheScreen();
});

test('an offline edit syncs without reverting a field that another device changed', async () => {
  const { auctionId, services } = await openEditForm();
  await fillField('Bid timer in seconds', '45');
  act(() => services.network.setAvailable(false));
  await mergeDocument(`auctions/${auctionId}`, { sport: 'Padel' });

  await pressButton('Save changes');
  await screen.findByText('Changes saved');
  act(() => services.network.setAvailable(true));

  await waitFor(async () =>
    expect(await readDocument(`auctions/${auctionId}`)).toMatchObject({
      timerSec: 45,
      sport: 'Padel',
    }),
  );
});

test('the format is locked once lots exist', async () => {
  await openEditForm();

  expect(await screen.findByRole('radio', { name: 'Team auction' })).toBeDisabled();
  expect(screen.getByText(/The format cannot change once players are added/)).toBeOnTheScreen();
});
