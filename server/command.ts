import { messageOf } from '../domain/util/errors';

/** Runs a command-line entry point. A failure prints its cause, without a stack, and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exit(1);
  });
}
