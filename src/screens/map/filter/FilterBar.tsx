import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCriteria } from '../../../../domain/query/criteria';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { useReturnFromMap } from '../../shared/navigation/mapOrigin';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { useMapFilter } from '../useFiltered';
import { ChipRow } from './ChipRow';
import { CriterionChips } from './CriterionChips';
import { FuelBar } from './FuelBar';

/** The fuels and, under them, a removable chip for each other criterion. The slider shows the year. */
export function FilterBar(): ReactElement {
  const changeFilter = useSession((session) => session.changeFilter);
  const returnFromMap = useReturnFromMap();
  const criteria = listCriteria(useDataset(), useMapFilter()).filter(
    ({ group }) => group !== 'fuels' && group !== 'year',
  );

  return (
    <View style={styles.bar}>
      <FuelBar />
      <ChipRow>
        {returnFromMap && (
          <Chip
            role="button"
            label="Back"
            spokenLabel="Back to the previous view"
            leading={<Icon name="arrow-left" size={18} />}
            onPress={returnFromMap}
          />
        )}
        <CriterionChips criteria={criteria} onChange={changeFilter} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { pointerEvents: 'box-none' } });
