import fc from 'fast-check';
import { getOpenLot } from '../../../domain/auctionState';
import { getMinBid } from '../../../domain/bidding';
import { enqueueOp } from '../../../src/store/actions/enqueueOps';
import {
  assignLot,
  closeOpenLot,
  finishAuction,
  openNextLot,
  placeBidForTeam,
  undoTopBid,
} from '../../../src/store/actions/liveActions';
import { addLots } from '../../../src/store/actions/setupActions';
import { selectAuction, selectLots } from '../../../src/store/selectors/auctionSelectors';
import { selectIsFresh } from '../../../src/store/selectors/connectionSelectors';
import { advanceTimers } from './InMemoryRoom';

/** Bids on the lot that the device shows, which the server may have closed since. */
function placeBid({ room, device, teamId, amount }) {
  const auction = device.selectValue(selectAuction);
  const lot = device.selectValue(selectIsFresh) && getOpenLot(auction);
  if (!lot) return;
  const bid = { lotId: lot.id, round: lot.round, teamId, amount: getMinBid(auction) + amount };
  room.server.receiveBid(bid);
}

/** The host's main button: Next lot, Sold or Unsold. */
function advanceAuction({ host }) {
  const { currentLotId, topBid } = host.selectValue(selectAuction);
  if (!currentLotId) return host.runAction(openNextLot);
  return host.runAction(closeOpenLot, topBid ? 'sold' : 'unsold');
}

function enterBid({ host, teamId, amount }) {
  const minBid = getMinBid(host.selectValue(selectAuction));
  return host.runAction(placeBidForTeam, { teamId, kind: 'bid', amount: minBid + amount });
}

/** Assigns a lot that is not sold, and corrects or reverses the sale of one that is. */
function changeSale({ host, teamId, amount, index }) {
  const lot = host.selectValue(selectLots)[index];
  const sale = { teamId, price: lot.basePrice + amount };
  if (lot.status !== 'sold') return host.runAction(assignLot, lot, sale);
  const type = amount === 0 ? 'returnLot' : 'correctSale';
  return host.runAction(enqueueOp, { type, lotId: lot.id, round: lot.round, ...sale });
}

function changeBudget({ host, teamId, index }) {
  return host.runAction(enqueueOp, {
    type: 'updateTeam',
    teamId,
    changes: { budget: index * 100 },
  });
}

function togglePause({ host }) {
  const type = host.selectValue(selectAuction).status === 'live' ? 'pause' : 'resume';
  return host.runAction(enqueueOp, { type });
}

/** Requests arrive in any order. */
function deliverRequest({ device: { link }, fault, index }) {
  if (link.requests.length > 0) link.deliverRequest(fault, index % link.requests.length);
}

/** The weight and the effect of each kind of step. */
const STEP_KINDS = {
  placeBid: [12, placeBid],
  advanceAuction: [16, advanceAuction],
  enterBid: [14, enterBid],
  undoBid: [4, ({ host }) => host.runAction(undoTopBid)],
  changeSale: [4, changeSale],
  changeBudget: [2, changeBudget],
  togglePause: [1, togglePause],
  addLot: [
    2,
    ({ host, amount }) =>
      host.runAction(addLots, [{ label: 'Late entry', role: null, basePrice: amount }]),
  ],
  finishAuction: [1, ({ host, index }) => index === 0 && host.runAction(finishAuction)],
  deliverRequest: [16, deliverRequest],
  deliverSnapshot: [12, ({ device }) => device.link.deliverSnapshot()],
  runTrigger: [4, ({ room }) => room.server.runTrigger()],
  flushNetwork: [8, ({ room }) => room.flushNetwork()],
  toggleNetwork: [5, ({ device }) => device.setConnected(!device.link.isConnected)],
  restartApp: [3, ({ device }) => device.launchApp()],
  advanceTimers: [6, ({ index }) => advanceTimers(index * 1500)],
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_KINDS).map(([kind, [weight]]) => ({
      weight,
      arbitrary: fc.constant(kind),
    })),
  ),
  deviceIndex: fc.constantFrom(0, 0, 0, 1, 2, 2),
  teamId: fc.constantFrom('team-1', 'team-2', 'team-3'),
  amount: fc.constantFrom(0, 0, 10, 50, 150),
  index: fc.nat(7),
  fault: fc.constantFrom(undefined, 'requestLost', 'responseLost', 'duplicated'),
});

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

/** The first two devices of `room` are the host's, and the third is a bidder's. */
export async function runStep(room, step) {
  const [, applyStep] = STEP_KINDS[step.kind];
  const device = room.devices[step.deviceIndex];
  await applyStep({ ...step, room, device, host: room.devices[step.deviceIndex % 2] });
  await advanceTimers(0);
}
