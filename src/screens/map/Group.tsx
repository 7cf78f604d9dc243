import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../theme';

/** A titled part of a sheet. */
export function Group({
  title,
  children,
  onLayout,
}: { title: string } & Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group} onLayout={onLayout}>
      <Text variant="titleSmall" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
