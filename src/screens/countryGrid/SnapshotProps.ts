import type { WallClock } from '../../../domain/grid/wallClock';
import type { GridSnapshot } from '../../../domain/grid/wire';

export interface SnapshotProps {
  snapshot: GridSnapshot;
  /** In the grid's own time zone. */
  clock: WallClock;
}
