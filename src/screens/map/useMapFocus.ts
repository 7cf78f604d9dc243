import { useState } from 'react';
import { boundsOf } from '../../../domain/map/bounds';
import { findClusterCamera } from '../../../domain/map/clusterCamera';
import type { Filter } from '../../../domain/query/filter';
import { selectRows, type Selection } from '../../../domain/query/selection';
import type { CameraTarget } from '../../../map-page/protocol';
import { useDataset } from '../../services/dataset/useDataset';
import { useServices } from '../../services/Services';
import { useSession, type MapRequest } from '../../services/session';
import { homeCamera } from './homeCamera';
import { useMapFilter, useSelection } from './useFiltered';
import { useSelectedPlant, type SelectedPlant } from './useSelectedPlant';

/** Shows a plant among its neighbours and the nearest towns. */
const PLANT_ZOOM = 6.5;

/** What the map is looking at, and the ways to change that. */
export interface MapFocus {
  searching: boolean;
  target: CameraTarget;
  selected: SelectedPlant | null;
  /** The plants of a tapped cluster that no zoom would take apart. */
  listedRows: readonly number[] | null;
  setSearching(searching: boolean): void;
  select(row: number): void;
  openCluster(rows: readonly number[], zoom: number): void;
  fit(filter: Filter): void;
  clear(): void;
}

export function useMapFocus(): MapFocus {
  const dataset = useDataset();
  const { now } = useServices();
  const filter = useMapFilter();
  const selection = useSelection();
  const request = useSession((session) => session.mapRequest);
  const [handledRequest, setHandledRequest] = useState<MapRequest | null>(null);
  const [searching, setSearching] = useState(false);
  const [target, setTarget] = useState<CameraTarget>(() => homeCamera(now()));
  const [selected, setSelectedRow] = useSelectedPlant();
  // A new filter or dataset gives a new selection, which closes the list.
  const [list, setList] = useState<{ rows: readonly number[]; selection: Selection } | null>(null);

  function select(row: number | null): void {
    setSelectedRow(row);
    setList(null);
  }

  function openCluster(rows: readonly number[], zoom: number): void {
    const camera = findClusterCamera(dataset, rows, zoom);
    select(null);
    if (camera) setTarget(camera);
    else if (rows.length > 0) setList({ rows, selection });
  }

  function fit(fittedFilter: Filter): void {
    const bounds = boundsOf(dataset, selectRows(dataset, fittedFilter));
    if (bounds) setTarget(bounds);
  }

  function showPlant(plantId: string): void {
    const row = dataset.rowOf(plantId);
    if (row === undefined) return;
    const { lat, lon } = dataset.plantAt(row);
    select(row);
    setTarget({ lat, lon, zoom: PLANT_ZOOM });
  }

  if (request && request !== handledRequest) {
    setHandledRequest(request);
    setSearching(false);
    select(null);
    if (request.kind === 'plant') showPlant(request.plantId);
    else if (request.state.camera) setTarget(request.state.camera);
    else fit(filter);
  }

  return {
    searching,
    target,
    selected,
    listedRows: list?.selection === selection ? list.rows : null,
    setSearching,
    select,
    openCluster,
    fit,
    clear: () => select(null),
  };
}
