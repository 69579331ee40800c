export function ReminderSetting(): null {
  return null;
}
