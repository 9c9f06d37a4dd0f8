import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const MINUTES = 60_000;

export const read = (...parts: string[]) => readFileSync(join(...parts), 'utf8');

/** Runs an installed tool offline and with nothing configured. `npm run -s` would silence the npm that it calls. */
export function run(cwd: string, tool: string, args: string[], extraEnv = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|JEST_|EXPO_PUBLIC_|npm_config_loglevel)/.test(name),
  );
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', NO_COLOR: '1', FORCE_COLOR: '0' };
  const env = { ...Object.fromEntries(inherited), ...offline, ...extraEnv };
  return new Promise<string>((done, fail) =>
    execFile(join(ROOT, 'node_modules/.bin', tool), args, { cwd, env, maxBuffer: 1e8 }, (error, stdout) =>
      error ? fail(new Error(`${error.message}\n${stdout}`)) : done(stdout),
    ),
  );
}

/** Call it while tests are being declared. The folder is removed after them. */
export function scratchFolder() {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'check-phones-')));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Prebuild rewrites package.json and adds folders, so it gets a copy of the files that it reads. */
export function copyProject(folder: string, admob: object) {
  for (const name of [
    'package.json',
    'app.config.ts',
    'react-native.config.js',
    'plugins',
    'modules',
    'assets/icons',
  ]) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  writeFileSync(join(folder, 'admob.json'), JSON.stringify(admob));
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
}
