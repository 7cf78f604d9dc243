import { useState, type ReactElement } from 'react';
import { worldTrendByDecade, worldTrendByYear } from '../../../domain/rankings/trend';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { ListIntro } from '../shared/rankings/ListIntro';
import { TrendChart } from '../shared/rankings/TrendChart';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { CoalPhaseOut } from './CoalPhaseOut';
import { ScoreRanking } from './ScoreRanking';

const VIEWS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'coal', label: 'Coal phase-out' },
  { value: 'renewables', label: 'Renewables' },
] as const;

export function TransitionScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('ranking');
  return (
    <>
      <ListIntro>
        <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      </ListIntro>
      {view === 'ranking' && <ScoreRanking />}
      {view === 'coal' && <CoalPhaseOut />}
      {view === 'renewables' && <WorldRenewables />}
    </>
  );
}

function WorldRenewables(): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  return (
    <Screen>
      <TrendChart period="decade" trend={worldTrendByDecade(dataset, currentYear)} />
      <TrendChart period="year" trend={worldTrendByYear(dataset)} />
      <Note>
        Rooftop solar is not included, and new plants take time to be listed, so the latest years
        understate what the world built.
      </Note>
    </Screen>
  );
}
