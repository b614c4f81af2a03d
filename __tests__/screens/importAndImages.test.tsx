import { screen, waitFor } from '@testing-library/react-native';
import { mergeDocument, readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { GIF_DATA, PNG_DATA } from '../support/imageFixtures';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

const SIGN_UP_FORM =
  'Email,Full Name,Role,Price\nsam@example.com,Sam Okafor,Bowler,\ntom@example.com,Tom Cho,Batter,TBD';

/** A draft whose only lot is Arjun Mehta. */
async function seedDraft() {
  const host = await seedUser({ plan: 'basic' });
  const { auctionId } = await seedAuction({ host, status: 'draft', lots: [{}] });
  return { host, auctionPath: `auctions/${auctionId}` };
}

async function openLotsTab(host, serviceOverrides) {
  const services = await renderSignedInApp(host, serviceOverrides);
  await pressButton(/Office Premier League/);
  await pressControl('tab', /Lots/);
  return services;
}

describe('Import', () => {
  async function openImport(serviceOverrides) {
    const { host, auctionPath } = await seedDraft();
    const services = await openLotsTab(host, serviceOverrides);
    await pressButton('Import list');
    return { auctionPath, services };
  }

  async function pasteList(text) {
    const context = await openImport({ clipboard: { readText: async () => text } });
    await pressButton('Paste a list');
    return context;
  }

  function waitForAddedLots(auctionPath) {
    return waitFor(async () => {
      const lots = (await readCollection(`${auctionPath}/lots`)).filter(lot => lot.id !== 'lot-1');
      expect(lots).not.toEqual([]);
      return lots;
    });
  }

  test('stores only the name, role and base price of a picked file', async () => {
    const file = {
      name: 'form.csv',
      byteCount: null,
      readBytes: async () => Buffer.from(SIGN_UP_FORM),
    };
    const { auctionPath } = await openImport({ filePicker: { pickFile: async () => file } });

    await pressButton('Choose a file');
    await fillField('Default price', '250');
    await pressButton('Add 1 player');

    const lots = await waitForAddedLots(auctionPath);
    expect(lots).toMatchObject([{ label: 'Sam Okafor', role: 'Bowler', basePrice: 250 }]);
    expect(JSON.stringify(lots)).not.toContain('example.com');
  });

  test('uses the columns and the unit that the host chooses', async () => {
    const { auctionPath } = await pasteList('Name\tClan\tWorth\nSam\tOkafor\t1.5');

    await pressButton('Surname: None');
    await pressControl('radio', /^Clan/);
    await pressButton('Base price: None');
    await pressControl('radio', /^Worth/);
    await pressButton('Unit: As written');
    await pressControl('radio', /^Lakh/);
    await pressButton('Add 1 player');

    expect(await waitForAddedLots(auctionPath)).toMatchObject([
      { label: 'Sam Okafor', basePrice: 150_000 },
    ]);
  });

  test('lists a problem row with its line and cause', async () => {
    await pasteList(SIGN_UP_FORM);

    await pressControl('tab', 'Problems 1');

    expect(await screen.findByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('"TBD" is not an amount')).toBeOnTheScreen();
  });

  test('flags a name that the auction has, and still offers to add it', async () => {
    await pasteList('1. Arjun Mehta\n2. Sam Okafor');

    expect(await screen.findByText('Already in this auction')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 players' })).toBeEnabled();
  });

  test('asks before it discards a pasted list, and saves none of it', async () => {
    const { auctionPath } = await pasteList('Sam Okafor');
    await screen.findByRole('button', { name: 'Add 1 player' });

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByRole('tab', { name: 'Lots 1' });
    expect(await readCollection(`${auctionPath}/lots`)).toHaveLength(1);
  });

  test('says so when the clipboard is empty', async () => {
    await pasteList('');

    expect(await screen.findByRole('alert', { name: /nothing to paste/ })).toBeOnTheScreen();
  });

  test('says so when a file cannot be opened', async () => {
    await openImport({
      filePicker: { pickFile: () => Promise.reject(new Error('provider failed')) },
    });

    await pressButton('Choose a file');

    expect(await screen.findByRole('alert', { name: /Couldn't open that file/ })).toBeOnTheScreen();
  });
});

describe('Photos', () => {
  async function openLotForm(host, pickedData) {
    const services = await openLotsTab(host, {
      imagePicker: { pickImage: async () => pickedData },
    });
    await pressButton(/^Arjun Mehta,/);
    await pressButton('Edit player');
    return services;
  }

  test('shows a picked photo once it is uploaded', async () => {
    await openLotForm((await seedDraft()).host, PNG_DATA);

    await pressButton('Add photo');

    const [image] = await screen.findAllByTestId('stored-image', { includeHiddenElements: true });
    expect(image).toHaveProp('source', { uri: `data:image/png;base64,${PNG_DATA}` });
  });

  test('removes a photo after a confirmation', async () => {
    const { host, auctionPath } = await seedDraft();
    await mergeDocument(`${auctionPath}/lots/lot-1`, { imageId: 'image-1' });
    await openLotForm(host, null);

    await pressButton('Remove photo');
    await pressButton('Yes, remove');

    await waitFor(async () =>
      expect((await readDocument(`${auctionPath}/lots/lot-1`)).imageId).toBeNull(),
    );
  });

  test('names the accepted types for a GIF', async () => {
    await openLotForm((await seedDraft()).host, GIF_DATA);

    await pressButton('Add photo');

    // The modal sheet hides its siblings, the toast among them, from queries.
    expect(
      await screen.findByText('Choose a JPEG or PNG picture', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('disables the upload while offline and says why', async () => {
    const { network } = await openLotForm((await seedDraft()).host, PNG_DATA);

    network.setAvailable(false);

    expect(await screen.findByText('Reconnect to upload a photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });
});
