import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { PlantRow } from '../shared/plant/PlantRow';
import { IconButton } from '../shared/ui/Button';
import { Floating } from './Floating';
import { PanelHeader } from './PanelHeader';

/** Leaves the tapped cluster in sight above the list. */
const SHARE_OF_SCREEN = 0.38;

interface PlantsHereProps {
  rows: readonly number[];
  onClose(): void;
}

/** Plants that share a site, or that their source places only roughly, on one point. */
export function PlantsHere({ rows, onClose }: PlantsHereProps): ReactElement {
  const dataset = useDataset();
  const maxHeight = SHARE_OF_SCREEN * useWindowDimensions().height;
  return (
    <Floating aria-live="polite" testID="plants-here" style={[styles.card, { maxHeight }]}>
      <PanelHeader title={`${formatCount(rows.length, 'plant')} here`}>
        <IconButton icon="close" label="Close list" onPress={onClose} />
      </PanelHeader>
      <FlatList
        key={rows[0]}
        data={rows}
        keyExtractor={String}
        renderItem={({ item }) => <PlantRow plant={dataset.plantAt(item)} />}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
