export function SourcesScreen(): null {
  return null;
}
