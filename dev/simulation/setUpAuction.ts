import { pick } from 'es-toolkit';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { addLots, addTeams } from '../../src/store/actions/setupActions';
import { auctionsApi } from '../../src/store/api/auctionsApi';
import { membershipApi } from '../../src/store/api/membershipApi';
import { generateId } from '../../src/store/ids';
import { selectTeams } from '../../src/store/selectors/auctionSelectors';
import type { RootState } from '../../src/store/types';
import { DEFAULT_SETTINGS } from '../fixtures/auctionFixtures';
import { HeadlessClient } from '../headless/HeadlessClient';
import { buildTestAccount, seedUser } from '../seed/seedUser';
import type { AuctionRecord } from './auctionFiles';

export interface TeamOwner {
  teamId: string;
  teamName: string;
  client: HeadlessClient;
}

export interface SimulatedAuction {
  auctionId: string;
  host: HeadlessClient;
  owners: TeamOwner[];
}

async function loadJoinCode(host: HeadlessClient, auctionId: string): Promise<string> {
  const { watchAccess } = auctionsApi.endpoints;
  const selectCode = (state: RootState) =>
    watchAccess.select(auctionId)(state).data?.value?.code ?? '';
  host.store.dispatch(watchAccess.initiate(auctionId));
  await host.waitUntil(state => selectCode(state) !== '');
  return selectCode(host.store.getState());
}

async function createAuction(host: HeadlessClient, record: AuctionRecord): Promise<string> {
  const auctionId = generateId(host.services);
  const request = { auctionId, settings: DEFAULT_SETTINGS };
  await host.store.dispatch(auctionsApi.endpoints.createAuction.initiate(request)).unwrap();
  await host.openAuction(auctionId);

  const teams = record.teams.map(team => pick(team, ['name', 'budget', 'minSquad', 'maxSquad']));
  const lots = record.lots.map(lot => pick(lot, ['label', 'role', 'basePrice']));
  host.runHostAction(addTeams(auctionId, teams));
  host.runHostAction(addLots(auctionId, lots));
  await host.waitUntilSynced(auctionId);
  return auctionId;
}

/** Creates and starts the auction of `record`, with one signed-in device for each team. */
export async function setUpAuction(record: AuctionRecord): Promise<SimulatedAuction> {
  const host = await HeadlessClient.connectAccount(await seedUser({ plan: 'premium' }));
  const auctionId = await createAuction(host, record);
  const code = await loadJoinCode(host, auctionId);

  const owners: TeamOwner[] = [];
  for (const { id: teamId, name: teamName } of selectTeams(host.store.getState(), auctionId)) {
    const client = await HeadlessClient.connectAccount(buildTestAccount({ displayName: teamName }));
    const request = { code, choice: { kind: 'team', teamId } } as const;
    await client.store.dispatch(membershipApi.endpoints.joinAuction.initiate(request)).unwrap();
    await client.openAuction(auctionId);
    owners.push({ teamId, teamName, client });
  }

  await host.waitUntilSynced(auctionId);
  host.runHostAction(enqueueOp(auctionId, { type: 'start' }));
  await host.waitUntilSynced(auctionId);
  return { auctionId, host, owners };
}
