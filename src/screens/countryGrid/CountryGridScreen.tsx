export function CountryGridScreen(): null {
  return null;
}
