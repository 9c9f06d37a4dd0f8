import { build, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { cpSync, globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { HEADERS_FILE, type HeaderMap } from './headers';

const ORT_FILES = 'node_modules/onnxruntime-web/dist';
const CPU_RUNTIME = 'ort-wasm-simd-threaded';
const GPU_RUNTIME = 'ort-wasm-simd-threaded.asyncify';

export const workerOptions: BuildOptions = {
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  conditions: ['onnxruntime-web-use-extern-wasm'],
  resolveExtensions: ['.web.ts', '.ts', '.js', '.json'],
  // Emscripten's loaders name these for Node, and never reach them in a browser.
  external: ['fs', 'path', 'crypto', 'node:*'],
  logLevel: 'warning',
};

/** Metro's workers cannot load code on demand, which the HEIC decoder and ONNX Runtime need, so esbuild makes ours. */
export async function buildWorkers(out: string): Promise<void> {
  await build({
    ...workerOptions,
    entryPoints: globSync('src/**/*.worker.ts'),
    entryNames: '[name]',
    outdir: join(out, 'workers'),
    splitting: true,
  });
  for (const file of [CPU_RUNTIME, GPU_RUNTIME].flatMap((name) => [`${name}.mjs`, `${name}.wasm`])) {
    cpSync(join(ORT_FILES, file), join(out, 'workers', file));
  }
}

export const HEAD_START_TAG = '<script src="/head-start.js"></script>';

export async function buildHeadStart(out: string): Promise<void> {
  const [sqliteWorker] = globSync('_expo/static/js/web/worker-*.js', { cwd: out });
  if (!sqliteWorker) throw new Error("Expo's export has no worker for expo-sqlite.");
  await build({
    ...workerOptions,
    format: 'iife',
    entryPoints: ['src/platform/database/headStart.ts'],
    outfile: join(out, 'head-start.js'),
    define: { SQLITE_WORKER: JSON.stringify(`/${sqliteWorker}`) },
  });
}

/** Call this last: the service worker lists every other file. */
export async function buildServiceWorker(out: string, headers: HeaderMap): Promise<void> {
  const offlineFiles = globSync('**/*', { cwd: out })
    .filter((file) => statSync(join(out, file)).isFile())
    // Offline, photo search falls back on the CPU runtime, which gives the same results.
    .filter((file) => ![HEADERS_FILE, 'metadata.json'].includes(file) && !file.includes(GPU_RUNTIME))
    .sort()
    .map((file) => ({
      url: `/${file}`,
      revision: createHash('sha1')
        .update(readFileSync(join(out, file)))
        .digest('hex'),
    }));
  await build({
    ...workerOptions,
    format: 'iife',
    entryPoints: ['src/platform/offline/serviceWorker.ts'],
    outfile: join(out, 'service-worker.js'),
    define: { OFFLINE_FILES: JSON.stringify(offlineFiles), RESPONSE_HEADERS: JSON.stringify(headers) },
  });
}
