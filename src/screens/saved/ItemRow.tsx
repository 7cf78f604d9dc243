import type { ReactElement } from 'react';
import type { Dataset } from '../../../domain/dataset/dataset';
import { formatCo2, formatCount, formatDate, formatPower } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import { STATUS_PROFILES } from '../../../domain/model/status';
import type { SavedItem } from '../../../domain/saved/items';
import { totalsOfLocated, type Located } from '../../../domain/saved/plantRefs';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo, type GoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { ItemButton } from '../shared/saved/ItemSheet';
import { PLANT_GONE } from '../shared/saved/RemovableRows';
import { Badge } from '../shared/ui/Badge';
import { IconTile } from '../shared/ui/IconTile';
import { ListRow, type ListRowProps } from '../shared/ui/ListRow';

interface ItemRowProps {
  item: SavedItem;
  located: Located;
  onMore(): void;
}

export function ItemRow({ item, located, onMore }: ItemRowProps): ReactElement {
  const { children, ...row } = summaryOf(item, located, useDataset(), useGoTo());
  const goneCount = located.missing.length;
  return (
    <ListRow
      testID={`saved-${item.kind}`}
      title={item.name}
      trailing={<ItemButton item={item} onPress={onMore} />}
      {...row}
    >
      {children}
      {goneCount > 0 && (
        <Badge
          tone="caution"
          label={
            goneCount === 1 ? PLANT_GONE : `${formatCount(goneCount, 'plant')} no longer in dataset`
          }
        />
      )}
    </ListRow>
  );
}

function summaryOf(
  item: SavedItem,
  located: Located,
  dataset: Dataset,
  goTo: GoTo,
): Partial<ListRowProps> {
  const { rows, missing } = located;
  switch (item.kind) {
    case 'list': {
      const { capacityMw, mwByFuel } = totalsOfLocated(dataset, located);
      const size = formatCount(rows.length + missing.length, 'plant');
      return {
        leading: <IconTile icon="format-list-bulleted" tone="accent" />,
        subtitle: capacityMw > 0 ? `${size} · ${formatPower(capacityMw)} operating` : size,
        children: capacityMw > 0 && <FuelMixBar mwByFuel={mwByFuel} height={4} />,
        onPress: () => goTo.screen('PlantList', { listId: item.id }),
      };
    }
    case 'comparison':
      return {
        leading: <IconTile icon="scale-balance" tone="accent" />,
        subtitle: [...rows.map(dataset.plantAt), ...missing].map(getShortName).join(' · '),
        onPress: () => goTo.screen('Compare', { comparisonId: item.id }),
      };
    case 'calculation': {
      const period = STATUS_PROFILES[item.status].isOperating ? 'a year' : 'a year when it ran';
      return {
        leading: <IconTile icon="calculator-variant-outline" tone="accent" />,
        subtitle: `Estimated ${formatCo2(item.annualT)} CO₂ ${period} · ${formatDate(item.createdAt)}`,
        onPress: () => goTo.screen('Calculator', { calculationId: item.id }),
      };
    }
  }
}
