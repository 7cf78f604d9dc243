import type { DatasetMeta } from '../../../domain/dataset/format';
import type { GridList, GridSnapshot } from '../../../domain/grid/wire';

export type ApiFailure =
  /** No connection, or one that broke. */
  | 'unreachable'
  | 'timeout'
  /** HTTP 404. For a grid: the country is not covered. */
  | 'not_found'
  /** HTTP 503. For a grid: there is no data yet. */
  | 'not_ready'
  | 'server_error'
  /** A reply that is not ours, such as a captive portal's page. */
  | 'bad_reply';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    options?: ErrorOptions,
  ) {
    super(`The request failed: ${failure}`, options);
  }
}

/** Wattglobe's server. Every call that fails rejects with an `ApiError`. */
export interface Api {
  getMeta(): Promise<DatasetMeta>;
  /** Saves that version's plant file in the app's `FileStore`. The caller verifies it. */
  getPlants(
    version: string,
    fileName: string,
    onBytes: (savedBytes: number) => void,
  ): Promise<void>;
  getGridList(): Promise<GridList>;
  getGrid(countryCode: string): Promise<GridSnapshot>;
}
