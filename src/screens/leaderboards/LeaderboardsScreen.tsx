import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import type { BoardId, TabRoutes } from '../shared/navigation/routes';
import { ListIntro } from '../shared/rankings/ListIntro';
import { Segments } from '../shared/ui/Segments';
import type { BoardProps } from './BoardProps';
import { CountryBoard } from './CountryBoard';
import { PlantBoard } from './PlantBoard';

/** In display order. */
const BOARDS: Record<BoardId, { label: string; render(props: BoardProps): ReactElement }> = {
  largest: { label: 'Largest', render: () => <PlantBoard board="largest" /> },
  oldest: { label: 'Oldest', render: () => <PlantBoard board="oldest" /> },
  polluting: { label: 'Most polluting', render: () => <CountryBoard board="polluting" /> },
  cleanest: { label: 'Cleanest', render: () => <CountryBoard board="cleanest" /> },
};

const OPTIONS = (Object.keys(BOARDS) as BoardId[]).map((value) => ({
  value,
  label: BOARDS[value].label,
}));

export function LeaderboardsScreen({
  navigation,
  route: { params = {} },
}: BottomTabScreenProps<TabRoutes, 'Leaderboards'>): ReactElement {
  const { board = 'largest' } = params;
  const { setParams } = navigation;
  return (
    <>
      <ListIntro>
        <Segments
          label="Leaderboard"
          options={OPTIONS}
          value={board}
          onChange={(value) => setParams({ board: value })}
        />
      </ListIntro>
      {/* The key starts each board at its top. */}
      <Fragment key={board}>{BOARDS[board].render({ params, setParams })}</Fragment>
    </>
  );
}
