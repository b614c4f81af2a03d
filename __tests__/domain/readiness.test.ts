import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { validateStart } from '../../domain/ops/lifecycleOps';
import { formatSetupCounts, getReadinessIssues } from '../../domain/readiness';

function buildDraftState(fixture) {
  return buildAuctionState({
    status: 'draft',
    ...fixture,
    settings: { defaultMaxSquad: 1, ...fixture.settings },
  });
}

function getIssues(fixture, plan = 'pro') {
  const { auction, teams, lots } = buildDraftState(fixture);
  const pendingLots = Object.values(lots).filter(lot => lot.status === 'pending');
  return getReadinessIssues({ auction, teams: Object.values(teams), pendingLots, plan });
}

const SIX_ITEMS = [{}, {}, {}, {}, {}, {}];

test('an auction that can fill every squad has no issue', () => {
  expect(getIssues({})).toEqual([]);
});

describe.each([
  [{ teams: [{}] }, 'pro', 'teams', 'Add at least two teams to start'],
  [
    { teams: [], settings: { format: 'team' } },
    'pro',
    'teams',
    'At least two bidders must join to start',
  ],
  [{ lots: [], settings: { format: 'number' } }, 'pro', 'lots', 'Add at least one number to start'],
  [
    { teams: SIX_ITEMS, lots: SIX_ITEMS },
    'basic',
    'plan',
    'Basic covers 5 teams, and this auction has 6',
  ],
  [{}, 'none', 'plan', 'Hosting needs a plan'],
])('fixture %j on plan %s', (fixture, plan, subject, message) => {
  test(`is blocked with "${message}"`, () => {
    expect(getIssues(fixture, plan)).toEqual([{ isBlocker: true, subject, message }]);
  });

  test('is refused by Start too', () => {
    expect(validateStart(buildDraftState(fixture).auction, plan).ok).toBe(false);
  });
});

test('skips the plan check until the plan has loaded', () => {
  expect(getIssues({}, null)).toEqual([]);
});

test('warns of a budget below the cheapest possible squad', () => {
  const issues = getIssues({
    teams: [{ budget: 299, maxSquad: 2 }, {}],
    lots: [{ basePrice: 500 }, { basePrice: 200 }, { basePrice: 100 }],
  });

  expect(issues).toEqual([
    {
      isBlocker: false,
      subject: 'teams',
      message: 'Harbour Hawks needs 300 to fill a squad and has 299',
    },
  ]);
});

test('a budget only has to cover minSquad', () => {
  expect(getIssues({ teams: [{ budget: 100, maxSquad: 3, minSquad: 1 }, {}] })).toEqual([]);
});

test('an assigned captain fills a squad slot', () => {
  const issues = getIssues({
    teams: [{ budget: 100, maxSquad: 2 }, {}],
    lots: [{ result: { teamId: 'team-1', price: 0 } }, {}, {}],
  });

  expect(issues).toEqual([]);
});

test('warns when the reservation for slots beyond the pool would refuse every bid', () => {
  const [budgetIssue] = getIssues({ settings: { defaultBudget: 1000, defaultMaxSquad: 11 } });

  expect(budgetIssue.message).toBe(
    'Harbour Hawks needs 1,100 to fill a squad and has 1,000. 1 other will run short too',
  );
});

test('warns of fewer lots than squad slots', () => {
  expect(getIssues({ settings: { defaultMaxSquad: 2 } })).toEqual([
    { isBlocker: false, subject: 'lots', message: 'Only 3 players for 4 squad places' },
  ]);
});

test.each([
  ['player', '2 teams, 3 players, 0 owners joined'],
  ['team', '2 bidders, 3 teams'],
])('summarises the %s format in its own nouns', (format, expected) => {
  expect(formatSetupCounts(buildDraftState({ settings: { format } }).auction)).toBe(expected);
});
