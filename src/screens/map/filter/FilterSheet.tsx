import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../domain/format/format';
import { AREA_GROUPS } from '../../../../domain/query/area';
import type { Filter, FilterSpec } from '../../../../domain/query/filter';
import { useSession } from '../../../services/session';
import { hairline, makeStyles, space } from '../../../theme';
import { Sheet } from '../../shared/navigation/Sheet';
import { Button } from '../../shared/ui/Button';
import { useMapFilter, useSelection } from '../useFiltered';
import { FilterForm } from './FilterForm';
import { FilterPicker, type PickedGroup } from './FilterPicker';

interface FilterSheetProps {
  onClose(): void;
  /** The filter now names another area, which may be out of view. */
  onAreaChange(filter: Filter): void;
}

/** Every choice takes effect at once, so the sheet can be left in any way without losing one. */
export function FilterSheet({ onClose, onAreaChange }: FilterSheetProps): ReactElement {
  const styles = useStyles();
  const filter = useMapFilter();
  const changeFilter = useSession((session) => session.changeFilter);
  const resetFilter = useSession((session) => session.resetFilter);
  const count = useSelection().rows.length;
  const [pickedGroup, setPickedGroup] = useState<PickedGroup | null>(null);
  // A new form on each reset also drops text that never became part of the filter.
  const [resetCount, setResetCount] = useState(0);

  function applyChange(change: Partial<FilterSpec>): void {
    changeFilter(change);
    const next = { ...filter, ...change, scope: filter.scope };
    const hasArea = AREA_GROUPS.some((group) => next[group].length > 0);
    if (hasArea && AREA_GROUPS.some((group) => group in change)) onAreaChange(next);
  }

  function resetForm(): void {
    resetFilter();
    setResetCount(resetCount + 1);
  }

  return (
    <>
      <Sheet
        title="Filters"
        tall
        action={<Button onPress={resetForm}>Reset</Button>}
        onClose={onClose}
      >
        <FilterForm
          key={resetCount}
          filter={filter}
          onChange={applyChange}
          onPick={setPickedGroup}
        />
        <View aria-live="polite" style={styles.footer}>
          <Button mode={count > 0 ? 'contained' : 'outlined'} onPress={onClose}>
            {count > 0 ? `Show ${formatCount(count, 'plant')}` : 'No plants match'}
          </Button>
        </View>
      </Sheet>
      {pickedGroup && (
        <FilterPicker
          group={pickedGroup}
          filter={filter}
          onChange={applyChange}
          onClose={() => setPickedGroup(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
}));
