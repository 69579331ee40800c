import type { Reminders } from '../src/types/services/reminders';

export type FakeRemindersOptions = Record<string, never>;

export class FakeReminders implements Reminders {
  constructor(_options?: FakeRemindersOptions) {}

  async cancel(): Promise<void> {}
}
