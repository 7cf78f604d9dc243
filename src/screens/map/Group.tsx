import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../shared/ui/Text';

/** A titled part of a sheet. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="titleSmall" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
