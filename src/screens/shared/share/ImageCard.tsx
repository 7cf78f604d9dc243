import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatCredits,
  formatDatasetVersion,
  type CitedSource,
} from '../../../../domain/citation/basis';
import { formatDate } from '../../../../domain/format/format';
import { useNowMs } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { inkOn, makeStyles, space, useAppTheme, type IconName } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

export interface ImageCardProps {
  title: string;
  subtitle?: string;
  /** Of the band behind the title. Defaults to the accent. */
  color?: string;
  icon?: IconName;
  /** Small print above the sources. */
  footnote?: string;
  sources: readonly CitedSource[];
  children: ReactNode;
}

/** The frame of every shared image. It is read outside the app, so it carries its sources and date. */
export function ImageCard(props: ImageCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { title, subtitle, color = colors.primary, icon, footnote, sources, children } = props;
  const styles = useStyles();
  const dataset = useDataset();
  const today = formatDate(new Date(useNowMs()).toISOString());
  const ink = { color: inkOn(color) };
  return (
    <View style={styles.card}>
      <View style={[styles.band, { backgroundColor: color }]}>
        <View style={styles.titles}>
          <Text variant="headlineSmall" style={ink}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="labelLarge" style={ink}>
              {subtitle}
            </Text>
          )}
        </View>
        {icon && <Icon name={icon} size={52} {...ink} />}
      </View>
      <View style={styles.body}>
        {dataset.notice !== null && <Note tone="caution">{dataset.notice}</Note>}
        {children}
      </View>
      <View style={styles.foot}>
        <View style={styles.brand}>
          <Logo size={20} />
          <Text variant="labelLarge" style={styles.name}>
            Wattglobe
          </Text>
          <Muted>{today}</Muted>
        </View>
        {footnote !== undefined && <Muted style={styles.small}>{footnote}</Muted>}
        <Muted style={styles.small}>
          Source: {formatCredits(sources)} {formatDatasetVersion(dataset)}.
        </Muted>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, pointerEvents: 'box-only' },
  band: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  titles: { flex: 1, gap: space.xs },
  body: { gap: space.lg, padding: space.lg },
  foot: { gap: space.xs, padding: space.lg, backgroundColor: colors.background },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  name: { flex: 1, color: colors.primary },
  small: { fontSize: 10, lineHeight: 14 },
}));
