export class HttpStatusError extends Error {
  constructor(url: string, status: number, options?: ErrorOptions) {
    super(`GET ${url} failed with status ${status}`, options);
  }
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called with the number of bytes saved so far, after any decompression. */
  onBytes(savedBytes: number): void;
}

/** The app's own folder of files. A write is not atomic: a crash can leave part of a file. */
export interface FileStore {
  list(): Promise<string[]>;
  /** Null if there is no such file. */
  readText(name: string): Promise<string | null>;
  writeText(name: string, text: string): Promise<void>;
  /** Null if there is no such file. */
  readBytes(name: string): Promise<Uint8Array | null>;
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** In lower-case hex. Null if there is no such file. */
  md5(name: string): Promise<string | null>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /**
   * Rejects with `HttpStatusError` on an error status, and with any other error on a broken
   * connection or an abort. It may leave part of the file.
   */
  download(url: string, name: string, options: DownloadOptions): Promise<void>;
  freeBytes(): Promise<number>;
}
