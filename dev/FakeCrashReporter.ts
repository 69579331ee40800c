import type { CrashReporter } from '../src/types/services/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  readonly failedCalls: { operation: string; code: string }[] = [];

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };

  recordFailedCall = (operation: string, code: string): void => {
    this.failedCalls.push({ operation, code });
  };
}
