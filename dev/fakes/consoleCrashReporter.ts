import type { CrashReporter } from '../../src/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error, operation) => console.error(`operation=${operation}`, error),
};
