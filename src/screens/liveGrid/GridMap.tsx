import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMapFigures, listGridAreas } from '../../../domain/grid/mapAreas';
import type { GridList } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import type { Live } from '../../services/grid/useGrid';
import { column, space } from '../../theme';
import { getBandColor } from '../../theme/gridColors';
import { LiveProblemBar } from '../shared/grid/LiveStatus';
import { AreaMap } from '../shared/plant/AreaMap';
import { HourSlider } from './HourSlider';
import { MapLegend } from './MapLegend';
import { MEASURE_VIEWS, type GridMeasure } from './measures';
import { SelectedArea } from './SelectedArea';

interface GridMapProps {
  list: GridList;
  live: Live<GridList>;
  measure: GridMeasure;
}

/** Shades each grid by `measure` in one of the last 24 hours. A tap on an area shows its figures. */
export function GridMap({ list, live, measure }: GridMapProps): ReactElement {
  const { lastRefreshFailed } = live;
  const nowMs = useNowMs();
  const [hourStartMs, setHourStartMs] = useState<number | null>(null);
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const time = useMemo(
    () => ({ hourStartMs, nowMs, lastRefreshFailed }),
    [hourStartMs, nowMs, lastRefreshFailed],
  );
  const areas = useMemo(() => listGridAreas(list), [list]);
  const shades = useMemo(() => {
    const { field, bands } = MEASURE_VIEWS[measure];
    return areas.flatMap(({ code, entry }) => {
      const figures = getMapFigures(entry, time);
      if (!figures) return [];
      return { code, color: getBandColor(bands, figures[field]), isStale: figures.isStale };
    });
  }, [areas, measure, time]);

  return (
    <>
      <View style={styles.map}>
        <AreaMap label="Map of live grids" areas={shades} onAreaPress={setSelectedCode} />
        {/* An overlay, so that neither the map nor the slider moves when one of these appears. */}
        <View style={styles.overlay}>
          <LiveProblemBar live={live} />
          {selectedCode !== null && (
            <View style={styles.selection}>
              <SelectedArea
                list={list}
                code={selectedCode}
                time={time}
                onClose={() => setSelectedCode(null)}
              />
            </View>
          )}
        </View>
      </View>
      <View style={styles.controls}>
        <MapLegend measure={measure} />
        <HourSlider hourStartMs={hourStartMs} nowMs={nowMs} onChange={setHourStartMs} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  selection: { ...column, marginTop: 'auto', padding: space.sm },
  controls: { ...column, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
});
