export function CountryScreen(): null {
  return null;
}
