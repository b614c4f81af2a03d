import { screen, waitFor } from '@testing-library/react-native';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { enqueueOps } from '../../src/store/actions/enqueueOps';
import { connectClient } from '../support/clients';
import { openReport } from '../support/openReport';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { buildSoldLot } from '../support/reportFixtures';

const lots = [
  buildSoldLot('team-1', 300, { label: 'Arjun Mehta' }),
  buildSoldLot('team-2', 100, { label: 'Sam Okafor' }),
  { label: 'Lucía Fernández', result: 'unsold' },
];

/** Corrects the price of Arjun Mehta once for each of `prices`, on the host's device. */
async function correctPrices({ host, auctionId }, prices) {
  const client = await connectClient(host, auctionId);
  const sale = { type: 'correctSale', lotId: 'lot-1', round: 1, teamId: 'team-1' };
  client.runHostAction(
    enqueueOps(
      auctionId,
      prices.map(price => ({ ...sale, price })),
    ),
  );
  await client.waitUntilSynced(auctionId);
}

describe('Report', () => {
  test('follows a correction on the device of a spectator', async () => {
    const auction = await openReport('spectator', { lots });

    await correctPrices(auction, [500]);

    expect(
      await screen.findByLabelText('Highest sale: Arjun Mehta to Harbour Hawks for 500'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Average price: 300')).toBeOnTheScreen();
  });

  test('shows a spectator each sale without a way to change it', async () => {
    await openReport('spectator', { lots });

    expect(await screen.findByLabelText('Arjun Mehta, Harbour Hawks, 300')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Arjun Mehta/ })).toBeNull();
  });

  test('exports a PDF while the host is offline', async () => {
    const { services } = await openReport('host', { lots });
    services.network.setAvailable(false);
    await screen.findByRole('alert', { name: /You're offline/ });

    await pressButton('Export PDF');

    await waitFor(() =>
      expect(services.share.sharedLocalFiles).toEqual([
        { path: 'Office-Premier-League-report.pdf', mimeType: 'application/pdf' },
      ]),
    );
    expect(services.pdf.htmlDocuments).toEqual([expect.stringContaining('Lucía Fernández')]);
  });

  test('says why an export failed', async () => {
    const pdf = { renderPdf: () => Promise.reject(new Error('No space left on device')) };
    await openReport('host', { lots }, { pdf });

    await pressButton('Export PDF');

    expect(await screen.findByRole('alert', { name: /Couldn't export the PDF/ })).toHaveTextContent(
      /No space left on device/,
    );
  });

  test('shares a squad as an image', async () => {
    const { services } = await openReport('spectator', { lots });

    await pressButton('Metro Mavericks, spent 100 of 1,000');
    await pressButton('Share the squad of Metro Mavericks');
    await pressButton('Share image');

    await waitFor(() =>
      expect(services.share.sharedLocalFiles).toEqual([
        { path: 'Metro-Mavericks-squad.png', mimeType: 'image/png' },
      ]),
    );
  });

  test('leaving removes the auction from My Auctions', async () => {
    await openReport('spectator', { lots });
    await pressButton('Report menu');
    await pressButton('Leave auction');
    await screen.findByRole('heading', { name: 'Leave this auction?' });

    await pressButton('Leave auction');

    expect(await screen.findByText('Create your first auction')).toBeOnTheScreen();
  });
});

describe('SaleSheet', () => {
  test('moves a sale to another team at another price', async () => {
    await openReport('host', { lots });

    await pressButton('Arjun Mehta, Harbour Hawks, 300');
    await pressButton(/Change/);
    await pressControl('radio', /Metro Mavericks/);
    await fillField('Price', '250');
    await pressButton('Save correction');

    expect(await screen.findByLabelText('Metro Mavericks, spent 350 of 1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Harbour Hawks, spent 0 of 1,000')).toBeOnTheScreen();
  });

  test('disables a team with a full squad, unless the corrected lot is part of that squad', async () => {
    await openReport('host', { lots, settings: { defaultMaxSquad: 1 } });

    await pressButton('Arjun Mehta, Harbour Hawks, 300');
    await pressButton(/Change/);

    expect(
      await screen.findByRole('radio', { name: /Metro Mavericks, Squad full/ }),
    ).toBeDisabled();
    expect(screen.getByRole('radio', { name: /Harbour Hawks, 1,000 left/ })).toBeEnabled();
  });

  test('assigns an unsold lot at a price of 0', async () => {
    await openReport('host', { lots });

    await pressButton(/Lucía Fernández/);
    await pressControl('radio', /Harbour Hawks/);
    await fillField('Price', '0');
    await pressButton('Assign player');

    expect(await screen.findByLabelText('Lucía Fernández, Harbour Hawks, 0')).toBeOnTheScreen();
  });

  test('refunds a sale of a completed auction and lists its lot as unsold', async () => {
    await openReport('host', { lots });

    await pressButton('Arjun Mehta, Harbour Hawks, 300');
    await pressButton('Mark as unsold');
    await pressButton('Refund and mark unsold');

    expect(await screen.findByLabelText('Harbour Hawks, spent 0 of 1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unsold: 2')).toBeOnTheScreen();
  });
});

describe('LotPickerSheet', () => {
  test('does not find a lot of another status', async () => {
    await openReport('host', { lots });
    await pressButton('Report menu');
    await pressButton('Correct a sale');

    await fillField('Search players', 'Lucía');

    expect(await screen.findByText('No player matches "Lucía".')).toBeOnTheScreen();
  });
});

describe('ReofferSheet', () => {
  /** Opens the sheet for two unsold lots. Returns a function that awaits the server's lots. */
  async function openReofferSheet() {
    const host = await seedUser({ plan: 'pro' });
    const unsoldLot = { basePrice: 100, result: 'unsold' };
    const { auctionId } = await seedAuction({ host, lots: [unsoldLot, unsoldLot] });
    const observer = await connectClient(host, auctionId);
    await renderSignedInApp(host);
    await pressButton(/Office Premier League/);
    await pressButton('Another round');
    return async function waitForLots() {
      await observer.waitForAuction(auctionId, state => state.auction.lotCounts.pending > 0);
      return observer.getAuctionState(auctionId).lots;
    };
  }

  test('returns every unsold lot to the pool at a lower base price', async () => {
    const waitForLots = await openReofferSheet();

    await fillField(/Lower the base price/, '50');
    await pressButton('Offer 2 players again');

    expect(await waitForLots()).toMatchObject({
      'lot-1': { status: 'pending', basePrice: 50 },
      'lot-2': { status: 'pending', basePrice: 50 },
    });
  });

  test('returns only the chosen lot', async () => {
    const waitForLots = await openReofferSheet();

    await pressControl('radio', /Only some/);
    await pressControl('checkbox', /Sam Okafor/);
    await pressButton('Done');
    await pressButton('Offer 1 player again');

    expect(await waitForLots()).toMatchObject({
      'lot-1': { status: 'unsold' },
      'lot-2': { status: 'pending', basePrice: 100 },
    });
  });
});

describe('Activity', () => {
  async function openActivity() {
    await pressButton('Report menu');
    await pressButton('Activity');
  }

  test('adds a change to the earlier ones while the log is open', async () => {
    const auction = await openReport('spectator', { lots });
    await correctPrices(auction, [400]);
    await openActivity();
    await screen.findByText('Corrected the sale of Arjun Mehta');

    await correctPrices(auction, [500]);

    expect(
      await screen.findByText(/Now Harbour Hawks for 500, was Harbour Hawks for 400/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Corrected the sale of Arjun Mehta')).toHaveLength(2);
  });

  test('loads by itself once the connection returns', async () => {
    const { services } = await openReport('spectator', { lots });
    services.network.setAvailable(false);
    await openActivity();
    await screen.findByText('Reconnect to load the activity.');

    services.network.setAvailable(true);

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});
