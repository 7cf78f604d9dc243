import type { Dataset } from '../dataset/dataset';
import { STEPS_PER_DEGREE } from '../dataset/format';
import { textReader } from '../dataset/textColumn';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import type { PlantMarker } from './markers';

/** The radius of the head of the selected plant's pin, in points. */
export const PIN_RADIUS = 16;

export function createPlantMarker(
  { plants, names }: Dataset,
  row: number,
  radius: number,
): PlantMarker {
  return {
    kind: 'plant',
    row,
    name: textReader(names)(row),
    lat: plants.latSteps[row] / STEPS_PER_DEGREE,
    lon: plants.lonSteps[row] / STEPS_PER_DEGREE,
    radius,
    fuel: FUELS[plants.fuel[row]],
    status: STATUSES[plants.status[row]],
    capacityMw: plants.capacityMw[row],
    label: null,
  };
}
