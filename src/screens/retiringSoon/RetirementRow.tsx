import type { ReactElement } from 'react';
import { formatMw, megawatts } from '../../../domain/format';
import { FUEL_PROFILES } from '../../../domain/fuels';
import type { Retirement, RetirementQuery } from '../../../domain/rankings/retiringSoon';
import { formatYearsRemaining } from '../../../domain/retirement';
import { useDataset } from '../../services/dataset/useDataset';
import { Badge } from '../shared/Badge';
import { PlantRow } from '../shared/PlantRow';

interface RetirementRowProps {
  retirement: Retirement;
  query: RetirementQuery;
  currentYear: number;
}

export function RetirementRow({
  retirement,
  query,
  currentYear,
}: RetirementRowProps): ReactElement {
  const { row, year, retiringMw } = retirement;
  const plant = useDataset().plantAt(row);
  const isWhole = formatMw(retiringMw) === formatMw(plant.capacityMw);
  const part = `${megawatts(retiringMw).value} of ${formatMw(plant.capacityMw)}`;
  const unitNames = plant.units.flatMap(({ name, status, announcedYear }) =>
    name && status === 'operating' && announcedYear === year ? name : [],
  );
  const isAnnounced = query.basis === 'announced';

  return (
    <PlantRow
      plant={plant}
      subtitle={`${FUEL_PROFILES[plant.fuel].label} · ${plant.countryName}${isWhole ? ` · ${formatMw(retiringMw)}` : ''}`}
      value={String(year)}
      valueCaption={formatYearsRemaining(year - currentYear)}
    >
      {!isWhole && (
        <Badge
          label={
            isAnnounced
              ? [part, unitNames.join(', ')].filter(Boolean).join(' · ')
              : `${part} due by ${currentYear + query.horizonYears}`
          }
        />
      )}
      {isAnnounced && year < currentYear && (
        <Badge tone="caution" label="Date passed, not listed as closed" />
      )}
    </PlantRow>
  );
}
