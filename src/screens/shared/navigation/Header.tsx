import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, HEADER_HEIGHT, makeStyles, space } from '../../../theme';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

/** Screen options that `Header` reads in addition to React Navigation's own. */
export interface HeaderOptions {
  title?: string;
  /** A caution under the title. */
  headerNotice?: string;
}

interface HeaderProps {
  routeName: string;
  options: HeaderOptions;
  /** Absent on a tab, whose title is set larger. */
  onBack?(): void;
  actions?: ReactNode;
}

/** One header for tabs and pages on both platforms. It grows with large text. */
export function Header({ routeName, options, onBack, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const title = options.title ?? routeName;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" label="Back" size={24} onPress={() => onBack()} />}
        <View style={[styles.title, !onBack && styles.tabTitle]}>
          <Text
            variant={onBack ? 'titleLarge' : 'headlineMedium'}
            role="heading"
            // A single word is truncated, because wrapping would split it.
            numberOfLines={title.includes(' ') ? 2 : 1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {options.headerNotice ? (
            <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={styles.notice}>
              {options.headerNotice}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.background },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingLeft: space.xs },
  notice: { color: colors.caution },
  tabTitle: { paddingLeft: space.md },
}));
