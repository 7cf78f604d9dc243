import path from 'node:path';
import { z } from 'zod';

export const PROJECT_DIR = path.resolve(__dirname, '..');

const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65535, PORT_RULE)
    .default(8787),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default(path.join(PROJECT_DIR, '.data')),
  DATA_SOURCES_DIR: z.string().optional(),
  GRID_POLL: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
  ENTSOE_TOKEN: z.string().optional(),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Undefined leaves the choice to the data build. */
  sourcesDir: string | undefined;
  pollGrid: boolean;
  entsoeToken: string | undefined;
}

/** Reads the settings, or throws an error that names each wrong one. A blank one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const trimmed = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) {
    const faults = error.issues.map(({ path: [name], message }) => {
      return `${String(name)} ${message}, not "${environment[String(name)]}"`;
    });
    throw new Error(faults.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    sourcesDir: data.DATA_SOURCES_DIR && path.resolve(data.DATA_SOURCES_DIR),
    pollGrid: data.GRID_POLL === 'on',
    entsoeToken: data.ENTSOE_TOKEN,
  };
}
