import type { ReactElement } from 'react';
import { WORLD } from '../../../domain/query/area';
import type { ScreenProps, TransitionView } from '../shared/navigation/routes';
import { CountryRanking } from '../shared/rankings/CountryRanking';
import { ListIntro } from '../shared/rankings/ListIntro';
import { TrendChart } from '../shared/rankings/TrendChart';
import { DeferredMount } from '../shared/ui/DeferredMount';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { CoalPhaseOut } from './CoalPhaseOut';
import { ScoreRanking } from './ScoreRanking';

const VIEWS: { value: TransitionView; label: string; spokenLabel?: string }[] = [
  { value: 'ranking', label: 'Score' },
  { value: 'pace', label: 'Pace' },
  { value: 'coal', label: 'Coal', spokenLabel: 'Coal phase-out' },
  { value: 'renewables', label: 'Renewables' },
];

export function TransitionScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Transition'>): ReactElement {
  const { view = 'ranking' } = params;
  return (
    <>
      <ListIntro>
        <Segments
          label="View"
          options={VIEWS}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </ListIntro>
      <DeferredMount key={view}>
        {view === 'ranking' && (
          <ScoreRanking
            mode={params.mode}
            onModeChange={(mode) => navigation.setParams({ mode })}
          />
        )}
        {view === 'pace' && <CountryRanking rankingId="pace" />}
        {view === 'coal' && <CoalPhaseOut />}
        {view === 'renewables' && <WorldRenewables />}
      </DeferredMount>
    </>
  );
}

function WorldRenewables(): ReactElement {
  return (
    <Screen>
      <TrendChart area={WORLD} period="decade" />
      <TrendChart area={WORLD} period="year" />
      <Note>
        Rooftop solar is not included, and new plants take time to be listed, so the latest years
        understate what the world built.
      </Note>
    </Screen>
  );
}
