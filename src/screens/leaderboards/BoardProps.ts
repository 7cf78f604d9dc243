import type { LeaderboardParams } from '../shared/navigation/routes';

/** A board keeps its choices in the tab's route params, so that a link can restore them. */
export interface BoardProps {
  params: LeaderboardParams;
  /** Merges `change` into `params`. */
  setParams(change: LeaderboardParams): void;
}
