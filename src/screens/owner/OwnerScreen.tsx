export function OwnerScreen(): null {
  return null;
}
