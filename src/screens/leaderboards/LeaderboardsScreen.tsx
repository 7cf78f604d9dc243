import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BOARD_SIZE } from '../../../domain/rankings/leaderboards';
import type { BoardId, TabRoutes } from '../shared/navigation/routes';
import { CountryRanking } from '../shared/rankings/CountryRanking';
import { ListIntro } from '../shared/rankings/ListIntro';
import { DeferredMount } from '../shared/ui/DeferredMount';
import { Segments } from '../shared/ui/Segments';
import type { BoardProps } from './BoardProps';
import { CompanyBoard } from './CompanyBoard';
import { PlantBoard } from './PlantBoard';

/** In display order. */
const BOARDS: Record<BoardId, { label: string; render(props: BoardProps): ReactElement }> = {
  largest: { label: 'Largest', render: (props) => <PlantBoard boardId="largest" {...props} /> },
  oldest: { label: 'Oldest', render: (props) => <PlantBoard boardId="oldest" {...props} /> },
  emitters: {
    label: 'Polluting plants',
    render: (props) => <PlantBoard boardId="emitters" {...props} />,
  },
  polluting: {
    label: 'Polluting countries',
    render: () => <CountryRanking rankingId="polluting" limit={BOARD_SIZE} />,
  },
  cleanest: {
    label: 'Cleanest countries',
    render: ({ params, setParams }) => (
      <CountryRanking
        rankingId="cleanest"
        limit={BOARD_SIZE}
        mode={params.mode}
        onModeChange={(mode) => setParams({ mode })}
      />
    ),
  },
  companies: { label: 'Companies', render: (props) => <CompanyBoard {...props} /> },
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
      <DeferredMount key={board}>{BOARDS[board].render({ params, setParams })}</DeferredMount>
    </>
  );
}
