import type { DatasetContent } from '../../domain/dataset/content';
import { getGridId } from '../../domain/grid/grids';
import { gridListSchema, type GridSnapshot } from '../../domain/grid/wire';
import { packDataset, type PackedDataset } from '../../server/dataset/pack';
import { sliceLastDay } from '../../server/grid/snapshot/week';
import { ApiError, type Api, type ApiFailure } from '../../src/services/api/Api';
import type { FileStore } from '../../src/services/files/FileStore';

/** Answers from fixtures. A test changes its fields to delay it, break it or publish something new. */
export class StandInApi implements Api {
  packed!: PackedDataset;
  snapshots: GridSnapshot[] = [];
  /** Makes every call fail: 'unreachable' is airplane mode and 'server_error' an HTTP 500. */
  failure: ApiFailure | null = null;
  /** A grid call, and a download at its half-way point, wait for this. */
  delay: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly files: FileStore,
    content: DatasetContent,
  ) {
    this.publish(content);
  }

  publish(content: DatasetContent) {
    this.packed = packDataset(content);
  }

  async getMeta() {
    this.failIfBroken();
    return this.packed.meta;
  }

  async getPlants(version: string, fileName: string, onBytes: (savedBytes: number) => void) {
    this.failIfBroken();
    const { meta, text } = this.packed;
    if (version !== meta.version) throw new ApiError('server_error', `Version ${version} is gone`);
    await this.files.writeText(fileName, text.slice(0, text.length / 2));
    onBytes(meta.sizeBytes / 2);
    await this.pause();
    await this.files.writeText(fileName, text);
    onBytes(meta.sizeBytes);
  }

  async getGridList() {
    await this.pause();
    const entries = this.snapshots.map((snapshot) => ({
      ...snapshot,
      headline: snapshot,
      day: snapshot.week && sliceLastDay(snapshot.week),
    }));
    return gridListSchema.parse({
      countries: entries.filter(({ zone }) => !zone),
      zones: entries.filter(({ zone }) => zone),
      notice: this.snapshots[0]?.notice ?? null,
    });
  }

  async getGrid(code: string) {
    await this.pause();
    const snapshot = this.snapshots.find((grid) => getGridId(grid) === code);
    if (!snapshot) throw new ApiError('grid_not_ready', `No snapshot for ${code}`);
    return snapshot;
  }

  private async pause() {
    await this.delay;
    this.failIfBroken();
  }

  private failIfBroken() {
    if (this.failure) throw new ApiError(this.failure, `Stand-in failure: ${this.failure}`);
  }
}
