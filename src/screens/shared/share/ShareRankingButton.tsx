import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CitedSource } from '../../../../domain/citation/basis';
import { space, tabular } from '../../../theme';
import { ProportionBar } from '../ui/Bars';
import { IconButton } from '../ui/Button';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';
import { ImageCard } from './ImageCard';
import { ShareSheet } from './ShareSheet';

export const MAX_ROW_COUNT = 10;

export interface RankingRow {
  title: string;
  /** Such as a plant's fuel and country, or the basis of its figure. */
  subtitle?: string;
  /** Formatted, with its unit. */
  value: string;
  /** Sets the length of the bar. */
  amount: number;
  color?: string;
}

export interface Ranking {
  /** What the values measure. */
  caption: string;
  /** In rank order. The image shows the first ten. */
  rows: readonly RankingRow[];
  sources: readonly CitedSource[];
}

interface ShareRankingButtonProps {
  title: string;
  /** Called only on a press. */
  getRanking(): Ranking;
  disabled?: boolean;
}

/** Shares the top rows of a ranking as an image. */
export function ShareRankingButton(props: ShareRankingButtonProps): ReactElement {
  const { title, getRanking, disabled } = props;
  const [ranking, setRanking] = useState<Ranking | null>(null);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share ranking"
        disabled={disabled}
        onPress={() => setRanking(getRanking())}
      />
      {ranking && (
        <ShareSheet subject={title} onClose={() => setRanking(null)}>
          <RankingCard title={title} ranking={ranking} />
        </ShareSheet>
      )}
    </>
  );
}

function RankingCard({ title, ranking }: { title: string; ranking: Ranking }): ReactElement {
  const rows = ranking.rows.slice(0, MAX_ROW_COUNT);
  const largestAmount = Math.max(0, ...rows.map(({ amount }) => amount));
  return (
    <ImageCard title={title} sources={ranking.sources}>
      <Muted>{ranking.caption}</Muted>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <View key={index} style={styles.line}>
            <Muted variant="labelLarge" style={styles.rank}>
              {index + 1}
            </Muted>
            <View style={styles.body}>
              <View style={styles.line}>
                <View style={styles.titles}>
                  <Text variant="labelLarge">{row.title}</Text>
                  {row.subtitle ? <Muted>{row.subtitle}</Muted> : null}
                </View>
                <Text variant="labelLarge" style={tabular}>
                  {row.value}
                </Text>
              </View>
              <ProportionBar fraction={row.amount / largestAmount} color={row.color} />
            </View>
          </View>
        ))}
      </View>
    </ImageCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  rank: { ...tabular, minWidth: 20, textAlign: 'right' },
  body: { flex: 1, gap: space.xs },
  titles: { flex: 1 },
});
