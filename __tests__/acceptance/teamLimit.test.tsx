import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pressButton } from '../support/renderApp';
import {
  addTeam,
  expectStoredDocuments,
  openSetup,
  readOrderedDocuments,
} from '../support/setupScreen';

function buildTeams(teamCount) {
  return range(teamCount).map(() => ({}));
}

async function expectPaywall() {
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
}

test('a sixth team on Basic opens Paywall and creates no team', async () => {
  const { auctionId } = await openSetup({ plan: 'basic', teams: buildTeams(5) });

  await addTeam('Sixth Sense');

  await expectPaywall();
  expect(screen.getByText('Teams 5', { includeHiddenElements: true })).toBeTruthy();
  expect(await readOrderedDocuments(auctionId, 'teams')).toHaveLength(5);
});

test('on Pro the eighth team is added and a ninth opens Paywall', async () => {
  const { auctionId } = await openSetup({ plan: 'pro', teams: buildTeams(7) });

  await addTeam('Eighth Wonder');
  await addTeam('Cloud Nine');

  await expectPaywall();
  await expectStoredDocuments(auctionId, 'teams', [...buildTeams(7), { name: 'Eighth Wonder' }]);
});

test('the team that opened Paywall is added after a purchase', async () => {
  const { auctionId } = await openSetup({ plan: 'basic', teams: buildTeams(5) });
  await addTeam('Sixth Sense');

  await pressButton(/Pro · /);

  await expectStoredDocuments(auctionId, 'teams', [...buildTeams(5), { name: 'Sixth Sense' }]);
});

test('closing Paywall keeps the typed name', async () => {
  await openSetup({ plan: 'basic', teams: buildTeams(5) });
  await addTeam('Sixth Sense');
  await expectPaywall();

  await pressButton('Close');

  expect(await screen.findByLabelText('Team names')).toHaveDisplayValue('Sixth Sense');
});
