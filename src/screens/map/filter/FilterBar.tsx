import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FUEL_PROFILES, FUELS, type Fuel } from '../../../../domain/model/fuels';
import { listCriteria } from '../../../../domain/query/criteria';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { space } from '../../../theme';
import { FuelIcon } from '../../shared/plant/FuelIcon';
import { Chip } from '../../shared/ui/Chip';
import { useMapFilter } from '../useFiltered';
import { CriterionChips } from './CriterionChips';

/** The colours that fill most of the map come first, so that the bar also serves as its key. */
const OFFERED_FUELS = [
  ...new Set<Fuel>([
    'coal',
    'gas',
    'hydro',
    'wind',
    'solar',
    'nuclear',
    'oil',
    'biomass',
    ...FUELS,
  ]),
];

/** What the filter asks for, each part removable, then the fuels that a tap would add. */
export function FilterBar(): ReactElement {
  const filter = useMapFilter();
  const changeFilter = useSession((session) => session.changeFilter);
  const bar = useRef<ScrollView>(null);
  useEffect(() => bar.current?.scrollTo({ x: 0 }), [filter]);

  return (
    <ScrollView
      ref={bar}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <CriterionChips criteria={listCriteria(useDataset(), filter)} onChange={changeFilter} />
      {OFFERED_FUELS.filter((fuel) => !filter.fuels.includes(fuel)).map((fuel) => (
        <Chip
          key={fuel}
          role="button"
          label={FUEL_PROFILES[fuel].label}
          spokenLabel={`Add filter: ${FUEL_PROFILES[fuel].label}`}
          leading={<FuelIcon fuel={fuel} size={22} />}
          onPress={() => changeFilter({ fuels: [...filter.fuels, fuel] })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: space.md } });
