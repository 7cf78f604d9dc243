import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CitedSource } from '../../../../domain/citation/basis';
import type { Table } from '../../../../domain/export/table';
import { space } from '../../../theme';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Muted } from '../ui/Muted';
import { Section } from '../ui/Section';
import { ImageCard } from './ImageCard';
import { ShareSheet } from './ShareSheet';

interface ChartSectionProps {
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
  /** Set it if `children` draw a card of their own. */
  hasOwnCard?: boolean;
  children: ReactNode;
}

/** A section that shows a chart in a card, with a button that shares it as an image. */
export function ChartSection(props: ChartSectionProps): ReactElement {
  const { title, caption, subject, footnote, getSources, hasOwnCard = false, children } = props;
  const [isSharing, setIsSharing] = useState(false);
  const shareButton = (
    <IconButton
      icon="share-variant-outline"
      label={`Share chart: ${title}`}
      size={20}
      style={styles.button}
      onPress={() => setIsSharing(true)}
    />
  );
  return (
    <Section title={title} caption={caption} action={shareButton}>
      {hasOwnCard ? children : <Card>{children}</Card>}
      {isSharing && (
        <ShareSheet
          subject={`${subject} ${title}`}
          getTable={props.getTable}
          onClose={() => setIsSharing(false)}
        >
          <ImageCard title={title} subtitle={subject} footnote={footnote} sources={getSources()}>
            {caption ? <Muted>{caption}</Muted> : null}
            {children}
          </ImageCard>
        </ShareSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -space.sm } });
