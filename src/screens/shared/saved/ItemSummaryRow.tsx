import type { ReactElement } from 'react';
import { formatCount } from '../../../../domain/format/format';
import { plantsOf, type Kind, type SavedItem } from '../../../../domain/saved/items';
import type { IconName } from '../../../theme';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';

const KINDS: Record<Kind, { label: string; icon: IconName }> = {
  list: { label: 'List', icon: 'format-list-bulleted' },
  comparison: { label: 'Comparison', icon: 'scale-balance' },
  calculation: { label: 'Calculation', icon: 'calculator-variant-outline' },
};

/** A saved item in a list. By default its subtitle is its kind and size. */
export function ItemSummaryRow({
  item,
  ...props
}: { item: SavedItem } & Partial<ListRowProps>): ReactElement {
  const { label, icon } = KINDS[item.kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="accent" />}
      title={item.name}
      subtitle={`${label} · ${formatCount(plantsOf(item).length, 'plant')}`}
      {...props}
    />
  );
}
