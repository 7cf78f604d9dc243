import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ShareChartButton, type ShareChartButtonProps } from './ShareChartButton';

interface ChartSectionProps extends ShareChartButtonProps {
  /** Set it if `children` draw a card of their own. */
  hasOwnCard?: boolean;
}

/** A section that shows a chart in a card, with a button that shares it as an image. */
export function ChartSection({ hasOwnCard = false, ...props }: ChartSectionProps): ReactElement {
  const { title, caption, children } = props;
  return (
    <Section title={title} caption={caption} action={<ShareChartButton {...props} />}>
      {hasOwnCard ? children : <Card>{children}</Card>}
    </Section>
  );
}
