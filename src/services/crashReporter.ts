import NativeCrashlytics from '../specs/NativeCrashlytics';

export interface CrashReporter {
  /** Records a non-fatal error. `operation` names what failed and holds no personal data. */
  recordError(error: unknown, operation: string): void;
}

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

const HERMES_FRAME_PATTERN = /^ +at (.+) \(.*:(\d+:\d+)\)$/gm;

/** A message can quote a name, a file or an id, so the copy has the error's code in its place. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`type=${typeof error}`);
  const redactedError = new Error(`code=${'code' in error ? error.code : 'none'}`);
  redactedError.name = error.name;
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

/** In the format that metro-symbolicate reads. */
function listFrames({ stack = '' }: Error): string[] {
  const matches = [...stack.matchAll(HERMES_FRAME_PATTERN)];
  return matches.map(([, functionName, position]) => `${functionName}@${position}`);
}

export const crashReporter: CrashReporter = {
  recordError(error, operation) {
    const redactedError = redactError(error);
    const reason = `operation=${operation}, ${redactedError.message}`;
    NativeCrashlytics.recordError(redactedError.name, reason, listFrames(redactedError));
  },
};

export function installGlobalErrorHandlers(): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    crashReporter.recordError(error, 'uncaughtError');
    // A fatal error becomes a native crash, whose message Crashlytics uploads too.
    handleByDefault(redactError(error), isFatal);
  });
  // React Native tracks rejections only in debug builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => crashReporter.recordError(error, 'unhandledRejection'),
  });
}
