import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { formatCount } from '../../domain/format/format';
import { messageOf } from '../../domain/util/errors';
import type { Download, Manifest, SourceFile } from './manifest';
import { readTable } from './read/table';

export type Log = (line: string) => void;

/** A required source is neither in the sources folder nor to be had from its address. */
export class SourceUnavailableError extends Error {}

const SILENCE_LIMIT_MS = 8000;
const PROGRESS_STEP_BYTES = 2_000_000;

/** Downloads and verifies each source that the folder lacks. Files already there are trusted. */
export async function downloadMissing(
  manifest: Manifest,
  folder: string,
  log: Log,
  silenceLimitMs = SILENCE_LIMIT_MS,
): Promise<void> {
  for (const source of Object.values(manifest.sources)) {
    const target = path.resolve(folder, source.file);
    if (existsSync(target)) continue;
    try {
      const download = manifest.downloads[source.file];
      if (!download) throw new Error('the manifest has no address for it');
      log(`Downloading ${source.file}`);
      const bytes = await fetchBytes(download.url, silenceLimitMs, (receivedBytes) =>
        log(`  ${source.file}: ${(receivedBytes / 1e6).toFixed(1)} MB`),
      );
      await verifyDownload(bytes, download, source);
      await mkdir(folder, { recursive: true });
      await writeFileAtomic(target, bytes);
    } catch (cause) {
      const fault =
        `${source.title} (${source.publisher}) is not at ${target} ` +
        `and could not be downloaded: ${messageOf(cause)}.`;
      if (!source.ifMissing) throw new SourceUnavailableError(fault, { cause });
      log(`${fault} Without it, ${source.ifMissing}.`);
    }
  }
}

async function fetchBytes(
  url: string,
  silenceLimitMs: number,
  onProgress: (receivedBytes: number) => void,
): Promise<Buffer> {
  const controller = new AbortController();
  const silence = setTimeout(
    () => controller.abort(new Error(`nothing arrived for ${silenceLimitMs / 1000} s`)),
    silenceLimitMs,
  ) as unknown as NodeJS.Timeout;
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    let reportedBytes = 0;
    for await (const chunk of response.body) {
      silence.refresh();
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
    clearTimeout(silence);
  }
}

async function verifyDownload(
  bytes: Buffer,
  download: Download,
  source: SourceFile,
): Promise<void> {
  if ('sha256' in download) {
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    if (sha256 !== download.sha256) throw new Error('its SHA-256 is not the one in the manifest');
    return;
  }
  const { length } = await readTable(bytes, source, download.layout);
  if (length < download.minRows) {
    throw new Error(
      `it has ${formatCount(length, 'row')}, and at least ${download.minRows} are expected`,
    );
  }
}
