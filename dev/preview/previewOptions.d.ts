import type { EmulatorAddress } from '../emulators/emulatorAddress';
import type { TestAccount } from '../fixtures/testAccounts';

declare global {
  interface Window {
    /** Set by a script that drives the preview, before the page loads. */
    previewOptions?: { address?: EmulatorAddress; account?: TestAccount };
  }
}
