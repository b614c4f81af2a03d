import { getRefusalMessage } from '../../domain/refusals';
import { joinCodeSchema } from '../../domain/schemas/primitives';
import { getFailureReason } from '../../src/store/api/requests';
import { selectOwnTeam } from '../../src/store/selectors/auctionSelectors';
import { parseArguments } from '../parseArguments';
import { runScript, UsageError } from '../runScript';
import { LIVE_JOIN_CODE } from '../seed/sampleAuctions';
import { joinRivals, runRival } from './rivals';

const USAGE = `Usage: npm run simulate-bidders -- [8-digit join code, default ${LIVE_JOIN_CODE}]`;

function explainJoinFailure(error: unknown, code: string): unknown {
  const reason = getFailureReason(error);
  if (reason === 'unknown error') return error;
  if (reason === 'offline') return new UsageError('The emulators are not running: npm run dev');
  return new UsageError(`Cannot join code=${code}: ${getRefusalMessage(reason)}`);
}

async function main() {
  const code = parseArguments(USAGE, {}).positionals.join('') || LIVE_JOIN_CODE;
  if (!joinCodeSchema.safeParse(code).success) throw new UsageError(USAGE);

  const rivals = await joinRivals(code).catch(error => {
    throw explainJoinFailure(error, code);
  });
  const [firstRival] = rivals;
  if (!firstRival)
    throw new UsageError(`Every team of code=${code} is taken. Add a team in Setup.`);

  for (const { client, auctionId } of rivals) {
    const team = selectOwnTeam(client.store.getState(), auctionId);
    console.log(`${team?.ownerName} bids for ${team?.name}.`);
  }
  const { name, hostName } = firstRival.client.getAuctionState(firstRival.auctionId).auction;
  console.log(`\nSign in as ${hostName} and open a lot in ${name}. Ctrl-C stops the rivals.\n`);
  await Promise.all(rivals.map(runRival));
}

runScript(main);
