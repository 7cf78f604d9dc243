import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import type { EntryMatch } from '../../../domain/saved/import/matchEntries';
import { fitName } from '../../../domain/saved/name';
import { searchIndexedPlants } from '../../../domain/search/search';
import { useDataset } from '../../services/dataset/useDataset';
import { useSearchIndex } from '../../services/dataset/useSearchIndex';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { PlantPicker } from '../shared/plant/PlantPicker';
import { PlantRow } from '../shared/plant/PlantRow';
import { SearchProgress } from '../shared/plant/SearchNotes';
import { BatchedList } from '../shared/ui/BatchedList';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';

const MAX_SUGGESTIONS = 10;

interface ChoiceSheetProps {
  match: EntryMatch;
  /** Null leaves the entry out. */
  onChoose(plantId: string | null): void;
  onClose(): void;
}

/** Offers an ambiguous entry's candidates, or else the plants with similar names. */
export function ChoiceSheet({ match, onChoose, onClose }: ChoiceSheetProps): ReactElement {
  const { entry } = match;
  const dataset = useDataset();
  const index = useSearchIndex();
  const [isSearching, setIsSearching] = useState(false);
  const name = fitName(entry.name);
  const rows = useMemo(() => {
    if (match.status === 'ambiguous' || !index?.isComplete) return match.rows;
    const { results } = searchIndexedPlants(index, getShortName({ name }), MAX_SUGGESTIONS);
    return [...new Set([...match.rows, ...results.map(({ row }) => row)])];
  }, [index, match, name]);
  const details = [
    `Row ${formatNumber(entry.rowNumber)}`,
    entry.fuel,
    entry.country,
    entry.capacity,
  ];

  if (isSearching) {
    return (
      <PlantPicker
        title={`Find “${name}”`}
        rowFor={({ id }) => ({ onPress: () => onChoose(id) })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Which plant is “${name}”?`} tall onClose={onClose}>
      <Muted numberOfLines={2} style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </Muted>
      <BatchedList
        data={rows}
        ListEmptyComponent={
          index?.isComplete ? (
            <EmptyState
              icon="magnify-close"
              title="No similar name"
              text="Search under another name, or leave this row out."
            />
          ) : (
            <SearchProgress />
          )
        }
        renderItem={({ item: row }) => {
          const plant = dataset.plantAt(row);
          return (
            <PlantRow testID="plant-choice" plant={plant} onPress={() => onChoose(plant.id)}>
              {plant.region && <Muted>{plant.region.name}</Muted>}
            </PlantRow>
          );
        }}
      />
      <View style={styles.footer}>
        <Button mode="outlined" style={styles.button} onPress={() => onChoose(null)}>
          Leave out
        </Button>
        <Button
          mode="outlined"
          icon="magnify"
          style={styles.button}
          onPress={() => setIsSearching(true)}
        >
          Search
        </Button>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg },
  button: { flexGrow: 1 },
});
