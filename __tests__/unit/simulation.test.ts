import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { parseAuctionRecord } from '../../dev/simulation/auctionFiles';
import { chooseRivalBid } from '../../dev/simulation/rivalStrategy';

const TEAMS_HEADER = 'name,budget,minSquad,maxSquad\n';
const LOTS_HEADER = 'label,role,basePrice,team,price\n';
const TEAMS_CSV = `${TEAMS_HEADER}Hawks,1000,,2\nVipers,500,0,2\n`;
const LOTS_CSV = `${LOTS_HEADER}Sam Okafor,Batter,100,Hawks,700\n`;

describe('parseAuctionRecord', () => {
  test('tells an empty minSquad from 0', () => {
    const { teams } = parseAuctionRecord(TEAMS_CSV, LOTS_CSV);

    expect(teams.map(team => team.minSquad)).toEqual([null, 0]);
  });

  test('reads a file with a byte-order mark, CRLF, padding and blank rows like a clean one', () => {
    const savedCsv =
      '\uFEFF"label", role,basePrice,team,price\r\nSam Okafor ,Batter,100.0,Hawks,700\r\n,,,,\r\n';

    expect(parseAuctionRecord(TEAMS_CSV, savedCsv)).toEqual(
      parseAuctionRecord(TEAMS_CSV, LOTS_CSV),
    );
  });

  test.each([
    ['label,role,team\n', 'lots.csv row 1: the header lacks basePrice, price'],
    [LOTS_HEADER, 'lots.csv: rowCount=0, expected 1 to 5000'],
    [`${LOTS_HEADER}Sam,,free,,`, 'lots.csv row 2: basePrice: "free" is not an amount'],
    [`${LOTS_HEADER}Sam,,100,Hawks,`, 'lots.csv row 2: price: team and price must both be set'],
    [`${LOTS_HEADER}\nSam,,100,Lions,100`, 'lots.csv row 3: team=Lions is not in teams.csv'],
    [`${LOTS_HEADER}Sam,,100,Hawks,1,000`, 'lots.csv row 2: more cells than columns'],
    [`${LOTS_HEADER}"Sam,,100,,`, 'lots.csv row 2: Quoted field unterminated'],
  ])('refuses the lots %j', (lotsCsv, expectedMessage) => {
    expect(() => parseAuctionRecord(TEAMS_CSV, lotsCsv)).toThrow(expectedMessage);
  });

  test.each([
    ['Hawks,900,,2', 'teams.csv row 4: name=Hawks repeats'],
    ['Lions,900,3,2', 'teams.csv row 4: minSquad: must not exceed maxSquad'],
  ])('refuses the further team %j', (teamRow, expectedMessage) => {
    expect(() => parseAuctionRecord(TEAMS_CSV + teamRow, LOTS_CSV)).toThrow(expectedMessage);
  });
});

describe('a simulated rival', () => {
  function chooseBid(interest, fixture) {
    const state = buildAuctionState({ openLotId: 'lot-1', ...fixture });
    return chooseRivalBid(state, state.teams['team-1'], { interest, now: FIXTURE_TIME });
  }

  test('bids the next amount while it is within its valuation', () => {
    expect(chooseBid(0.5, { bids: [{ teamId: 'team-2', amount: 100 }] })).toEqual({
      kind: 'bid',
      amount: 110,
    });
  });

  test('stops above its valuation', () => {
    expect(chooseBid(0.5, { bids: [{ teamId: 'team-2', amount: 300 }] })).toBeNull();
  });

  test('does not raise its own bid', () => {
    expect(chooseBid(1, { bids: [{ teamId: 'team-1', amount: 100 }] })).toBeNull();
  });

  test('skips a number in which it has no interest', () => {
    expect(chooseBid(0, { settings: { format: 'number' } })).toMatchObject({ kind: 'skip' });
  });
});
