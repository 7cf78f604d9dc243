import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CitedSource } from '../../../../domain/citation/basis';
import type { Table } from '../../../../domain/export/table';
import { space } from '../../../theme';
import { IconButton } from '../ui/Button';
import { Muted } from '../ui/Muted';
import { ImageCard } from './ImageCard';
import { ShareSheet } from './ShareSheet';

export interface ShareChartButtonProps {
  title: string;
  caption?: string;
  /** The plant, area or company that the chart describes. Only the image shows it. */
  subject: string;
  /** Small print that only the image shows. */
  footnote?: string;
  /** Called only when the user shares the chart. */
  getSources(): readonly CitedSource[];
  /** Offers the chart's figures as a CSV file too. Called only on an export. */
  getTable?(): Table;
  /** The chart. */
  children: ReactNode;
}

/** Shares a chart as an image, with its title, sources and date. */
export function ShareChartButton(props: ShareChartButtonProps): ReactElement {
  const { title, caption, subject, footnote, getSources, getTable, children } = props;
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={`Share chart: ${title}`}
        size={20}
        style={styles.button}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <ShareSheet
          subject={`${subject} ${title}`}
          getTable={getTable}
          onClose={() => setIsSharing(false)}
        >
          <ImageCard title={title} subtitle={subject} footnote={footnote} sources={getSources()}>
            {caption ? <Muted>{caption}</Muted> : null}
            {children}
          </ImageCard>
        </ShareSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -space.sm } });
