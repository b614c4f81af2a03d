import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { APP_DEVICES } from '../../browser/devices';
import { chooseFile, clickButton, clickTab } from '../../browser/pageActions';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { getPlayerName } from '../../fixtures/sampleNames';
import { CRICKET_ROLES } from '../../seed/sampleAuctions';
import { enterAsHost } from '../enterAuction';
import type { Scene, SceneContext } from '../scene';

const SIGN_UP_FORM = [
  'Office Premier League sign-ups',
  'Full Name,Mobile,What do you play as?,Base price (lakh)',
  'Venkatanarasimharajuvaripeta Subramanyam,0000000001,All-rounder,11050',
  'रोहन वर्मा,0000000002,Wicket-keeper,75',
  'عمر الحداد,0000000003,Fast bowler,',
  'Tom Whitfield,0000000004,Spinner,Retained',
  ',0000000005,Batter,20',
  'Priya Nair,0000000006,Batter,20 to 30',
  ...range(90).map(
    index => `${getPlayerName(index % 89)},,${CRICKET_ROLES[index % CRICKET_ROLES.length]},20`,
  ),
].join('\n');

async function openImport(context: SceneContext, fixture: AuctionFixture) {
  const { page } = await enterAsHost(context, { status: 'draft', ...fixture });
  await clickTab(page, /Lots/);
  await clickButton(page, 'Import list');
  return page;
}

function chooseList(page: Page, name: string, text: string) {
  return chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

export const scenes: Scene[] = [
  {
    name: 'import-file',
    devices: APP_DEVICES,
    async runScene(context) {
      const { captureState } = context;
      const page = await openImport(context, {
        settings: { unit: 'INR' },
        lots: [{ basePrice: 2_000_000 }],
      });
      await captureState(page, 'empty');
      await chooseList(page, 'Sign-ups 2027.csv', SIGN_UP_FORM);
      await captureState(page, 'preview');
      if (context.device !== 'phone') return;
      await clickTab(page, /Repeats/);
      await captureState(page, 'repeats');
      await clickTab(page, /Problems/);
      await captureState(page, 'problems');
      await clickButton(page, /^Role:/);
      await captureState(page, 'columns');
    },
  },
  {
    name: 'import-states',
    async runScene(context) {
      const { captureState } = context;
      const page = await openImport(context, { lots: [] });
      await chooseList(
        page,
        'Everyone.csv',
        range(5200)
          .map(index => `Player ${index}`)
          .join('\n'),
      );
      await captureState(page, 'over-limit', /can have up to/);
      await clickButton(page, 'Change list');
      await page
        .getByLabel(/Or type/)
        .fill('1. Arjun - Batter - 24\n2. Sam - Bowler - 31\n3. Lucía');
      await chooseList(page, 'Players.pdf', '');
      await captureState(page, 'refused');
      await clickButton(page, 'Check list');
      await captureState(page, 'uncertain-price');
      await clickButton(page, 'Add 3 players');
      await captureState(page, 'added');
    },
  },
];
