import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import * as lotRowModule from '../../src/components/Auction/LotRow';
import * as appTextModule from '../../src/components/Text/AppText';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { placeBidForTeam } from '../../src/store/actions/liveActions';
import { registerCleanup } from '../support/cleanup';
import { connectClient } from '../support/clients';
import { seedLiveRoom } from '../support/liveRoom';
import { freezeClock, openLiveScreen, renderAsBidder } from '../support/liveScreen';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';

async function placeRivalBid({ auctionId, hostUser }, amount) {
  const host = await connectClient(hostUser, auctionId);
  host.runHostAction(placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount }));
  await screen.findByLabelText(`Top bid ${amount}, Metro Mavericks`);
}

async function turnSoundOff() {
  await pressButton('Auction menu');
  fireEvent(await screen.findByRole('switch', { name: 'Auction sounds' }), 'valueChange', false);
  await pressButton('Close');
}

function spyOnRenders(module, componentName) {
  const spy = jest.spyOn(module, componentName);
  registerCleanup(() => spy.mockRestore());
  return spy;
}

test('the Bid button places the amount that it shows', async () => {
  await renderAsBidder();

  await pressButton('Bid 100');

  expect(await screen.findByLabelText('Top bid 100, Harbour Hawks')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Top bidder' })).toBeDisabled();
});

test('the Bid button ignores a press just after its amount changed', async () => {
  const { auctionId, services } = await renderAsBidder();
  await screen.findByRole('button', { name: 'Bid 100', disabled: false });
  const topBid = { bidId: 'rival-bid', teamId: 'team-2', amount: 100 };
  // The bid's sound starts in the render that changes the amount, with no polling delay.
  const amountChange = new Promise(resolve => {
    services.soundPlayer.playEffect = async () => resolve();
  });

  const write = mergeDocument(`auctions/${auctionId}`, { topBid });
  await amountChange;
  fireEvent.press(screen.getByRole('button', { name: 'Bid 110' }));
  await write;

  expect(services.haptics.triggeredNames).not.toContain('bidSent');
});

test('a custom amount far above the next bid is placed only after a confirmation', async () => {
  await renderAsBidder();
  await pressButton('Custom bid');
  await fillField('Bid amount', '700');
  await pressButton('Place bid');

  await pressButton('Yes, bid 700');

  expect(await screen.findByLabelText('Top bid 700, Harbour Hawks')).toBeOnTheScreen();
});

test('a bidder who skips a number cannot bid on it', async () => {
  await renderAsBidder({ settings: { format: 'number' } });

  await pressButton('Skip');

  expect(await screen.findByRole('button', { name: 'You skipped' })).toBeDisabled();
});

test('being outbid triggers a sound, a haptic and an announcement', async () => {
  const room = await renderAsBidder({ bids: [{ teamId: 'team-1', amount: 100 }] });

  await placeRivalBid(room, 110);

  await waitFor(() => expect(room.services.soundPlayer.playedNames).toEqual(['outbid']));
  expect(room.services.haptics.triggeredNames).toEqual(['outbid']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "You've been outbid. Top bid 110, Metro Mavericks",
  );
});

test('no sound plays once the sound switch is off', async () => {
  const room = await renderAsBidder({ bids: [{ teamId: 'team-1', amount: 100 }] });
  await turnSoundOff();

  await placeRivalBid(room, 110);

  await waitFor(() => expect(room.services.haptics.triggeredNames).toEqual(['outbid']));
  expect(room.services.soundPlayer.playedNames).toEqual([]);
});

test('the sound switch keeps its value after a restart', async () => {
  const { services } = await renderAsBidder();
  await turnSoundOff();

  screen.unmount();
  renderApp(services);
  await pressButton(/Office Premier League/);
  await pressButton('Auction menu');

  expect(
    await screen.findByRole('switch', { name: 'Auction sounds', checked: false }),
  ).toBeOnTheScreen();
});

test('a bidder can change team before the first bid', async () => {
  await renderAsBidder();
  await pressButton('Auction menu');
  await pressButton('Change team');
  await screen.findByRole('heading', { name: 'Change team' });

  await pressButton('Metro Mavericks');

  expect(
    await screen.findByRole('button', { name: /^Metro Mavericks, owner Neha Kapoor/ }),
  ).toBeOnTheScreen();
});

test('a bidder is told when the host releases their team', async () => {
  const { auctionId, hostUser } = await renderAsBidder();
  const host = await connectClient(hostUser, auctionId);

  host.runHostAction(enqueueOp(auctionId, { type: 'releaseTeam', teamId: 'team-1' }));

  expect(await screen.findByText('You no longer bid for Harbour Hawks')).toBeOnTheScreen();
});

test('leaving removes the auction from My Auctions', async () => {
  await renderAsBidder();
  await pressButton('Auction menu');
  await pressButton('Leave auction');
  await screen.findByRole('heading', { name: 'Leave this auction?' });

  await pressButton('Leave auction');

  expect(await screen.findByText('Create your first auction')).toBeOnTheScreen();
});

test('a spectator sees the lot and no bidding controls', async () => {
  const spectator = await seedUser();
  await seedLiveRoom({ spectators: [spectator] });

  await openLiveScreen(spectator);

  expect(screen.getByRole('heading', { name: 'Arjun Mehta' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Bid|Custom|Sold)/ })).toBeNull();
});

test('the display stays on until the user leaves the screen', async () => {
  const { services } = await renderAsBidder();
  expect(services.wakeLock.lockCount).toBe(1);

  await pressButton('Back');

  await waitFor(() => expect(services.wakeLock.lockCount).toBe(0));
});

test('a countdown tick re-renders no text but the countdown', async () => {
  const textSpy = spyOnRenders(appTextModule, 'AppText');
  const { auctionId, services } = await renderAsBidder({ settings: { timerSec: 90 }, lots: [{}] });
  const { lotEndsAt } = await readDocument(`auctions/${auctionId}`);
  freezeClock(services, lotEndsAt - 29_500);
  await screen.findByRole('timer', { name: '30 seconds left' });
  await screen.findByRole('button', { name: 'Bid 100', disabled: false });
  textSpy.mockClear();

  freezeClock(services, lotEndsAt - 28_500);
  await screen.findByRole('timer', { name: '29 seconds left' });

  expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual(['29']);
});

test('a bid re-renders no row of a lot list', async () => {
  const rowSpy = spyOnRenders(lotRowModule, 'LotRow');
  const room = await renderAsBidder();
  await pressControl('tab', 'Up next');
  await screen.findByLabelText('Sam Okafor, 100');
  const renderCount = rowSpy.mock.calls.length;

  await placeRivalBid(room, 110);

  expect(renderCount).toBeGreaterThan(0);
  expect(rowSpy).toHaveBeenCalledTimes(renderCount);
});
