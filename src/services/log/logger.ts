import { messageOf } from '../../../domain/util/errors';
import type { FileStore } from '../files/FileStore';

const FILE_NAME = 'log.txt';
export const MAX_LOG_LINES = 200;
const MAX_LINE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 5;

/** A bounded log on the device. It leaves the device only when the user shares it. */
export interface Logger {
  /** Records that `operation` failed, with the message of `error` and of each of its causes. */
  logError(operation: string, error: unknown): void;
  /** One line per entry, oldest first, including those of earlier launches. */
  readLog(): Promise<string[]>;
}

export function createLogger(
  files: Pick<FileStore, 'readText' | 'writeText'>,
  now: () => Date,
): Logger {
  let lines: Promise<string[]> | null = null;

  function formatLine(operation: string, error: unknown): string {
    const line = `${now().toISOString()} ${operation} failed: ${formatCauses(error)}`;
    return line.replace(/\s+/g, ' ').slice(0, MAX_LINE_LENGTH);
  }

  function readLog(): Promise<string[]> {
    lines ??= files.readText(FILE_NAME).then(
      (text) => (text ? text.split('\n') : []),
      (error: unknown) => [formatLine(`Reading ${FILE_NAME}`, error)],
    );
    return lines;
  }

  async function appendLine(previousLines: string[], line: string): Promise<string[]> {
    const nextLines = [...previousLines, line].slice(-MAX_LOG_LINES);
    try {
      await files.writeText(FILE_NAME, nextLines.join('\n'));
      return nextLines;
    } catch (error) {
      return [...nextLines, formatLine(`Writing ${FILE_NAME}`, error)];
    }
  }

  return {
    readLog,
    logError(operation, error) {
      const line = formatLine(operation, error);
      lines = readLog().then((previousLines) => appendLine(previousLines, line));
    },
  };
}

function formatCauses(error: unknown, depth = 1): string {
  const hasCause = error instanceof Error && error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return hasCause
    ? `${messageOf(error)}; caused by: ${formatCauses(error.cause, depth + 1)}`
    : messageOf(error);
}
