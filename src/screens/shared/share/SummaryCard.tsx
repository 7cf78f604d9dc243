import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Source } from '../../../../domain/dataset/content';
import { sourceOf } from '../../../../domain/dataset/dataset';
import { formatDate } from '../../../../domain/format/format';
import type { Plant } from '../../../../domain/model/plant';
import { useNowMs } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { inkOn, makeStyles, space, type IconName } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';

interface SummaryCardProps {
  title: string;
  subtitle?: string;
  /** Of the band behind the title. */
  color: string;
  icon: IconName;
  plants: readonly Plant[];
  children: ReactNode;
}

/** A picture travels without the app, so each one says its method, sources, maker and date. */
export function SummaryCard(props: SummaryCardProps): ReactElement {
  const { title, subtitle, color, icon, plants, children } = props;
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
        <Icon name={icon} size={52} {...ink} />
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
        <Muted style={styles.small}>
          Direct fossil CO₂, estimated from capacity, capacity factor and emission factor. Lifetime
          is to date, at today’s size.
        </Muted>
        <Muted style={styles.small}>
          Source: {creditFor(plants.map((plant) => sourceOf(dataset, plant)))}
        </Muted>
      </View>
    </View>
  );
}

/** Names each publisher and licence once, since four full citations would fill a third of the card. */
function creditFor(sources: readonly Source[]): string {
  const titles = new Map<string, string[]>();
  for (const { publisher, licence, title, release } of new Set(sources)) {
    const credit = `${publisher} (${licence})`;
    titles.set(credit, [...(titles.get(credit) ?? []), `${title}, ${release}`]);
  }
  return [...titles].map(([credit, works]) => `${credit}: ${works.join('; ')}.`).join(' ');
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  titles: { flex: 1, gap: space.xs },
  body: { gap: space.lg, padding: space.lg },
  foot: { gap: space.xs, padding: space.lg, backgroundColor: colors.background },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  name: { flex: 1, color: colors.primary },
  small: { fontSize: 10, lineHeight: 14 },
}));
