import path from 'node:path';
import { runWithEmulators } from '../emulators/startEmulators';
import { parseArguments } from '../parseArguments';
import { runScript, UsageError } from '../runScript';
import { readAuctionRecord } from './auctionFiles';
import { replayAuction } from './replayAuction';

const USAGE = `Usage: npm run -s simulate-auction -- <directory> [--offline]

<directory> holds two files:
  teams.csv  name,budget,minSquad,maxSquad    (an empty minSquad means maxSquad)
  lots.csv   label,role,basePrice,team,price  (team and price are empty for an unsold lot)`;

async function main() {
  const { values, positionals } = parseArguments(USAGE, { offline: { type: 'boolean' } });
  const [directory] = positionals;
  if (!directory || positionals.length > 1) throw new UsageError(USAGE);

  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const record = await readAuctionRecord(path.resolve(process.env.INIT_CWD ?? '', directory));
  const isOffline = values.offline ?? false;
  console.log(await runWithEmulators(() => replayAuction(record, { isOffline })));
}

runScript(main);
