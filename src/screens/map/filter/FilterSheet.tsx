import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../domain/format/format';
import { DEFAULT_FILTER_SPEC, type Filter, type FilterSpec } from '../../../../domain/query/filter';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { hairline, makeStyles, space } from '../../../theme';
import { CountryPicker } from '../../shared/plant/CountryPicker';
import { Button, IconButton } from '../../shared/ui/Button';
import { PanelHeader } from '../PanelHeader';
import { useMapFilter, useSelection } from '../useFiltered';
import { FilterForm } from './FilterForm';
import { SlidingSheet } from './SlidingSheet';

interface FilterSheetProps {
  open: boolean;
  onClose(): void;
  /** The filter has come to name other places, which may be out of view. */
  onPlacesChange(filter: Filter): void;
}

/** Every choice takes effect at once, so the sheet can be left in any way without losing one. */
export function FilterSheet({ open, onClose, onPlacesChange }: FilterSheetProps): ReactElement {
  const styles = useStyles();
  const filter = useMapFilter();
  const changeFilter = useSession((session) => session.changeFilter);
  const { countries } = useDataset();
  const count = useSelection().rows.length;
  const [picking, setPicking] = useState(false);
  // A new form on each reset also drops text that never became part of the filter.
  const [resets, setResets] = useState(0);

  function change(changes: Partial<FilterSpec>): void {
    changeFilter(changes);
    const next = { ...filter, ...changes, scope: filter.scope };
    const namesPlaces = next.continents.length + next.countryCodes.length > 0;
    if ((changes.continents || changes.countryCodes) && namesPlaces) onPlacesChange(next);
  }

  function reset(): void {
    changeFilter(DEFAULT_FILTER_SPEC);
    setResets(resets + 1);
  }

  return (
    <>
      <SlidingSheet label="Filters" open={open} onClose={onClose}>
        <PanelHeader title="Filters">
          <Button onPress={reset}>Reset</Button>
          <IconButton icon="close" label="Close filters" onPress={onClose} />
        </PanelHeader>
        <FilterForm
          key={resets}
          filter={filter}
          onChange={change}
          onPickCountries={() => setPicking(true)}
        />
        <View aria-live="polite" style={styles.footer}>
          <Button mode={count > 0 ? 'contained' : 'outlined'} onPress={onClose}>
            {count > 0 ? `Show ${formatCount(count, 'plant')}` : 'No plants match'}
          </Button>
        </View>
      </SlidingSheet>
      {picking && (
        <CountryPicker
          countries={countries}
          chosen={filter.countryCodes}
          onChange={(countryCodes) => change({ countryCodes })}
          onClose={() => setPicking(false)}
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
