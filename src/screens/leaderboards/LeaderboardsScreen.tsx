export function LeaderboardsScreen(): null {
  return null;
}
