import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { formatCount } from '../../domain/format/format';
import { messageOf } from '../../domain/util/errors';
import { writeFileAtomically } from '../atomicFile';
import type { Download } from './downloadUrls';
import type { Manifest } from './manifest';
import { parseSheets, type FileFormat } from './table/sheets';
import { parseTable } from './table/table';

export type Log = (line: string) => void;

/** A required source is neither in the sources directory nor available at its URL. */
export class SourceUnavailableError extends Error {}

const IDLE_TIMEOUT_MS = 8000;
const PROGRESS_STEP_BYTES = 2_000_000;

/** Downloads and verifies each source file that `directory` lacks. */
export async function downloadMissing(
  manifest: Manifest,
  directory: string,
  log: Log,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
): Promise<void> {
  // Several files can come from one zip archive.
  const bytesByUrl = new Map<string, Buffer>();

  async function downloadFile(format: FileFormat): Promise<Uint8Array> {
    const download = manifest.downloads[format.file];
    if (!download) throw new Error('the manifest has no address for it');
    log(`Downloading ${format.file}`);
    const bytes =
      bytesByUrl.get(download.url) ??
      (await fetchBytes(download.url, idleTimeoutMs, (receivedBytes) =>
        log(`  ${format.file}: ${(receivedBytes / 1e6).toFixed(1)} MB`),
      ));
    bytesByUrl.set(download.url, bytes);
    await verifyDownload(bytes, download, format);
    return download.zipEntry ? extractZipEntry(bytes, download.zipEntry, format) : bytes;
  }

  for (const source of Object.values(manifest.sources)) {
    for (const format of source.files) {
      const target = path.resolve(directory, format.file);
      if (existsSync(target)) continue;
      try {
        const bytes = await downloadFile(format);
        await mkdir(directory, { recursive: true });
        await writeFileAtomically(target, bytes);
      } catch (cause) {
        const fault =
          `${source.title} (${source.publisher}) is not at ${target} ` +
          `and could not be downloaded: ${messageOf(cause)}.`;
        if (!source.ifMissing) throw new SourceUnavailableError(fault, { cause });
        log(`${fault} Without it, ${source.ifMissing}.`);
        break;
      }
    }
  }
}

/** The entry is gzipped if the name of the target file ends in .gz. */
function extractZipEntry(archive: Buffer, entryName: string, { file }: FileFormat): Uint8Array {
  const [bytes] = Object.values(
    unzipSync(archive, { filter: ({ name }) => path.posix.basename(name) === entryName }),
  );
  if (!bytes) throw new Error(`the zip archive has no entry "${entryName}"`);
  return file.endsWith('.gz') ? gzipSync(bytes) : bytes;
}

async function fetchBytes(
  url: string,
  idleTimeoutMs: number,
  onProgress: (receivedBytes: number) => void,
): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`nothing arrived for ${idleTimeoutMs / 1000} s`)),
    idleTimeoutMs,
  ) as unknown as NodeJS.Timeout;
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    let reportedBytes = 0;
    for await (const chunk of response.body) {
      idleTimer.refresh();
      chunks.push(chunk);
      receivedBytes += chunk.length;
      if (receivedBytes - reportedBytes < PROGRESS_STEP_BYTES) continue;
      reportedBytes = receivedBytes;
      onProgress(receivedBytes);
    }
    if (receivedBytes > reportedBytes) onProgress(receivedBytes);
    return Buffer.concat(chunks);
  } catch (error) {
    // fetch says only "fetch failed", and keeps the reason in `cause`.
    throw new Error(`${messageOf((error as Error).cause ?? error)} (${new URL(url).host})`);
  } finally {
    clearTimeout(idleTimer);
  }
}

async function verifyDownload(
  bytes: Buffer,
  download: Download,
  format: FileFormat,
): Promise<void> {
  if ('sha256' in download) {
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    if (sha256 !== download.sha256) throw new Error('its SHA-256 is not the one in the manifest');
    return;
  }
  const { length } = parseTable(await parseSheets(bytes, format), download.layout);
  if (length < download.minRows) {
    throw new Error(
      `it has ${formatCount(length, 'row')}, and at least ${download.minRows} are expected`,
    );
  }
}
