import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRow, space } from '../../theme';
import { Icon } from '../shared/ui/Icon';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

/** A row of a `RowsCard` that shows `title`, and expands to show `text`. */
export function MethodTopic({ title, text }: { title: string; text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Tappable
        aria-label={title}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="titleSmall" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isExpanded && (
        <Muted variant="bodyMedium" selectable style={styles.text}>
          {text}
        </Muted>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: listRow,
  title: { flex: 1 },
  text: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
