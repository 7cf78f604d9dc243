import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { RowsCard } from './Card';
import { Muted } from './Muted';
import { Text } from './Text';

interface Topic {
  title: string;
  text: string;
}

/** A card of titled paragraphs. */
export function TopicsCard({ topics }: { topics: readonly Topic[] }): ReactElement {
  return (
    <RowsCard>
      {topics.map(({ title, text }) => (
        <View key={title} style={styles.topic}>
          <Text variant="titleSmall">{title}</Text>
          <Muted variant="bodyMedium">{text}</Muted>
        </View>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  topic: { gap: space.xs, padding: space.lg },
});
