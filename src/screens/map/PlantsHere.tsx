import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import { sortRows } from '../../../domain/query/sort';
import { space } from '../../theme';
import { PlantRow } from '../shared/plant/PlantRow';
import { IconButton } from '../shared/ui/Button';
import { Floating } from './Floating';
import { PanelHeader } from './PanelHeader';
import { useSelection } from './useFiltered';

/** Leaves the tapped cluster in sight above the list. */
const SHARE_OF_SCREEN = 0.38;

interface PlantsHereProps {
  rows: readonly number[];
  onClose(): void;
}

/** The plants of a cluster that are too close together for any zoom to separate. */
export function PlantsHere({ rows, onClose }: PlantsHereProps): ReactElement {
  const { dataset } = useSelection();
  const sortedRows = useMemo(
    () => sortRows(dataset, rows, { key: 'capacity', descending: true }),
    [dataset, rows],
  );
  const maxHeight = SHARE_OF_SCREEN * useWindowDimensions().height;
  return (
    <Floating aria-live="polite" testID="plants-here" style={[styles.card, { maxHeight }]}>
      <PanelHeader title={`${formatCount(rows.length, 'plant')} here`}>
        <IconButton icon="close" label="Close list" onPress={onClose} />
      </PanelHeader>
      <FlatList
        key={rows[0]}
        data={sortedRows}
        keyExtractor={String}
        renderItem={({ item }) => <PlantRow plant={dataset.plantAt(item)} />}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
