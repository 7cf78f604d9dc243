import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import type { SavedItem } from '../../../domain/saved/items';
import { countDaysLeft, RETENTION_DAYS } from '../../../domain/saved/record';
import { useNowMs } from '../../services/clock';
import { useSaved } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ItemSummaryRow } from '../shared/saved/ItemSummaryRow';
import { SavedGate } from '../shared/saved/SavedGate';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { ListScreen } from '../shared/ui/Screen';
import { DeletedItemSheet } from './DeletedItemSheet';

const RETENTION_TEXT = `Deleted items can be recovered for ${RETENTION_DAYS} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const deleted = useSaved((state) => state.deleted);
  const nowMs = useNowMs();
  const goTo = useGoTo();
  const [selectedItem, setSelectedItem] = useState<SavedItem | null>(null);

  return (
    <SavedGate>
      {deleted.length === 0 ? (
        <EmptyState
          icon="trash-can-outline"
          title="No deleted items"
          text={RETENTION_TEXT}
          action={{ label: 'Go to Saved', onPress: () => goTo.tab('Saved') }}
        />
      ) : (
        <ListScreen
          data={deleted}
          keyExtractor={({ item }) => item.id}
          ListHeaderComponent={<Muted style={styles.intro}>{RETENTION_TEXT}</Muted>}
          renderItem={({ item: record }) => (
            <ItemSummaryRow
              testID="deleted-item"
              item={record.item}
              // A record that expires while the app runs stays until the next launch.
              value={formatCount(Math.max(0, countDaysLeft(record, nowMs)), 'day')}
              valueCaption="left"
              onPress={() => setSelectedItem(record.item)}
            />
          )}
        />
      )}
      {selectedItem && (
        <DeletedItemSheet item={selectedItem} onClose={() => setSelectedItem(null)} />
      )}
    </SavedGate>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
