import type { ReactElement } from 'react';
import { formatCo2, formatCount } from '../../../domain/format/format';
import { describeCo2 } from '../../../domain/rankings/areaBasis';
import { listAreaCountries } from '../../../domain/rankings/areas';
import { createCountryTable } from '../../../domain/rankings/countryTable';
import { summarizeGeneration } from '../../../domain/rankings/measures';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { AreaProps } from '../shared/area/AreaPage';
import { SubareaList } from '../shared/area/SubareaList';

/** The countries whose figures add up to those of `area`. */
export function MemberList({ area }: AreaProps): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const countries = listAreaCountries(dataset, area).sort(
    (a, b) => b.generation.co2T - a.generation.co2T,
  );
  return (
    <SubareaList
      title="Countries"
      caption={`CO₂ a year in ${formatCount(countries.length, 'country', 'countries')}`}
      subject={area.name}
      rows={countries.map((country) => ({
        areaId: country.areaId,
        title: country.name,
        subtitle: summarizeGeneration(country),
        value: formatCo2(country.generation.co2T),
        amount: country.generation.co2T,
      }))}
      getSources={() => describeCo2(dataset, area).sources}
      getTable={() => createCountryTable(dataset, countries, 'polluting', currentYear)}
    />
  );
}
