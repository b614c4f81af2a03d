import { range } from 'es-toolkit';
import fc from 'fast-check';
import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { buildListing, matchesFilter } from '../../domain/search/listings';
import { addHiddenHost, addRecentSearch } from '../../domain/search/searchPreferences';
import { findMatch, getIndexTokens, getQueryTokens } from '../../domain/search/searchText';

function buildListedAuction(status) {
  return buildAuctionState({ status, settings: { visibility: 'listed' } }).auction;
}

describe('findMatch', () => {
  test.each([
    ['Office Premier League', 'MIER lea', 'mier Lea'],
    ['Padel (Mixed)', '(', '('],
    ['C++ Guild Cup', 'c++', 'C++'],
    ['Coupe élite', 'É', 'é'],
    ['Coupe E\u0301lite', 'él', 'Él'],
    ['St John’s Cup', "john's", 'John’s'],
    ['City  Padel', ' city padel ', 'City Padel'],
    ['İzmir Ligi', 'izmir l', 'İzmir L'],
    ['ΑΡΗΣ', 'αρης', 'ΑΡΗΣ'],
    ['🏏 मुंबई लीग', 'लीग', 'लीग'],
  ])('in %j, %j matches %j', (text, query, expected) => {
    expect(findMatch(text, query)).toBe(expected);
  });

  test('treats a regular expression as plain text', () => {
    expect(findMatch('Office Premier League', '.*')).toBeNull();
  });
});

test('the tokens of any substring are among the index tokens of its text', () => {
  const characterList = fc.array(fc.constantFrom(...'aBéİΣ(+ 🏏ل'), { maxLength: 20 });
  fc.assert(
    fc.property(characterList, fc.nat(20), fc.nat(20), (characters, startIndex, length) => {
      const query = characters.slice(startIndex, startIndex + length).join('');
      const indexTokens = getIndexTokens([characters.join('')]);
      return getQueryTokens(query).every(token => indexTokens.includes(token));
    }),
    { seed: 1 },
  );
});

test('the tokens of a long query cover its end', () => {
  expect(getQueryTokens('League 1999')).toEqual(['leagu', 'e 199', ' 1999']);
});

describe('listings', () => {
  test.each(['scheduled', 'live', 'paused'])('a listed %s auction has one', status => {
    expect(buildListing(buildListedAuction(status))).toMatchObject({ status });
  });

  test.each(['draft', 'completed', 'cancelled'])('a listed %s auction has none', status => {
    expect(buildListing(buildListedAuction(status))).toBeNull();
  });

  test('a private auction has none', () => {
    expect(buildListing(buildAuctionState().auction)).toBeNull();
  });

  test('a query matches the sport', () => {
    const filter = { queryText: 'rick', hiddenHostIds: [] };

    expect(matchesFilter({ name: 'Office League', sport: 'Cricket' }, filter)).toBe(true);
  });

  test('a query does not match across the name and the sport', () => {
    const filter = { queryText: 'league cri', hiddenHostIds: [] };

    expect(matchesFilter({ name: 'Office League', sport: 'Cricket' }, filter)).toBe(false);
  });
});

describe('addRecentSearch', () => {
  test('moves a repeated search to the front, whatever its case', () => {
    expect(addRecentSearch(['cup', 'padel'], ' Padel ')).toEqual(['Padel', 'cup']);
  });

  test('keeps the ten newest', () => {
    expect(addRecentSearch([...'abcdefghij'], 'new')).toEqual(['new', ...'abcdefghi']);
  });

  test('ignores a blank search', () => {
    expect(addRecentSearch(['cup'], '  ')).toEqual(['cup']);
  });
});

describe('addHiddenHost', () => {
  test('removes line breaks from the name, which the rules would refuse', () => {
    expect(addHiddenHost({}, { hostId: 'tom', hostName: 'Tom\nB' })).toEqual({ tom: 'Tom B' });
  });

  test('refuses a 201st host', () => {
    const hiddenHosts = Object.fromEntries(range(200).map(index => [`host-${index}`, 'Host']));

    expect(addHiddenHost(hiddenHosts, { hostId: 'tom', hostName: 'Tom' })).toBeNull();
  });
});
