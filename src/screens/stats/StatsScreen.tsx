export function StatsScreen(): null {
  return null;
}
