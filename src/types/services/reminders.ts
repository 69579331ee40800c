export interface Reminders {
  cancel(): Promise<void>;
}
