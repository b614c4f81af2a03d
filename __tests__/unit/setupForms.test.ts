import fc from 'fast-check';
import {
  buildAuctionState,
  DEFAULT_SETTINGS,
  FIXTURE_TIME,
} from '../../dev/fixtures/auctionFixtures';
import { parseAmount } from '../../domain/amountParsing';
import { amountUnitSchema } from '../../domain/schemas/auction';
import { createNumbersFormSchema, lotFormSchema } from '../../src/components/HostTools/lotForm';
import { getNextSeasonName } from '../../src/components/HostTools/nextSeasonName';
import { createTeamFormSchema } from '../../src/components/HostTools/teamForm';
import {
  createAuctionFormSchema,
  formatAmountText,
  getDefaultIncrement,
  getFormValues,
} from '../../src/screens/AuctionForm/auctionFormValues';

function getErrorsByField(result) {
  return Object.fromEntries(
    result.error.issues.map(issue => [issue.path.join('.'), issue.message]),
  );
}

describe('auction form', () => {
  function parseAuctionForm(values, savedScheduledAt = null) {
    const schema = createAuctionFormSchema(savedScheduledAt, () => FIXTURE_TIME);
    return schema.safeParse({ ...getFormValues(DEFAULT_SETTINGS), ...values });
  }

  test('unedited values parse back to their settings', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      unit: 'INR',
      defaultBudget: 1_105_000_000,
      defaultMinSquad: 0,
      incrementTiers: [{ fromAmount: 10_000_000, increment: 1_000_000 }],
    };

    expect(parseAuctionForm(getFormValues(settings)).data).toEqual(settings);
  });

  test('every formatted amount parses back exactly', () => {
    const amounts = fc
      .tuple(fc.integer({ min: 0, max: 99_999 }), fc.integer({ min: 0, max: 7 }))
      .map(([digits, exponent]) => digits * 10 ** exponent);

    fc.assert(
      fc.property(amounts, fc.constantFrom(...amountUnitSchema.options), (amount, unit) => {
        expect(parseAmount(formatAmountText(amount, unit))).toEqual({ ok: true, amount });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test.each([
    ['name', 'x'.repeat(81), 'Use 80 characters or fewer'],
    ['sport', ' ', 'Enter or choose a sport'],
    ['defaultBudget', '0', 'Enter 1 or more'],
    ['defaultBudget', '1000000000001', '"1000000000001" is over the limit of 1,000,000,000,000'],
    ['defaultMaxSquad', '2.5', 'Enter a whole number'],
    ['defaultMaxSquad', '5001', 'The limit is 5,000'],
    ['defaultMinSquad', '4', 'The minimum squad cannot be above the squad size'],
    ['timerSec', '9', 'Use at least 10 seconds'],
    ['timerSec', '3601', 'The limit is 3,600 seconds'],
    ['scheduledAt', FIXTURE_TIME - 1, 'That time has passed. Choose a later one'],
  ])('refuses %s=%s', (field, value, expectedMessage) => {
    expect(getErrorsByField(parseAuctionForm({ [field]: value }))).toEqual({
      [field]: expectedMessage,
    });
  });

  test.each([
    [1, 1],
    [200, 1],
    [500, 2],
    [10_000, 50],
    [10_000_000, 50_000],
  ])('a budget of %i has a default increment of %i', (budget, expectedIncrement) => {
    expect(getDefaultIncrement(budget)).toBe(expectedIncrement);
  });

  test('accepts a past start that was not changed', () => {
    const scheduledAt = FIXTURE_TIME - 1;

    expect(parseAuctionForm({ scheduledAt }, scheduledAt).success).toBe(true);
  });

  test('refuses two increment tiers from one amount', () => {
    const incrementTiers = [
      { fromAmount: '1,000', increment: '50' },
      { fromAmount: '1k', increment: '100' },
    ];

    expect(getErrorsByField(parseAuctionForm({ incrementTiers }))).toEqual({
      'incrementTiers.1.fromAmount': 'Another step starts here',
    });
  });
});

describe('team form', () => {
  const sale = { result: { teamId: 'team-1', price: 300 } };
  const { teams } = buildAuctionState({ lots: [sale, sale, {}] });
  const schema = createTeamFormSchema(teams['team-1'], Object.values(teams));
  const values = {
    name: 'Harbour Hawks',
    budget: '1000',
    maxSquad: '3',
    minSquad: '',
    colorIndex: 0,
  };

  test.each([
    ['name', 'metro mavericks', '"metro mavericks" is used twice. Each name must be different'],
    ['budget', '599', 'The budget cannot be below what the team has spent'],
    ['maxSquad', '1', 'The squad size cannot be below what the team has bought'],
    ['minSquad', '4', 'The minimum squad cannot be above the squad size'],
  ])('refuses %s=%s', (field, value, expectedMessage) => {
    expect(getErrorsByField(schema.safeParse({ ...values, [field]: value }))).toEqual({
      [field]: expectedMessage,
    });
  });
});

describe('lot forms', () => {
  test('an empty role is null', () => {
    expect(lotFormSchema.parse({ label: ' Arjun ', role: ' ', basePrice: '20 L' })).toEqual({
      label: 'Arjun',
      role: null,
      basePrice: 2_000_000,
    });
  });

  test('numbers may fill the auction to 5,000 lots', () => {
    expect(createNumbersFormSchema(4990).safeParse({ count: '10', basePrice: '1' }).success).toBe(
      true,
    );
  });

  test('numbers past 5,000 lots are refused with the limit', () => {
    const result = createNumbersFormSchema(4990).safeParse({ count: '11', basePrice: '1' });

    expect(getErrorsByField(result)).toEqual({ count: 'An auction can have up to 5,000 numbers' });
  });
});

test.each([
  ['Office League', 'Office League 2'],
  ['Office League Season 9', 'Office League Season 10'],
  ['Office League 2026/27', 'Office League 2027/28'],
  ['Office League 07', 'Office League 08'],
  ['Office T20', 'Office T20 2'],
])('the season after "%s" is "%s"', (name, expected) => {
  expect(getNextSeasonName(name)).toBe(expected);
});
