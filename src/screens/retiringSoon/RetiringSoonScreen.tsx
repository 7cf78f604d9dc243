export function RetiringSoonScreen(): null {
  return null;
}
