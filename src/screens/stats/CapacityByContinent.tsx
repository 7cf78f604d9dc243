import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatPct } from '../../../domain/format/format';
import type { World } from '../../../domain/rankings/world';
import { sharePct } from '../../../domain/util/sum';
import { powerFormatFor } from '../shared/charts/scales';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';

export function CapacityByContinent({ world }: { world: World }): ReactElement {
  const goTo = useGoTo();
  const format = powerFormatFor(world.capacityMw);
  return (
    <RowsCard>
      {world.continents.map(({ continent, capacityMw, operatingCount, mwByFuel }, _, [largest]) => (
        <ListRow
          key={continent}
          testID={`continent:${continent}`}
          title={continent}
          subtitle={formatCount(operatingCount, 'plant')}
          value={format(capacityMw)}
          valueCaption={formatPct(sharePct(capacityMw, world.capacityMw))}
          onPress={() => goTo.filterOnMap({ continents: [continent] }, { mode: 'table' })}
        >
          <View style={{ width: `${sharePct(capacityMw, largest.capacityMw)}%`, minWidth: 2 }}>
            <FuelMixBar mwByFuel={mwByFuel} />
          </View>
        </ListRow>
      ))}
    </RowsCard>
  );
}
