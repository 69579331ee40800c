export interface CrashReporter {
  reportError(error: unknown): void;
  /** Records a breadcrumb. Both arguments are constants, never user data. */
  recordFailedCall(operation: string, code: string): void;
}
