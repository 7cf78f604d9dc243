import type { ReactElement } from 'react';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Note } from '../shared/ui/Note';
import { Section } from '../shared/ui/Section';
import type { SnapshotProps } from './SnapshotProps';

/** Credits the publishers of the generation data and the forecast. */
export function GridSource({ snapshot, clock }: SnapshotProps): ReactElement {
  const { source, credit, fetchedAt, forecast, caveat } = snapshot;
  return (
    <Section title="Source">
      {caveat ? <Note>{caveat}</Note> : null}
      <RowsCard>
        <Fact label="Generation" value={source} basis={credit} />
        <Fact label="Last fetched" value={clock.formatDateAndTime(Date.parse(fetchedAt))} />
        {forecast && <Fact label="Forecast" value={forecast.source} basis={forecast.credit} />}
        {forecast && (
          <Fact
            label="Forecast fetched"
            value={clock.formatDateAndTime(Date.parse(forecast.fetchedAt))}
          />
        )}
      </RowsCard>
    </Section>
  );
}
