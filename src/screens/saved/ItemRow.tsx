import type { ReactElement } from 'react';
import type { Dataset } from '../../../domain/dataset/dataset';
import { formatCo2, formatCount, formatDate, formatPower } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import { formatFactors } from '../../../domain/saved/calculator';
import { getUpdatedAt, type SavedItem } from '../../../domain/saved/items';
import { PLANT_GONE, totalsOfLocated, type Located } from '../../../domain/saved/plantRefs';
import { STATUS_WORDING } from '../../../domain/saved/statusWording';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo, type GoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { ItemButton } from '../shared/saved/ItemSheet';
import { ItemSummaryRow } from '../shared/saved/ItemSummaryRow';
import { Badge } from '../shared/ui/Badge';
import type { ListRowProps } from '../shared/ui/ListRow';

interface ItemRowProps {
  item: SavedItem;
  located: Located;
  onMore(): void;
}

export function ItemRow({ item, located, onMore }: ItemRowProps): ReactElement {
  const { children, ...row } = getRowProps(item, located, useDataset(), useGoTo());
  const goneCount = located.missing.length;
  return (
    <ItemSummaryRow
      testID={`saved-${item.kind}`}
      item={item}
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
    </ItemSummaryRow>
  );
}

function getRowProps(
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
        subtitle: capacityMw > 0 ? `${size} · ${formatPower(capacityMw)} operating` : size,
        children: capacityMw > 0 && <FuelMixBar mwByFuel={mwByFuel} height={4} />,
        onPress: () => goTo.screen('PlantList', { listId: item.id }),
      };
    }
    case 'comparison':
      return {
        subtitle: [...rows.map(dataset.plantAt), ...missing].map(getShortName).join(' · '),
        onPress: () => goTo.screen('Compare', { comparisonId: item.id }),
      };
    case 'calculation': {
      const annual = `${formatCo2(item.annualT)} CO₂ a year${STATUS_WORDING[item.status].annualSuffix}`;
      return {
        subtitle: `${annual} · ${formatDate(getUpdatedAt(item))}`,
        children: <Badge label={formatFactors(item)} />,
        onPress: () => goTo.screen('Calculator', { calculationId: item.id }),
      };
    }
  }
}
