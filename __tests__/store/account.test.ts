import { setImmediate as flushPromises } from 'node:timers/promises';
import { disableNetwork } from 'firebase/firestore';
import { createTestToken } from '../../dev/fixtures/testAccounts';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { accountApi } from '../../src/store/api/accountApi';
import { sessionApi } from '../../src/store/api/sessionApi';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import { connectClient } from '../support/clients';

describe('preferences', () => {
  test('a change made offline is still waiting to be sent after a restart', async () => {
    const client = await connectClient(await seedUser());
    client.services.network.setAvailable(false);
    await disableNetwork(client.services.firebase.firestore);
    client.store.dispatch(preferencesChanged({ recentSearches: ['padel'] }));
    await flushPromises();

    await client.restartStore();
    await flushPromises();

    expect(client.store.getState().preferences.unsentChanges).toEqual({
      recentSearches: ['padel'],
    });
  });

  test('unhiding a host removes them from the stored map', async () => {
    const user = await seedUser();
    await mergeDocument(`users/${user.id}`, { hiddenHosts: { tom: 'Tom', mei: 'Mei' } });
    const client = await connectClient(user);

    client.store.dispatch(preferencesChanged({ hiddenHosts: { mei: 'Mei' } }));
    await client.waitUntil(state => state.preferences.unsentChanges === null);

    expect((await readDocument(`users/${user.id}`)).hiddenHosts).toEqual({ mei: 'Mei' });
  });
});

describe('deleting an account that signs in with Apple', () => {
  /** Apple's dialog answers with `token`. */
  async function deleteAccount(user, token) {
    const { services, store } = await connectClient(user);
    await store.dispatch(sessionApi.endpoints.signIn.initiate('apple'));
    services.signInTokens.requestToken = async () => token;
    return store.dispatch(accountApi.endpoints.deleteAccount.initiate());
  }

  test('revokes the Apple authorization', async () => {
    const user = await seedUser();
    const token = { ...createTestToken(user, 'apple'), revokeAuthorization: jest.fn() };

    expect(await deleteAccount(user, token)).toEqual({ data: 'deleted' });

    expect(token.revokeAuthorization).toHaveBeenCalledWith(expect.any(String));
  });

  test("keeps the account if the user cancels Apple's dialog", async () => {
    const user = await seedUser();

    await deleteAccount(user, null);

    expect(await readDocument(`users/${user.id}`)).toBeDefined();
  });

  test('keeps the account if the revocation fails', async () => {
    const user = await seedUser();
    const revokeAuthorization = () => Promise.reject(new Error('status=500'));

    await deleteAccount(user, { ...createTestToken(user, 'apple'), revokeAuthorization });

    expect(await readDocument(`users/${user.id}`)).toBeDefined();
  });

  test('refuses the token of another Apple ID', async () => {
    const result = await deleteAccount(
      await seedUser(),
      createTestToken(await seedUser(), 'apple'),
    );

    expect(result).toEqual({ error: { reason: 'account mismatch' } });
  });
});
