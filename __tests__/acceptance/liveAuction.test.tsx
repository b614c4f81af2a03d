import { screen } from '@testing-library/react-native';
import { mergeDocument, readCollection } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { connectClient } from '../support/clients';
import { freezeClock, openLiveScreen } from '../support/liveScreen';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

/** Device A has no screen. Device B is the rendered app. */
async function connectTwoBidders() {
  const [userA, userB] = [await seedUser(), await seedUser()];
  const { auctionId } = await seedAuction({
    settings: { increment: 10 },
    teams: [{ owner: userA }, { owner: userB }],
    lots: [{ basePrice: 100 }],
    openLotId: 'lot-1',
  });
  const deviceA = await connectClient(userA, auctionId);
  const servicesB = await openLiveScreen(userB);
  return { auctionId, deviceA, servicesB };
}

test('a user who enters the code and picks a team appears in the team strip as its owner', async () => {
  await seedAuction({ status: 'scheduled', code: '48213957' });
  await renderSignedInApp(await seedUser({ displayName: 'Neha Kapoor' }));

  await pressButton('Join with code');
  await fillField('Join code', '48213957');
  await pressControl('radio', /Metro Mavericks/);
  await pressButton('Bid for Metro Mavericks');

  expect(
    await screen.findByRole('button', { name: /^Metro Mavericks, owner Neha Kapoor/ }),
  ).toHaveTextContent(/You/);
});

test('a bid of 110 on one device shows on another, whose Bid button then offers 120', async () => {
  const { auctionId, deviceA } = await connectTwoBidders();

  await deviceA.placeBid(auctionId, 110);

  expect(await screen.findByLabelText('Top bid 110, Harbour Hawks')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bid 120' })).toBeOnTheScreen();
});

test('a bid that leaves too little for the remaining squad slot is refused as insufficient budget', async () => {
  const owner = await seedUser();
  await seedAuction({
    teams: [{ owner, budget: 1000, maxSquad: 3 }, {}],
    lots: [{ result: { teamId: 'team-1', price: 900 } }, { basePrice: 50 }, { basePrice: 50 }],
    openLotId: 'lot-2',
  });
  await openLiveScreen(owner);

  await pressButton('Custom bid');
  await fillField('Bid amount', '60');
  await pressButton('Place bid');

  expect(await screen.findByRole('alert', { name: 'Insufficient budget' })).toBeOnTheScreen();
});

test('a bid accepted with 5 s remaining resets the countdown to 10 s', async () => {
  const { auctionId, deviceA, servicesB } = await connectTwoBidders();
  await mergeDocument(`auctions/${auctionId}`, { lotEndsAt: Date.now() + 5000 });

  await deviceA.placeBid(auctionId, 100);
  const [bid] = await readCollection(`auctions/${auctionId}/bids`);
  freezeClock(servicesB, bid.serverTime.toMillis() + 500);

  expect(await screen.findByRole('timer', { name: '10 seconds left' })).toHaveTextContent('10');
});
