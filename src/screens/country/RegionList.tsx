import type { ReactElement } from 'react';
import { formatCount, formatPower } from '../../../domain/format/format';
import { describeListedCapacity } from '../../../domain/rankings/areaBasis';
import { listRegionTotals } from '../../../domain/rankings/areas';
import { createSubareaTable } from '../../../domain/rankings/areaTables';
import { useDataset } from '../../services/dataset/useDataset';
import type { AreaProps } from '../shared/area/AreaPage';
import { SubareaList } from '../shared/area/SubareaList';

export function RegionList({ area }: AreaProps): ReactElement {
  const dataset = useDataset();
  const regions = listRegionTotals(dataset, area);
  return (
    <SubareaList
      title="Regions"
      caption="Listed plants in operation"
      subject={area.name}
      rows={regions.map(({ areaId, name, plantCount, capacityMw }) => ({
        areaId,
        title: name,
        subtitle: formatCount(plantCount, 'plant'),
        value: formatPower(capacityMw),
        amount: capacityMw,
      }))}
      getSources={() => describeListedCapacity(dataset, area).sources}
      getTable={() => createSubareaTable(dataset, area, regions)}
    />
  );
}
