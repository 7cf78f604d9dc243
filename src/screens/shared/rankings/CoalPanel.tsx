import type { ReactElement } from 'react';
import { getCoalPhaseOut } from '../../../../domain/rankings/coal';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { Section } from '../ui/Section';
import { CoalClosures } from './CoalClosures';
import { CoalFacts } from './CoalFacts';

/** The section on a country's coal. Null for a country that has no coal unit of any status. */
export function CoalPanel({ countryCode }: { countryCode: string }): ReactElement | null {
  const { countries } = getCoalPhaseOut(useDataset(), useCurrentYear());
  const coal = countries.find(({ country }) => country.code === countryCode);
  if (!coal) return null;
  return (
    <Section title="Coal phase-out" caption="Counted unit by unit">
      <CoalFacts coal={coal} />
      <CoalClosures coal={coal} />
    </Section>
  );
}
