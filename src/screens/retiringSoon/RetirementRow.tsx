import type { ReactElement } from 'react';
import { formatMw, megawatts } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import type { Retirement, RetirementQuery } from '../../../domain/rankings/retiringSoon';
import { formatYearsRemaining } from '../../../domain/timeline/retirement';
import { useDataset } from '../../services/dataset/useDataset';
import { PlantRow } from '../shared/plant/PlantRow';
import { Badge } from '../shared/ui/Badge';

interface RetirementRowProps {
  retirement: Retirement;
  query: RetirementQuery;
  currentYear: number;
}

/** Which part of the plant the row's year is about. Null where it is all of it. */
function describePart(
  plant: Plant,
  { retirement, query, currentYear }: RetirementRowProps,
): string | null {
  const { year, inYearMw, retiringMw } = retirement;
  if (formatMw(inYearMw) === formatMw(plant.capacityMw)) return null;
  const part = `${megawatts(inYearMw).value} of ${formatMw(plant.capacityMw)}`;
  if (query.basis === 'estimated') {
    const later = `, ${megawatts(retiringMw).value} by ${currentYear + query.horizonYears}`;
    return `${part} due in ${year}${retiringMw > inYearMw ? later : ''}`;
  }
  const unitNames = plant.units.flatMap(({ name, status, announcedYear }) =>
    name && STATUS_PROFILES[status].isOperating && announcedYear === year ? name : [],
  );
  return unitNames.length > 0 ? `${part}: ${unitNames.join(', ')}` : part;
}

export function RetirementRow(props: RetirementRowProps): ReactElement {
  const {
    retirement: { row, year },
    query,
    currentYear,
  } = props;
  const dataset = useDataset();
  const plant = dataset.plantAt(row);
  const part = describePart(plant, props);
  const caption = fuelAndPlaceOf(dataset, plant);
  const isEstimate = query.basis === 'estimated';

  return (
    <PlantRow
      plant={plant}
      subtitle={part ? caption : `${caption} · ${formatMw(plant.capacityMw)}`}
      value={isEstimate ? `est. ${year}` : String(year)}
      valueCaption={formatYearsRemaining(year - currentYear)}
    >
      {part && <Badge label={part} />}
      {!isEstimate && year < currentYear && (
        <Badge tone="caution" label="Date passed, not listed as closed" />
      )}
    </PlantRow>
  );
}
