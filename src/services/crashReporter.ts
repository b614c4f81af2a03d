export interface CrashReporter {
  /** Records a non-fatal error. `operation` names what failed and holds no personal data. */
  recordError(error: unknown, operation: string): void;
}
