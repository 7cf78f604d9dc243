import { useMemo, useState } from 'react';
import { boundsOf } from '../../../domain/map/bounds';
import { plantMarker, tapCluster } from '../../../domain/map/cluster';
import type { ClusterMarker, PlantMarker } from '../../../domain/map/markers';
import { type Filter } from '../../../domain/query/filter';
import { selectRows } from '../../../domain/query/selection';
import type { CameraTarget } from '../../../map-page/protocol';
import { useDataset } from '../../services/dataset/useDataset';
import { useServices } from '../../services/Services';
import { useSession, type MapRequest } from '../../services/session';
import { homeCamera } from './homeCamera';
import { useMapFilter } from './useFiltered';

/** Above this zoom level, an inland view often contains no river or border of the basemap. */
const PLANT_ZOOM = 6.5;

/** What the Map tab is looking at, and the ways to change that. */
export interface MapFocus {
  view: 'map' | 'table';
  searching: boolean;
  target: CameraTarget;
  selected: PlantMarker | null;
  /** The plants of a tapped cluster that no zoom would take apart. */
  listedRows: readonly number[] | null;
  setView(view: MapFocus['view']): void;
  setSearching(searching: boolean): void;
  select(row: number): void;
  /** Selects the plant and goes to it. */
  showPlant(row: number): void;
  openCluster(cluster: ClusterMarker): void;
  fit(filter: Filter): void;
  clear(): void;
}

export function useMapFocus(): MapFocus {
  const dataset = useDataset();
  const { now } = useServices();
  const filter = useMapFilter();
  const request = useSession((session) => session.mapRequest);
  const [answered, setAnswered] = useState<MapRequest | null>(null);
  const view = useSession((session) => session.map.mode);
  const changeMap = useSession((session) => session.changeMap);
  const setView = (mode: MapFocus['view']): void => changeMap({ mode });
  const [searching, setSearching] = useState(false);
  const [target, setTarget] = useState<CameraTarget>(() => homeCamera(now()));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A list holds only for the rows that it was drawn from: a new filter or dataset closes it.
  const [list, setList] = useState<Record<'rows' | 'among', readonly number[]> | null>(null);

  const selected = useMemo(() => {
    const row = selectedId === null ? undefined : dataset.rowOf(selectedId);
    return row === undefined ? null : plantMarker(dataset, row);
  }, [dataset, selectedId]);

  function select(row: number | null): void {
    setSelectedId(row === null ? null : dataset.plantAt(row).id);
    setList(null);
  }

  function uncoverMap(): void {
    setView('map');
    setSearching(false);
  }

  function showPlant(row: number): void {
    const { lat, lon } = dataset.plantAt(row);
    select(row);
    setTarget({ lat, lon, zoom: PLANT_ZOOM });
    uncoverMap();
  }

  function openCluster({ id }: ClusterMarker): void {
    const tap = tapCluster(dataset, filter, id, selected?.row);
    select(null);
    if (tap.kind === 'zoom') setTarget(tap.camera);
    else setList({ rows: tap.rows, among: selectRows(dataset, filter) });
  }

  function fit(to: Filter): void {
    const bounds = boundsOf(dataset, selectRows(dataset, to));
    if (bounds) setTarget(bounds);
  }

  if (request && request !== answered) {
    setAnswered(request);
    setSearching(false);
    select(null);
    const row = request.kind === 'plant' ? dataset.rowOf(request.plantId) : undefined;
    if (row === undefined) fit(filter);
    else showPlant(row);
  }

  return {
    view,
    searching,
    target,
    selected,
    listedRows: list && list.among === selectRows(dataset, filter) ? list.rows : null,
    setView,
    setSearching,
    select,
    showPlant,
    openCluster,
    fit,
    clear: () => select(null),
  };
}
