import type { ReactElement } from 'react';
import type { Dataset } from '../../../domain/dataset/dataset';
import { formatCo2, formatMw, formatPct } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import { getShortName } from '../../../domain/format/shortName';
import type { Holding } from '../../../domain/owners/holdings';
import { sharePct } from '../../../domain/util/sum';
import { PlantRow } from '../shared/plant/PlantRow';

interface HoldingRowProps {
  /** The projection of the holding's selection. */
  dataset: Dataset;
  holding: Holding;
}

export function HoldingRow({ dataset, holding }: HoldingRowProps): ReactElement {
  const { row, capacityMw, assumedMw } = holding;
  const plant = dataset.plantAt(row);
  const share = `${formatPct(sharePct(capacityMw, plant.capacityMw), 1)} of ${formatMw(plant.capacityMw)}`;
  return (
    <PlantRow
      plant={plant}
      title={getShortName(plant)}
      subtitle={`${fuelAndPlaceOf(dataset, plant)}\n${share}${assumedMw > 0 ? ', assumed' : ''}`}
      value={formatMw(capacityMw)}
      valueCaption={formatValueCaption(holding)}
    />
  );
}

function formatValueCaption({ closingYear, annualCo2T }: Holding): string | undefined {
  if (closingYear !== null) return `from ${closingYear}`;
  return annualCo2T > 0 ? `${formatCo2(annualCo2T)} CO₂` : undefined;
}
