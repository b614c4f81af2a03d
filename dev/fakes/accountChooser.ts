import type { SignInTokenProvider } from '../../src/services/signInTokenProvider';
import { createTestToken, TEST_ACCOUNTS } from '../fixtures/testAccounts';
import { requestChoice } from './DevPrompt';

/** Offers the test logins where Google or Apple would show their own account picker. */
export const accountChooser: SignInTokenProvider = {
  async requestToken(provider) {
    const account = await requestChoice(
      'Choose a test login',
      Object.values(TEST_ACCOUNTS).map(value => ({
        title: value.displayName,
        subtitle: value.description,
        value,
      })),
    );
    return account && createTestToken(account, provider);
  },
};
