import type { ReactElement } from 'react';
import { formatPct } from '../../../domain/format/format';
import { findZoneByRegion } from '../../../domain/grid/zones';
import { getAreaFigures, listAreaCountries } from '../../../domain/rankings/areas';
import { sharePct } from '../../../domain/util/sum';
import { useDataset } from '../../services/dataset/useDataset';
import { AreaHeadline } from '../shared/area/AreaHeadline';
import { AreaPage, type AreaProps } from '../shared/area/AreaPage';
import { AreaTiles } from '../shared/area/AreaTiles';
import { BeingBuiltSection } from '../shared/area/BeingBuiltSection';
import { CapacitySection } from '../shared/area/CapacitySection';
import { LargestPlants } from '../shared/area/LargestPlants';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { TrendChart } from '../shared/rankings/TrendChart';
import { ActionTile } from '../shared/ui/ActionTiles';
import { BelowFold } from '../shared/ui/BelowFold';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';

export function RegionScreen({ route }: ScreenProps<'Region'>): ReactElement {
  return <AreaPage areaId={`region:${route.params.regionId}`} Sections={RegionSections} />;
}

function RegionSections({ area }: AreaProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const [country] = listAreaCountries(dataset, area);
  const zone = findZoneByRegion(country.code, area.name);
  const capacityPct = sharePct(getAreaFigures(dataset, area).totalMw, country.listed.capacityMw);

  return (
    <>
      <AreaHeadline area={area} />
      <AreaTiles area={area}>
        {zone && (
          <ActionTile
            icon="lightning-bolt-outline"
            label="Live grid"
            spokenLabel={`Live grid: ${zone.name}`}
            onPress={() =>
              goTo.screen('CountryGrid', { countryCode: country.code, zoneId: zone.id })
            }
          />
        )}
      </AreaTiles>
      <RowsCard>
        <Fact
          label="Country"
          value={country.name}
          basis={`${formatPct(capacityPct)} of its listed capacity is here`}
          onPress={() => goTo.country(country.code)}
        />
      </RowsCard>
      <CapacitySection area={area} />
      <BelowFold>
        <LargestPlants area={area} />
        <BeingBuiltSection area={area} />
        <TrendChart area={area} period="decade" />
      </BelowFold>
    </>
  );
}
