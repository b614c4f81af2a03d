import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecordingPushService } from '../../dev/fakes/RecordingPushService';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';

async function openProfile(serviceOverrides = {}) {
  const user = await seedUser();
  await renderSignedInApp(user, serviceOverrides);
  await pressControl('tab', 'Profile');
  return user;
}

function createDeniedPushService() {
  return Object.assign(new RecordingPushService(), { permission: 'denied' });
}

describe('Profile', () => {
  test('opens Paywall from the plan', async () => {
    await openProfile();

    await pressButton(/See plans/);

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('shows a changed name', async () => {
    await openProfile();

    await pressButton('Edit name');
    await fillField('Display name', 'Neha K');
    await pressButton('Save name');

    expect(await screen.findByText('Neha K')).toBeOnTheScreen();
  });

  test.each([
    ['Auction start', 'notifyStart'],
    ['Key bids', 'notifyKeyBids'],
    ['Final moments', 'notifyFinal'],
  ])('saves the %j toggle as %s', async (label, fieldName) => {
    const user = await openProfile();

    fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', false);

    await waitFor(async () =>
      expect(await readDocument(`users/${user.id}`)).toMatchObject({ [fieldName]: false }),
    );
  });

  test('unhides a hidden host', async () => {
    const user = await openProfile();
    await mergeDocument(`users/${user.id}`, { hiddenHosts: { 'host-1': 'Marcus Reid' } });
    await pressButton(/^Hidden hosts/);

    await pressButton('Unhide Marcus Reid');

    expect(await screen.findByRole('heading', { name: 'Nobody is hidden' })).toBeOnTheScreen();
  });

  test('leads to the system settings when notifications are denied', async () => {
    const push = createDeniedPushService();
    await openProfile({ push });

    await pressButton(/^Turn on in Settings/);

    expect(push.settingsOpenCount).toBe(1);
  });

  test('names the number of unsent changes before signing out', async () => {
    const host = await seedUser({ plan: 'pro' });
    await seedAuction({ host });
    const { network } = await renderSignedInApp(host);
    await pressButton(/Office Premier League/);
    await screen.findByRole('button', { name: 'Pause', disabled: false });
    network.setAvailable(false);
    await pressButton('Pause');
    await pressButton(/^Resume/);
    await pressButton('Back');
    await pressControl('tab', 'Profile');

    await pressButton('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Sign out and lose 2 changes' }),
    ).toBeEnabled();
  });

  test('returns to Sign-in after signing out', async () => {
    await openProfile();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test('returns to Sign-in after deleting the account', async () => {
    const user = await openProfile();

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(await readDocument(`users/${user.id}`)).toBeUndefined();
  });
});

describe('Help', () => {
  beforeEach(async () => {
    await openProfile();
    await pressButton('Help');
  });

  test('shows an answer once its question is pressed', async () => {
    await pressButton('Why did I miss an alert?');

    expect(screen.getByText(/alerts need the app to be running/)).toBeOnTheScreen();
  });

  test('lists only the questions that match the search', async () => {
    await fillField('Search Help', 'projector');

    expect(screen.getByRole('button', { name: /\?$/ })).toHaveTextContent(/TV or projector/);
  });
});

describe('a notification', () => {
  async function seedStartingAuction() {
    const [user, scheduledAt] = [await seedUser(), Date.now()];
    const settings = { name: 'Tapped Cup', scheduledAt };
    const { auctionId } = await seedAuction({ status: 'scheduled', settings, spectators: [user] });
    return { auctionId, user, noticeId: `${auctionId}_${scheduledAt}_startsNow` };
  }

  test('that launched the app opens its auction', async () => {
    const { auctionId, user } = await seedStartingAuction();
    const services = await renderSignedInApp(user);
    screen.unmount();

    services.push.firePress(auctionId);
    renderApp(services);

    expect(await screen.findByRole('heading', { name: 'Tapped Cup' })).toBeOnTheScreen();
  });

  test('is a banner that opens its auction when the permission is denied', async () => {
    const { noticeId, user } = await seedStartingAuction();
    const { push } = await renderSignedInApp(user, { push: createDeniedPushService() });

    push.fireMessage(noticeId);
    await pressControl('alert', /It's time for Tapped Cup/);

    expect(await screen.findByRole('heading', { name: 'Tapped Cup' })).toBeOnTheScreen();
  });
});
