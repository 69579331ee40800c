export function TodayHabitsSection(): null {
  return null;
}
