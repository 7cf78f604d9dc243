import type { ReactElement } from 'react';
import { findCountry } from '../../../domain/dataset/dataset';
import { formatPct } from '../../../domain/format/format';
import { getGridName } from '../../../domain/grid/grids';
import { describeArea, listCautions } from '../../../domain/grid/headline';
import { findAreaGrid, getMapFigures, type MapTime } from '../../../domain/grid/mapAreas';
import { createDeviceClock } from '../../../domain/grid/wallClock';
import type { GridList, GridListEntry } from '../../../domain/grid/wire';
import { useDataset } from '../../services/dataset/useDataset';
import { Cautions } from '../shared/grid/Cautions';
import { IntensityTile } from '../shared/grid/IntensityTile';
import { useOpenGrid } from '../shared/grid/useOpenGrid';
import { IconButton } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { ListRow, type ListRowProps } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';

interface SelectedAreaProps {
  list: GridList;
  /** The code of the tapped country or state. */
  code: string;
  time: MapTime;
  onClose(): void;
}

export function SelectedArea({ list, code, time, onClose }: SelectedAreaProps): ReactElement {
  const dataset = useDataset();
  const entry = findAreaGrid(list, code);
  const closeButton = <IconButton icon="close" label="Close" onPress={onClose} />;
  return (
    <RowsCard testID="selected-area">
      {entry ? (
        <SelectedGridRow entry={entry} time={time} trailing={closeButton} />
      ) : (
        <ListRow
          title={findCountry(dataset, code)?.name ?? 'This area'}
          subtitle="No live feed"
          trailing={closeButton}
        />
      )}
    </RowsCard>
  );
}

interface SelectedGridRowProps extends Pick<ListRowProps, 'trailing'> {
  entry: GridListEntry;
  time: MapTime;
}

function SelectedGridRow({ entry, time, trailing }: SelectedGridRowProps): ReactElement {
  const openGrid = useOpenGrid();
  const { headline } = entry;
  const figures = getMapFigures(entry, time);
  const rowProps = { title: getGridName(entry), trailing, onPress: () => openGrid(entry) };
  if (!headline) return <ListRow {...rowProps} subtitle="No data yet" />;
  if (!figures) return <ListRow {...rowProps} subtitle="No data for this hour" />;

  const period = createDeviceClock(time.nowMs).formatPeriod(Date.parse(figures.period));
  const area = describeArea(entry.area, headline);
  return (
    <ListRow
      {...rowProps}
      leading={<IntensityTile gPerKwh={figures.carbonIntensityGPerKwh} />}
      subtitle={`${formatPct(figures.renewablePct)} renewable\n${period}`}
    >
      {area ? <Muted>{area}</Muted> : null}
      {time.hourStartMs === null ? (
        <Cautions labels={listCautions(headline, time.nowMs, time.lastRefreshFailed)} />
      ) : (
        <Cautions labels={figures.isStale ? ['Stale: no later hour received'] : []} />
      )}
    </ListRow>
  );
}
