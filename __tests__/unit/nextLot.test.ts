import { openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { openNextLot } from '../../src/store/actions/liveActions';
import { selectAuction } from '../../src/store/selectors/auctionSelectors';

const SOLD_LOT = { result: { teamId: 'team-1', price: 100 } };

afterEach(() => jest.restoreAllMocks());

test.each([
  { format: 'number', randomValue: 0, expectedLotId: 'lot-2' },
  { format: 'number', randomValue: 0.99, expectedLotId: 'lot-4' },
  { format: 'player', randomValue: 0.99, expectedLotId: 'lot-2' },
])(
  'Next lot opens $expectedLotId for format=$format and randomValue=$randomValue',
  async ({ format, randomValue, expectedLotId }) => {
    const { host } = await openInMemoryRoom({
      settings: { format },
      lots: [SOLD_LOT, {}, {}, {}, SOLD_LOT],
    });
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

    await host.runAction(openNextLot);

    expect(host.selectValue(selectAuction).currentLotId).toBe(expectedLotId);
  },
);
