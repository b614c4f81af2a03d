import { randomUUID } from 'node:crypto';
import type { OpRequest } from '../../../domain/schemas/op';
import { clickButton, clickTab, setNetworkAvailable } from '../../browser/pageActions';
import { buildAuctionState, buildOpenOp } from '../../fixtures/auctionFixtures';
import { recordFixtureOps } from '../../fixtures/resultFixtures';
import { seedAuctionState } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import type { Scene } from '../scene';

const FIRST_LOT = { lotId: 'lot-1', round: 1 };
const SECOND_LOT = { lotId: 'lot-2', round: 1 };
const HOST_OPS: OpRequest[] = [
  { type: 'assignLot', ...FIRST_LOT, teamId: 'team-1', price: 300, seenTopBid: null },
  { type: 'updateTeam', teamId: 'team-2', changes: { budget: 1500 } },
  buildOpenOp(SECOND_LOT.lotId),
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

export const scenes: Scene[] = [
  {
    name: 'activity',
    devices: ['phone', 'largeTextPhone', 'tabletLandscape'],
    async runScene({ device, openApp, captureState }) {
      const spectator = await seedUser();
      const state = buildAuctionState({ auctionId: randomUUID(), spectators: [spectator] });
      await seedAuctionState(recordFixtureOps(state, HOST_OPS, Date.now()));
      const page = await openApp(spectator);
      await clickButton(page, /Office Premier League/);
      await clickButton(page, 'Report menu');
      await clickButton(page, 'Activity');
      await captureState(page, 'changes', 'Finished the auction');
      if (device !== 'phone') return;

      await setNetworkAvailable(page, false);
      await clickTab(page, 'Everything');
      await captureState(page, 'offline');
      await setNetworkAvailable(page, true);
      await captureState(page, 'everything', 'Finished the auction');
    },
  },
];
