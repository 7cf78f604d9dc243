import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Muted } from './Muted';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** What the figures below measure, or what they rest on. */
  caption?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text variant="titleLarge" role="heading" aria-level={2}>
            {title}
          </Text>
          {caption ? <Muted>{caption}</Muted> : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, gap: 2 },
});
