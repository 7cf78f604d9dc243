import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDate } from '../../../../domain/format/format';
import type { Kind, SavedItem } from '../../../../domain/saved/items';
import { space } from '../../../theme';
import { useGoTo } from '../navigation/useGoTo';
import { EmptyState } from '../ui/EmptyState';
import { Muted } from '../ui/Muted';
import { ItemButton, ItemSheet } from './ItemSheet';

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
        <Muted>
          {item.kind === 'list'
            ? `Updated ${formatDate(item.updatedAt)}`
            : `Saved ${formatDate(item.createdAt)}`}
        </Muted>
      </View>
      <ItemButton item={item} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ItemSheet item={item} onDeleted={navigation.goBack} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

/** The page of an item that was deleted while the page lay under others. */
export function ItemGone({ kind }: { kind: Kind }): ReactElement {
  const goTo = useGoTo();
  return (
    <EmptyState
      icon="trash-can-outline"
      title={`This ${kind} was deleted`}
      text="Your other saved items are in Saved."
      action={{ label: 'Go to Saved', onPress: () => goTo.tab('Saved') }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', marginRight: -space.md },
  titles: { flex: 1 },
});
