export function PlantScreen(): null {
  return null;
}
