import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { openLiveScreen, renderAsHost } from '../support/liveScreen';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

/** The height that every FlashList measures in tests. */
const LIST_HEIGHT = 900;
const ONE_BID = [{ teamId: 'team-1', amount: 100 }];

async function renderLobby(fixture = {}) {
  const host = await seedUser({ plan: 'basic' });
  await seedAuction({ host, status: 'draft', ...fixture });
  const services = await renderSignedInApp(host);
  await pressButton(/Office Premier League/);
  await pressButton('Open auction room');
  return services;
}

/** Presses without waiting for the button to unlock, like the second tap of a double tap. */
function pressImmediately(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('before Start', () => {
  test('Start leads to the first lot', async () => {
    await renderLobby();

    await pressButton('Start auction');
    await pressButton('Next player');

    expect(await screen.findByRole('heading', { name: 'Arjun Mehta' })).toBeOnTheScreen();
  });

  test('Start is disabled offline and says why', async () => {
    const services = await renderLobby();

    services.network.setAvailable(false);

    expect(await screen.findByText('Reconnect to start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start auction' })).toBeDisabled();
  });

  test('Start opens Paywall when the plan does not cover the teams', async () => {
    await renderLobby({ teams: range(6).map(() => ({})) });

    await pressButton('Start auction');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('on Sold does not open the next lot', async () => {
    const { services } = await renderAsHost({ bids: ONE_BID });
    // Offline, Next player does not wait for the server, so only the press lock protects it.
    services.network.setAvailable(false);

    await pressButton('Sold · 100');
    pressImmediately('Next player');

    expect(screen.getByLabelText('Arjun Mehta sold to Harbour Hawks for 100')).toBeOnTheScreen();
  });

  test('on Next player does not mark the new lot unsold', async () => {
    await renderAsHost({ openLotId: undefined });

    await pressButton('Next player');
    pressImmediately('Unsold');

    expect(screen.getByLabelText('Opens at 100, No bids yet')).toBeOnTheScreen();
  });

  test('on Resume does not open the next lot', async () => {
    await renderAsHost({ status: 'paused', openLotId: undefined });

    await pressButton('Resume');
    pressImmediately('Next player');

    expect(screen.getByRole('heading', { name: 'The auction is live' })).toBeOnTheScreen();
  });

  test('across two teams does not bid the raised amount', async () => {
    await renderAsHost();

    await pressButton('Bid 100 for Harbour Hawks');
    pressImmediately('Bid 110 for Metro Mavericks');

    expect(screen.getByLabelText('Top bid 100, Harbour Hawks')).toBeOnTheScreen();
  });

  test('on Undo bid undoes one bid', async () => {
    await renderAsHost({ bids: [...ONE_BID, { teamId: 'team-2', amount: 110 }] });

    await pressButton('Undo bid');
    pressImmediately('Undo bid');

    expect(screen.getByLabelText('Top bid 100, Harbour Hawks')).toBeOnTheScreen();
  });
});

describe('with a lot open', () => {
  test('Unsold over a bid takes a confirmation', async () => {
    await renderAsHost({ bids: ONE_BID });

    await pressButton('Unsold');
    await pressButton('Mark unsold');

    expect(await screen.findByLabelText('Arjun Mehta is unsold')).toBeOnTheScreen();
  });

  test('teams with the same initials are told apart by name', async () => {
    const teams = [{ name: 'Team Mike' }, { name: 'Team Matt' }, ...Array(18).fill({})];
    await renderAsHost({ teams });

    const button = await screen.findByRole('button', { name: 'Bid 100 for Team Matt' });

    expect(within(button).getByText('Matt')).toBeOnTheScreen();
  });

  test('selecting a tab scrolls rows that are under the controls into view', async () => {
    await renderAsHost();
    const tab = await screen.findByRole('tab', { name: 'Results' });
    fireEvent(tab, 'layout', { nativeEvent: { layout: { height: LIST_HEIGHT } } });

    fireEvent.press(tab);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      y: 140,
      animated: true,
    });
  });

  test('Assign sells the open lot at the entered price', async () => {
    await renderAsHost({ bids: ONE_BID });
    await pressButton('Assign');
    await fillField('Price', '40');

    await pressButton('Assign player');

    expect(
      await screen.findByLabelText('Arjun Mehta sold to Harbour Hawks for 40'),
    ).toBeOnTheScreen();
  });

  test('Pause turns into Resume', async () => {
    await renderAsHost();

    await pressButton('Pause');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test("a custom bid for a team is marked as the host's in the history", async () => {
    await renderAsHost();
    await pressButton('Custom bid for a team');
    await pressButton('Metro Mavericks');
    await fillField('Bid amount', '150');

    await pressButton('Place bid');

    expect(await screen.findByLabelText('Top bid 150, Metro Mavericks')).toBeOnTheScreen();
    expect(screen.getByText('via host')).toBeOnTheScreen();
  });

  test('a host who owns a team can bid for it offline', async () => {
    const host = await seedUser({ plan: 'pro' });
    await seedAuction({ host, teams: [{}, { owner: host }], openLotId: 'lot-1' });
    const services = await openLiveScreen(host);
    services.network.setAvailable(false);

    await pressButton('Bid 100 for Metro Mavericks');

    expect(await screen.findByLabelText('Top bid 100, Metro Mavericks')).toBeOnTheScreen();
  });

  test('a skip for the last rival sells the number', async () => {
    await renderAsHost({ settings: { format: 'number' }, bids: ONE_BID });
    await pressButton('Skip for a team');

    await pressButton('Metro Mavericks');

    expect(
      await screen.findByLabelText('Number 1 sold to Harbour Hawks for 100'),
    ).toBeOnTheScreen();
  });
});

describe('between lots', () => {
  test('the host can open any pending lot', async () => {
    await renderAsHost({ openLotId: undefined });
    await pressButton('Choose a player');

    await pressButton(/Lucía Fernández/);

    expect(await screen.findByRole('heading', { name: 'Lucía Fernández' })).toBeOnTheScreen();
  });

  test('choosing a lot resumes a paused auction', async () => {
    await renderAsHost({ status: 'paused', openLotId: undefined });
    await pressButton('Choose a player');

    await pressButton(/Lucía Fernández/);

    expect(await screen.findByRole('heading', { name: 'Lucía Fernández' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('Choose pauses an auction whose next lot would open automatically', async () => {
    await renderAsHost({ settings: { isAutoOpenEnabled: true } });
    await pressButton('Unsold');

    await pressButton('Choose a player');

    expect(await screen.findByText('PAUSED', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("Assign charges a pending lot's base price to the picked team", async () => {
    await renderAsHost({ openLotId: undefined });
    await pressButton('Assign');
    await pressButton(/Lucía Fernández/);
    await pressControl('radio', /Metro Mavericks/);

    await pressButton('Assign player');

    expect(
      await screen.findByRole('button', { name: /^Metro Mavericks.* 900 left, squad 1/ }),
    ).toBeOnTheScreen();
  });

  test('Finish is the main action once every squad is full', async () => {
    await renderAsHost({
      teams: [{ maxSquad: 1 }, { maxSquad: 1 }],
      lots: [
        { result: { teamId: 'team-1', price: 100 } },
        { result: { teamId: 'team-2', price: 100 } },
        {},
      ],
      openLotId: undefined,
    });

    expect(await screen.findByRole('button', { name: 'Finish auction' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next player' })).toBeNull();
  });

  test("correcting a price from Results changes the buyer's budget", async () => {
    await renderAsHost({
      lots: [{ result: { teamId: 'team-1', price: 300 } }, {}],
      openLotId: undefined,
    });
    await pressControl('tab', 'Results');
    await pressButton(/Arjun Mehta/);
    await fillField('Price', '250');

    await pressButton('Save correction');

    expect(
      await screen.findByRole('button', { name: /^Harbour Hawks.* 750 left/ }),
    ).toBeOnTheScreen();
  });

  test('another round reopens an unsold lot', async () => {
    await renderAsHost({ lots: [{ result: 'unsold' }], openLotId: undefined });
    await pressButton('Another round');
    await pressButton('Offer 1 player again');

    await pressButton('Next player');

    expect(await screen.findByText('Base 100 · Round 2')).toBeOnTheScreen();
  });

  test('finishing early completes the auction and leads to the report', async () => {
    await renderAsHost({ openLotId: undefined });
    await pressButton('Auction menu');
    await pressButton('Finish early');

    await pressButton('Finish now');

    expect(await screen.findByLabelText('Unsold: 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View report' })).toBeEnabled();
  });
});

describe('from the menu', () => {
  test('a late player joins the pool', async () => {
    await renderAsHost();
    await pressButton('Auction menu');
    await pressButton('Add a player');
    await fillField('Name', 'Kabir Shah');

    await pressButton('Save');
    await pressControl('tab', 'Up next');

    expect(await screen.findByLabelText('Kabir Shah, 100')).toBeOnTheScreen();
  });

  test("People releases a bidder's team", async () => {
    await renderAsHost();
    await pressButton('Auction menu');
    await pressButton('People');
    await pressButton(/Bids for Harbour Hawks/);
    await pressButton('Release Harbour Hawks');

    await pressButton('Release');
    await pressButton('Close');

    expect(
      await screen.findByRole('button', { name: /^Harbour Hawks, no owner/ }),
    ).toBeOnTheScreen();
  });
});
