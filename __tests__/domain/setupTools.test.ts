import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { sortByOrder } from '../../domain/auctionState';
import { getTeamsForPickRound } from '../../domain/captains';
import { sortLotsByPrice, sortLotsByRole } from '../../domain/lotSorting';
import { getNextNumber } from '../../domain/numberLots';
import { getChangedFields, getSettingsOps } from '../../domain/settingsOps';

function buildSetup(fixture) {
  const { auction, teams, lots } = buildAuctionState({ status: 'draft', ...fixture });
  return { auction, teams: sortByOrder(teams), lots: sortByOrder(lots) };
}

function getIds(documents) {
  return documents.map(document => document.id);
}

describe('sorting', () => {
  test('by price is descending and stable', () => {
    const { lots } = buildSetup({
      lots: [{ basePrice: 90 }, { basePrice: 100 }, { basePrice: 90 }],
    });

    expect(getIds(sortLotsByPrice(lots))).toEqual(['lot-2', 'lot-1', 'lot-3']);
  });

  test('by role ignores case, is stable and puts lots without a role last', () => {
    const { lots } = buildSetup({
      lots: [{ role: null }, { role: 'Spinner' }, { role: 'batter' }, { role: 'Batter' }],
    });

    expect(getIds(sortLotsByRole(lots))).toEqual(['lot-3', 'lot-4', 'lot-2', 'lot-1']);
  });
});

test('an empty number draft counts from 1', () => {
  expect(getNextNumber([])).toBe(1);
});

describe('getTeamsForPickRound', () => {
  const buildPick = teamId => ({ result: { teamId, price: 0 } });

  test('resumes with the teams that have no captain', () => {
    const { teams } = buildSetup({ teams: [{}, {}, {}], lots: [buildPick('team-2')] });

    expect(getIds(getTeamsForPickRound(teams))).toEqual(['team-1', 'team-3']);
  });

  test('a further round leaves out a full squad', () => {
    const { teams } = buildSetup({
      teams: [{ maxSquad: 1 }, {}],
      lots: [buildPick('team-1'), buildPick('team-2')],
    });

    expect(getIds(getTeamsForPickRound(teams))).toEqual(['team-2']);
  });
});

test('getChangedFields compares lists by value', () => {
  const previous = { name: 'Cup', tiers: [{ increment: 5 }] };

  expect(getChangedFields(previous, { name: 'Shield', tiers: [{ increment: 5 }] })).toEqual({
    name: 'Shield',
  });
});

describe('getSettingsOps', () => {
  test('no change gives no op', () => {
    const { auction, teams } = buildSetup({});

    expect(getSettingsOps(auction, teams, {})).toEqual([]);
  });

  test('before Start a new default budget reaches the teams without a budget of their own', () => {
    const { auction, teams } = buildSetup({ teams: [{}, { budget: 700 }] });

    expect(getSettingsOps(auction, teams, { defaultBudget: 2000 })).toEqual([
      { type: 'updateSettings', changes: { defaultBudget: 2000 } },
      { type: 'updateTeam', teamId: 'team-1', changes: { budget: 2000 } },
    ]);
  });

  test('after Start a new default budget changes no team', () => {
    const { auction, teams } = buildSetup({ status: 'live' });

    expect(getSettingsOps(auction, teams, { defaultBudget: 2000 })).toEqual([
      { type: 'updateSettings', changes: { defaultBudget: 2000 } },
    ]);
  });
});
