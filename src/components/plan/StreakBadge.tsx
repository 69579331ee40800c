export function StreakBadge(): null {
  return null;
}
