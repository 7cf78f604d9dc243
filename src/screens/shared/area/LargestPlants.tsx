import type { ReactElement } from 'react';
import { formatMw } from '../../../../domain/format/format';
import { getShortName } from '../../../../domain/format/shortName';
import { FUEL_PROFILES } from '../../../../domain/model/fuels';
import { listAreaCountries, selectArea } from '../../../../domain/rankings/areas';
import { rankPlants } from '../../../../domain/rankings/leaderboards';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { PlantRow } from '../plant/PlantRow';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Section } from '../ui/Section';
import type { AreaProps } from './AreaPage';

const ROW_COUNT = 5;

/** Renders nothing for an area without an operating plant. */
export function LargestPlants({ area }: AreaProps): ReactElement | null {
  const goTo = useGoTo();
  const dataset = useDataset();
  const selection = selectArea(dataset, area);
  if (selection.rows.length === 0) return null;
  const namesCountry = listAreaCountries(dataset, area).length > 1;

  function renderRow(row: number): ReactElement {
    const plant = selection.dataset.plantAt(row);
    const detail = namesCountry ? plant.countryName : plant.commissionYear;
    const isOneSide = selection.sideFractions.has(row);
    return (
      <PlantRow
        key={plant.id}
        plant={plant}
        title={getShortName(plant)}
        subtitle={[FUEL_PROFILES[plant.fuel].label, detail].filter(Boolean).join(' · ')}
        valueCaption={isOneSide ? `of ${formatMw(dataset.plants.capacityMw[row])}` : undefined}
      />
    );
  }

  const showAllButton = selection.rows.length > ROW_COUNT && (
    <Button compact onPress={() => goTo.filterOnMap(area.area, { mode: 'table' })}>
      All plants
    </Button>
  );
  return (
    <Section title="Largest plants" action={showAllButton}>
      <RowsCard>{rankPlants(selection, 'largest', ROW_COUNT).map(renderRow)}</RowsCard>
    </Section>
  );
}
