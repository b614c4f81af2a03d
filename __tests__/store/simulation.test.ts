import { parseAuctionRecord } from '../../dev/simulation/auctionFiles';
import { replayAuction } from '../../dev/simulation/replayAuction';

const TEAMS_CSV = `name,budget,minSquad,maxSquad
Hawks,1000,,2
Vipers,500,0,2`;

const LOTS_CSV = `label,role,basePrice,team,price
Sam Okafor,Batter,100,Hawks,700
Lucía Fernández,,100,,
Sam Okafor,Bowler,50,Vipers,50`;

describe.each([{ isOffline: false }, { isOffline: true }])('with isOffline=$isOffline', options => {
  test('a replayed auction exports one row for each sale', async () => {
    const csv = await replayAuction(parseAuctionRecord(TEAMS_CSV, LOTS_CSV), options);

    expect(csv).toBe('team,label,price\nHawks,Sam Okafor,700\nVipers,Sam Okafor,50');
  });

  test('a sale below the base price fails with its row', async () => {
    const record = parseAuctionRecord(TEAMS_CSV, LOTS_CSV.replace('700', '99'));

    await expect(replayAuction(record, options)).rejects.toThrow(
      'lots.csv row 2: sale refused (below base price)',
    );
  });
});
