export function LiveGridScreen(): null {
  return null;
}
