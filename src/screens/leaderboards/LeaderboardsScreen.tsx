import { useState, type ReactElement } from 'react';
import { ListIntro } from '../shared/rankings/ListIntro';
import { Segments } from '../shared/ui/Segments';
import { CountryBoard } from './CountryBoard';
import { PlantBoard } from './PlantBoard';

const BOARDS = [
  { value: 'largest', label: 'Largest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'polluting', label: 'Most polluting' },
  { value: 'cleanest', label: 'Cleanest' },
] as const;

export function LeaderboardsScreen(): ReactElement {
  const [board, setBoard] = useState<(typeof BOARDS)[number]['value']>('largest');
  return (
    <>
      <ListIntro>
        <Segments label="Leaderboard" options={BOARDS} value={board} onChange={setBoard} />
      </ListIntro>
      {/* The key starts each board at its top. */}
      {board === 'largest' || board === 'oldest' ? (
        <PlantBoard key={board} board={board} />
      ) : (
        <CountryBoard key={board} board={board} />
      )}
    </>
  );
}
