import { randomUUID } from 'node:crypto';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { formatCastUrl, issueCastUrlContract } from '../../domain/callables/castContracts';
import { uploadImageContract } from '../../domain/callables/imageContracts';
import type { ImageOwner } from '../../domain/schemas/image';
import type { OpRequest } from '../../domain/schemas/op';
import type { AuctionFixture } from '../fixtures/auctionFixtures';
import { createTestToken } from '../fixtures/testAccounts';
import { getAdminClient } from './adminDatabase';
import { seedAuction } from './seedAuction';
import { seedUser } from './seedUser';

/** Seeds a Premium host's auction with a cast URL, and returns functions that act as that host. */
export async function seedCastAuction(fixture: AuctionFixture = {}) {
  const host = await seedUser({ plan: 'premium' });
  const { auctionId, code } = await seedAuction({ ...fixture, host });

  async function callAsHost(name: string, input: object = {}): Promise<unknown> {
    const { auth, functions } = getAdminClient();
    const { idToken } = createTestToken(host, 'google');
    await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
    return (await httpsCallable(functions, name)({ auctionId, ...input })).data;
  }

  async function submitOps(...requests: OpRequest[]): Promise<void> {
    const ops = requests.map((request, index) => ({
      sequence: index + 1,
      op: { ...request, issuedAt: Date.now() },
    }));
    await callAsHost('submitOps', { queueId: randomUUID(), ops });
  }

  async function attachImage(owner: ImageOwner, file: Buffer): Promise<string> {
    const data = file.toString('base64');
    const changes = uploadImageContract.output.parse(
      await callAsHost('uploadImage', { owner, data }),
    );
    await submitOps(
      owner.kind === 'lot'
        ? { type: 'updateLot', lotId: owner.id, changes }
        : { type: 'updateTeam', teamId: owner.id, changes },
    );
    return changes.imageId;
  }

  const address = issueCastUrlContract.output.parse(await callAsHost('issueCastUrl'));
  const url = formatCastUrl(address);
  return { host, auctionId, code, ...address, url, callAsHost, submitOps, attachImage };
}
