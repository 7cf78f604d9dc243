import type { ReactElement } from 'react';
import { isWholeCountries } from '../../../domain/rankings/areas';
import { AreaHeadline } from '../shared/area/AreaHeadline';
import { AreaPage, type AreaProps } from '../shared/area/AreaPage';
import { AreaTiles } from '../shared/area/AreaTiles';
import { BeingBuiltSection } from '../shared/area/BeingBuiltSection';
import { CapacitySection } from '../shared/area/CapacitySection';
import { GenerationChart } from '../shared/area/GenerationChart';
import { LargestPlants } from '../shared/area/LargestPlants';
import { IntensityChart } from '../shared/area/MeasureChart';
import type { ScreenProps } from '../shared/navigation/routes';
import { BelowFold } from '../shared/ui/BelowFold';
import { MemberList } from './MemberList';

/** The page of an area of several countries: a group, a continent or the world. */
export function AreaScreen({ route }: ScreenProps<'Area'>): ReactElement {
  return <AreaPage areaId={route.params.areaId} Sections={AreaSections} />;
}

function AreaSections({ area }: AreaProps): ReactElement {
  return (
    <>
      <AreaHeadline area={area} />
      <AreaTiles area={area} />
      <GenerationChart area={area} />
      <BelowFold>
        <IntensityChart area={area} />
        {isWholeCountries(area) && <MemberList area={area} />}
        <CapacitySection area={area} />
        <BeingBuiltSection area={area} />
        <LargestPlants area={area} />
      </BelowFold>
    </>
  );
}
