import type { DatasetMeta } from '../../../domain/dataset/format';
import type { GridList, GridSnapshot } from '../../../domain/grid/wire';

export type ApiFailure =
  /** No response arrived. */
  | 'unreachable'
  | 'timeout'
  /** The body ended early. */
  | 'truncated'
  | 'grid_not_covered'
  | 'grid_not_ready'
  /** Any other error status, from our server or a proxy. */
  | 'server_error'
  /** A successful response that is not JSON, such as a captive portal's page. */
  | 'intercepted'
  /** JSON that fails its schema. */
  | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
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
  /** `gridId` is a country such as "DEU" or a zone such as "USA/CAL". */
  getGrid(gridId: string): Promise<GridSnapshot>;
}
