import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { formatJoinCode } from '../../domain/invitation';
import { dropNextResponse } from '../support/dropResponse';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { expectStoredDocuments, openSetup } from '../support/setupScreen';

const OWNER = { id: 'owner', displayName: 'Dev Patel' };

async function openLotsTab(fixture) {
  const setup = await openSetup(fixture);
  await pressControl('tab', /^Lots/);
  return setup;
}

function expectLotSequence(auctionId, lotIds) {
  return expectStoredDocuments(
    auctionId,
    'lots',
    lotIds.map(id => ({ id })),
  );
}

describe('Teams', () => {
  test("saves a team's name, budget and colour", async () => {
    const { auctionId } = await openSetup();
    await pressButton(/Harbour Hawks/);
    await pressButton(/^Edit team/);

    await fillField('Name', 'Harbour Kings');
    await fillField('Budget', '2,500');
    await pressControl('radio', 'Lime');
    await pressButton('Save');

    await expectStoredDocuments(auctionId, 'teams', [
      { name: 'Harbour Kings', budget: 2500, colorIndex: 8 },
      {},
    ]);
  });

  test('the host takes a team', async () => {
    const { auctionId, host } = await openSetup();

    await pressButton(/Metro Mavericks/);
    await pressButton(/^Take it myself/);

    await expectStoredDocuments(auctionId, 'teams', [{}, { ownerUserId: host.id }]);
  });
});

describe('Lots', () => {
  test('adding another player keeps the role and the base price', async () => {
    const { auctionId } = await openLotsTab({ lots: [] });
    await pressButton('Add player');
    await fillField('Name', 'Arjun Mehta');
    await fillField('Role', 'Batter');
    await fillField('Base price', '200');

    await pressButton('Save and add another');
    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
    await fillField('Name', 'Sam Okafor');
    await pressButton('Save');

    await expectStoredDocuments(auctionId, 'lots', [
      { label: 'Arjun Mehta', role: 'Batter', basePrice: 200 },
      { label: 'Sam Okafor', role: 'Batter', basePrice: 200 },
    ]);
  });

  test('a number draft adds numbers after the highest', async () => {
    const { auctionId } = await openLotsTab({
      settings: { format: 'number' },
      lots: [{ label: '9' }, { label: '2' }],
    });
    await pressButton('Add numbers');

    await fillField('How many numbers', '2');
    await pressButton('Add numbers 10 to 11');

    await expectStoredDocuments(auctionId, 'lots', [{}, {}, { label: '10' }, { label: '11' }]);
  });

  test('moves a search result to the top of the whole list', async () => {
    const { auctionId } = await openLotsTab();
    await fillField('Search players', 'lucia');

    await pressButton(/^Lucía Fernández/);
    await pressButton('Move to top');

    await expectLotSequence(auctionId, ['lot-3', 'lot-1', 'lot-2']);
  });

  test('a screen reader moves a lot by one row', async () => {
    const { auctionId } = await openLotsTab();
    const handle = await screen.findByRole('button', { name: 'Reorder Arjun Mehta' });

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

    await expectLotSequence(auctionId, ['lot-2', 'lot-1', 'lot-3']);
  });

  test('the toast of a sort restores the previous sequence', async () => {
    const { auctionId } = await openLotsTab({ lots: [{ basePrice: 10 }, { basePrice: 90 }] });
    await pressButton('List options');
    await pressButton(/^Sort by price/);
    await expectLotSequence(auctionId, ['lot-2', 'lot-1']);

    await pressControl('alert', /Tap to undo/);

    await expectLotSequence(auctionId, ['lot-1', 'lot-2']);
  });

  test('one base price applies to the pool and not to an assigned captain', async () => {
    const { auctionId } = await openLotsTab({
      lots: [
        { basePrice: 50 },
        { basePrice: 50, result: { teamId: 'team-1', price: 0 } },
        { basePrice: 80 },
      ],
    });
    await pressButton('List options');
    await pressButton('Set one base price');
    await fillField('Base price', '1');

    await pressButton('Set for 2 players');

    await expectStoredDocuments(auctionId, 'lots', [
      { basePrice: 1 },
      { basePrice: 50 },
      { basePrice: 1 },
    ]);
  });

  test('Delete all keeps an assigned captain', async () => {
    const { auctionId } = await openLotsTab({
      lots: [{}, { result: { teamId: 'team-1', price: 0 } }, {}],
    });
    await pressButton('List options');

    await pressButton(/^Delete all players/);
    await pressButton('Delete 2 players');

    await expectLotSequence(auctionId, ['lot-2']);
  });
});

describe('Captains', () => {
  test('the teams take turns at one price', async () => {
    const { auctionId } = await openLotsTab();
    await pressButton('Captains');
    await pressButton('Set a price');
    await fillField('Price of each captain', '250');

    await pressButton(/^Sam Okafor/);
    await screen.findByText('Harbour Hawks: Sam Okafor');
    await pressButton(/^Arjun Mehta/);

    await expectStoredDocuments(auctionId, 'lots', [
      { soldToTeamId: 'team-2', soldPrice: 250 },
      { soldToTeamId: 'team-1', soldPrice: 250 },
      { status: 'pending' },
    ]);
  });

  test('Undo returns the pick to the pool and repeats the turn', async () => {
    const { auctionId } = await openLotsTab();
    await pressButton('Captains');
    await screen.findByText('Tap its captain · 1 of 2');
    await pressButton(/^Arjun Mehta/);

    await pressButton('Undo');

    expect(await screen.findByText('Tap its captain · 1 of 2')).toBeOnTheScreen();
    await expectStoredDocuments(auctionId, 'lots', [{ status: 'pending', round: 2 }, {}, {}]);
  });
});

describe('Share', () => {
  test('shares an invitation with the code', async () => {
    const { code, services } = await openSetup();
    await pressControl('tab', 'Share');

    await pressButton('Share invite');

    expect(services.share.sharedTexts).toEqual([expect.stringContaining(formatJoinCode(code))]);
  });

  test('shows the replacement of the code', async () => {
    const { auctionId, code: previousCode } = await openSetup();
    await pressControl('tab', 'Share');

    await pressButton(/^Replace the code/);
    await pressButton('Replace');
    await screen.findByText('Code replaced');

    const { code } = await readDocument(`auctions/${auctionId}/private/access`);
    expect(code).not.toBe(previousCode);
    expect(await screen.findByText(formatJoinCode(code))).toBeOnTheScreen();
  });

  test('removing a bidder frees their team', async () => {
    const { auctionId } = await openSetup({ teams: [{ owner: OWNER }, {}] });
    await pressControl('tab', 'Share');
    await pressButton(/Dev Patel/);

    await pressButton('Remove from the auction');
    await pressButton('Remove');

    await expectStoredDocuments(auctionId, 'teams', [{ ownerUserId: null }, {}]);
    expect(await readDocument(`auctions/${auctionId}/participants/${OWNER.id}`)).toBeUndefined();
  });
});

test('Setup of a running auction keeps a team with a purchase from being removed', async () => {
  const host = await seedUser({ plan: 'pro' });
  await seedAuction({ host, lots: [{ result: { teamId: 'team-1', price: 100 } }, {}] });
  await renderSignedInApp(host);
  await pressButton(/Office Premier League/);
  await pressButton('Auction menu');
  await pressButton('Setup');
  await screen.findByText('Setup · live');

  await pressButton(/Harbour Hawks/);

  expect(
    await screen.findByRole('button', { name: /This team has bought players/ }),
  ).toBeDisabled();
});

describe('menu', () => {
  test('a cancelled auction is duplicated into a draft with its teams', async () => {
    await openSetup({ status: 'cancelled' });

    await pressButton('Make a copy');
    await pressButton('Create the copy');

    expect(
      await screen.findByRole('heading', { name: 'Office Premier League 2' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Teams 2' })).toBeOnTheScreen();
  });

  test('a duplication retried after a lost response takes the edited name', async () => {
    await openSetup({ status: 'cancelled' });
    await pressButton('Make a copy');
    dropNextResponse('duplicateAuction');
    await pressButton('Create the copy');
    await screen.findByRole('alert');
    await fillField('Name', 'Winter League');

    await pressButton('Create the copy');

    expect(await screen.findByRole('heading', { name: 'Winter League' })).toBeOnTheScreen();
  });

  test('deleting a draft returns to Home', async () => {
    const { auctionId } = await openSetup();
    await pressButton('Auction options');
    await pressButton('Delete auction');
    await screen.findByRole('heading', { name: 'Delete this auction?' });

    await pressButton('Delete auction');

    expect(await screen.findByText('Create your first auction')).toBeOnTheScreen();
    await waitFor(async () => expect(await readDocument(`auctions/${auctionId}`)).toBeUndefined());
  });
});
