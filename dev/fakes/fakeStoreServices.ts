import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { Clock } from '../../src/services/clock';
import type { CrashReporter } from '../../src/services/crashReporter';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { NetworkMonitor } from '../../src/services/networkMonitor';
import type { SignInTokenProvider } from '../../src/services/signInTokenProvider';
import type { SignInProvider } from '../../domain/schemas/user';
import { createTestToken, type TestAccount } from '../fixtures/testAccounts';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isAvailable = true;
  private readonly listeners = new Set<(isAvailable: boolean) => void>();

  subscribeToNetwork(listener: (isAvailable: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isAvailable);
    return () => this.listeners.delete(listener);
  }

  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.listeners.forEach(listener => listener(isAvailable));
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new Set<() => void>();

  isInForeground() {
    return this.isForeground;
  }

  subscribeToForeground(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) this.listeners.forEach(listener => listener());
  }
}

export class SkewedClock implements Clock {
  /** Positive for a device whose clock is fast. */
  skewMs = 0;

  getDeviceTime() {
    return Date.now() + this.skewMs;
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }
}

export class RecordingCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; operation: string }[] = [];

  recordError(error: unknown, operation: string) {
    this.reports.push({ error, operation });
  }
}

export function createPresetTokenProvider(account: TestAccount): SignInTokenProvider {
  return { requestToken: async (provider: SignInProvider) => createTestToken(account, provider) };
}
