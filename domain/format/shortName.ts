const PLANT_TYPE_WORDS =
  / (solar|wind|hydroelectric|(nuclear |geothermal |thermal )?power) (project|farm|park|station|plant)s?\b/i;

/** Returns `name` without the words for its plant type: "Drax" for "Drax power station". */
export function getShortName({ name }: { name: string }): string {
  return name.replace(PLANT_TYPE_WORDS, '');
}
