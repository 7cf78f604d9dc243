export function PlantListScreen(): null {
  return null;
}
