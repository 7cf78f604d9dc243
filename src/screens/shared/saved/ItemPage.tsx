import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../domain/format/format';
import { getUpdatedAt, type Kind, type SavedItem } from '../../../../domain/saved/items';
import { RETENTION_DAYS } from '../../../../domain/saved/record';
import { space } from '../../../theme';
import { useGoTo } from '../navigation/useGoTo';
import { EmptyState } from '../ui/EmptyState';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';
import { ItemButton, ItemSheet } from './ItemSheet';
import { SavedGate } from './SavedGate';

/** Heads the page of a saved item. Deleting the item closes the page. */
export function ItemHeading({ item }: { item: SavedItem }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text variant="headlineSmall" role="heading" aria-level={2}>
          {item.name}
        </Text>
        <Muted>Saved {formatDate(getUpdatedAt(item))}</Muted>
      </View>
      <ItemButton item={item} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ItemSheet item={item} onDeleted={navigation.goBack} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

/** The page of an item that is not among the saved items, or is not loaded yet. */
export function ItemGone({ kind }: { kind: Kind }): ReactElement {
  const goTo = useGoTo();
  return (
    <SavedGate>
      <EmptyState
        icon="trash-can-outline"
        title={`This ${kind} is not in Saved`}
        text={`Deleted items stay in Recently deleted for ${RETENTION_DAYS} days.`}
        action={{ label: 'Go to Saved', onPress: () => goTo.tab('Saved') }}
      />
    </SavedGate>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', marginRight: -space.md },
  titles: { flex: 1 },
});
