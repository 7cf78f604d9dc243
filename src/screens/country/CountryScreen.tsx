import type { ReactElement } from 'react';
import { hasLiveGrid } from '../../../domain/grid/coverage';
import { listAreaCountries } from '../../../domain/rankings/areas';
import { useDataset } from '../../services/dataset/useDataset';
import { AreaHeadline } from '../shared/area/AreaHeadline';
import { AreaPage, type AreaProps } from '../shared/area/AreaPage';
import { AreaTiles } from '../shared/area/AreaTiles';
import { BeingBuiltSection } from '../shared/area/BeingBuiltSection';
import { CapacitySection } from '../shared/area/CapacitySection';
import { GenerationChart } from '../shared/area/GenerationChart';
import { LargestPlants } from '../shared/area/LargestPlants';
import { IntensityChart } from '../shared/area/MeasureChart';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CoalPanel } from '../shared/rankings/CoalPanel';
import { TrendChart } from '../shared/rankings/TrendChart';
import { ActionTile } from '../shared/ui/ActionTiles';
import { BelowFold } from '../shared/ui/BelowFold';
import { Icon } from '../shared/ui/Icon';
import { ListRow } from '../shared/ui/ListRow';
import { Note } from '../shared/ui/Note';
import { RegionList } from './RegionList';
import { ScoreSection } from './ScoreSection';

export function CountryScreen({ route }: ScreenProps<'Country'>): ReactElement {
  return <AreaPage areaId={`country:${route.params.countryCode}`} Sections={CountrySections} />;
}

function CountrySections({ area }: AreaProps): ReactElement {
  const goTo = useGoTo();
  const [{ code: countryCode, generationYear, listed }] = listAreaCountries(useDataset(), area);
  const hasOperatingPlant = listed.plantCount > 0;

  return (
    <>
      <AreaHeadline area={area} />
      {generationYear === null && (
        <Note>
          {hasOperatingPlant
            ? 'There are no recent national statistics, so these figures cover listed plants only.'
            : `No plant in ${area.name} is listed as operating.`}
        </Note>
      )}
      <AreaTiles area={area}>
        {hasLiveGrid(countryCode) && (
          <ActionTile
            icon="lightning-bolt-outline"
            label="Live grid"
            onPress={() => goTo.screen('CountryGrid', { countryCode })}
          />
        )}
      </AreaTiles>
      <GenerationChart area={area} />
      <BelowFold>
        <IntensityChart area={area} />
        <CapacitySection area={area} />
        <ScoreSection area={area} />
        <TrendChart area={area} period="decade" />
        <BeingBuiltSection area={area}>
          {hasOperatingPlant && (
            <ListRow
              leading={<Icon name="timer-sand" size={24} />}
              title="Retiring Soon"
              subtitle="What closes next"
              onPress={() => goTo.screen('RetiringSoon', { countryCode })}
            />
          )}
        </BeingBuiltSection>
        <CoalPanel countryCode={countryCode} />
        <LargestPlants area={area} />
        <RegionList area={area} />
      </BelowFold>
    </>
  );
}
