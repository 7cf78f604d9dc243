import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dependencies } from '../package.json';
import { PROJECT_DIR } from '../server/settings';

const PREVIEW_DIR = path.join(PROJECT_DIR, 'dev');

/** Left to itself, the CLI calls Expo's API, advertises itself and probes for a gateway. */
const LOOPBACK_ONLY = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function runExpo(args: string[], cwd: string, env: Record<string, string>): ChildProcess {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  return expo;
}

function startExpo(...[args, cwd, env]: Parameters<typeof runExpo>): void {
  runExpo(['start', ...args], cwd, env).on('exit', (code) => process.exit(code ?? 0));
}

/** Serves the browser preview with fast refresh, and gives its address once it answers. */
export async function servePreview(port: number, apiUrl: string): Promise<string> {
  const env = { ...LOOPBACK_ONLY, EXPO_PUBLIC_PREVIEW_API_URL: apiUrl };
  startExpo(['--localhost', '--port', String(port)], PREVIEW_DIR, env);
  const address = `http://localhost:${port}`;
  while (!(await fetch(address).catch(() => null))?.ok) await sleep(250);
  return address;
}

async function exportTo(
  dist: string,
  args: string[],
  env: Record<string, string>,
): Promise<string> {
  const expo = runExpo(['export', ...args], path.dirname(dist), { ...LOOPBACK_ONLY, ...env });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('Expo could not build the bundle');
  return dist;
}

/** Builds the browser preview as for a release, and gives the folder that holds it. */
export function buildPreview(): Promise<string> {
  return exportTo(path.join(PREVIEW_DIR, 'dist'), ['--platform', 'web'], {});
}

/** Builds the Android and iOS bundles with their source maps, and gives the folder that holds them. */
export function buildPhoneBundles(apiUrl: string): Promise<string> {
  const args = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  return exportTo(path.join(PROJECT_DIR, 'dist'), args, { EXPO_PUBLIC_API_URL: apiUrl });
}

/** Serves the phone app to a build of Expo Go for this project's SDK. */
export function servePhoneApp(apiUrl: string): void {
  const [sdkVersion] = dependencies.expo.split('.');
  console.log(
    `\nOpen the code below in Expo Go for SDK ${sdkVersion}, from https://expo.dev/go.\n` +
      'The builds in the App Store and Google Play do not run this SDK. See docs/phone-checklist.md.\n',
  );
  startExpo(['--lan'], PROJECT_DIR, { EXPO_PUBLIC_API_URL: apiUrl });
}
