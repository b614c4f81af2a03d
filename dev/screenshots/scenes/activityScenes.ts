import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { OpRequest } from '../../../domain/schemas/op';
import { setNetworkAvailable } from '../../browser/openPreview';
import { buildAuctionState } from '../../fixtures/auctionFixtures';
import { recordFixtureOps } from '../../fixtures/resultFixtures';
import { seedAuctionState } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { clickButton, clickTab, type Scene } from '../scene';

const FIRST_LOT = { lotId: 'lot-1', round: 1 };
const SECOND_LOT = { lotId: 'lot-2', round: 1 };
const HOST_OPS: OpRequest[] = [
  { type: 'assignLot', ...FIRST_LOT, teamId: 'team-1', price: 300, seenTopBid: null },
  { type: 'updateTeam', teamId: 'team-2', changes: { budget: 1500 } },
  { type: 'openLot', ...SECOND_LOT, previousLotId: null, deviceId: null },
  {
    type: 'placeBidForTeam',
    ...SECOND_LOT,
    bidId: 'bid-1',
    teamId: 'team-2',
    kind: 'bid',
    amount: 120,
  },
  { type: 'undoBid', bidId: 'bid-1' },
  { type: 'closeLot', ...SECOND_LOT, seenTopBid: null, trigger: 'unsold', isIssuedOffline: false },
  { type: 'correctSale', ...FIRST_LOT, teamId: 'team-2', price: 250 },
  { type: 'reofferLots', lotIds: ['lot-2'], maxBasePrice: 50 },
  { type: 'returnLot', ...FIRST_LOT },
  { type: 'finish', previousLotId: null },
];
/** More than one page of the log. */
const EARLIER_OPS = range(60).map<OpRequest>(index => ({
  type: 'updateTeam',
  teamId: 'team-1',
  changes: { budget: 1010 + index * 10 },
}));

export const scenes: Scene[] = [
  {
    name: 'activity',
    devices: ['phone', 'largeTextPhone'],
    async runScene({ openApp, captureState }) {
      const spectator = await seedUser();
      const state = buildAuctionState({ auctionId: randomUUID(), spectators: [spectator] });
      await seedAuctionState(recordFixtureOps(state, [...EARLIER_OPS, ...HOST_OPS], Date.now()));
      const page = await openApp(spectator);
      await clickButton(page, /Office Premier League/);
      await clickButton(page, 'Report menu');
      await clickButton(page, 'Activity');
      await page.getByText('Finished the auction').hover();
      await captureState(page, 'changes');
      await page.mouse.wheel(0, 10_000);
      await captureState(page, 'next-page');
      await setNetworkAvailable(page, false);
      await clickTab(page, 'Everything');
      await captureState(page, 'offline');
      await setNetworkAvailable(page, true);
      await page.getByText('Finished the auction').waitFor();
      await captureState(page, 'everything');
    },
  },
];
