import type { ReactElement } from 'react';
import { sumGroups } from '../../../../domain/dataset/fuelGroups';
import { computeIntensityGPerKwh } from '../../../../domain/emissions/generation';
import { toEnergyQuantity, toIntensityQuantity } from '../../../../domain/format/energy';
import { co2, formatNumber, power } from '../../../../domain/format/format';
import {
  describeCapacity,
  describeCo2,
  describeGeneration,
  describeIntensity,
} from '../../../../domain/rankings/areaBasis';
import { getAreaFigures } from '../../../../domain/rankings/areas';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { CitedFigures, type HeadlineFigure } from '../share/CitedFigures';
import type { AreaProps } from './AreaPage';

/** Leads with generation where national statistics give it, and else with the listed plants. */
export function AreaHeadline({ area }: AreaProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const { generation, generationYear, listed, totalMw } = getAreaFigures(dataset, area);

  const leadingFigures: HeadlineFigure[] =
    generationYear === null
      ? [
          { label: 'Capacity', ...power(totalMw), basis: describeCapacity(dataset, area) },
          {
            label: 'Plants',
            value: formatNumber(listed.plantCount),
            linkText: 'Show table',
            onPress: () => goTo.filterOnMap(area.area, { mode: 'table' }),
          },
        ]
      : [
          {
            label: 'Generation',
            ...toEnergyQuantity(sumGroups(generation.twhByGroup)),
            basis: describeGeneration(dataset, area),
          },
          {
            label: 'Carbon intensity',
            ...toIntensityQuantity(computeIntensityGPerKwh(generation) ?? 0),
            basis: describeIntensity(dataset, area),
          },
        ];

  return (
    <CitedFigures
      subject={area.name}
      figures={[
        ...leadingFigures,
        { label: 'CO₂ a year', ...co2(generation.co2T), basis: describeCo2(dataset, area) },
      ]}
    />
  );
}
