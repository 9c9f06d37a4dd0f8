import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { transformSync } from '@babel/core';

import { GRAPH_NAMES } from '@/core/photo/v2/graphs';

import { copyProject, MINUTES, read, ROOT, run, scratchFolder } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const WEB_ONLY =
  /\.(web|worker)\.[jt]sx?$|node_modules\/(react-native-web|react-dom|onnxruntime-(web|node)|libheif-js|idb|comlink|workbox-[^/]+|dexie)\/|rxdb\/.*dev-mode/;
const BROWSER_GLOBALS = [
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB', 'DOMParser'],
  ...['Worker', 'BroadcastChannel', 'OffscreenCanvas', 'createImageBitmap', 'WebAssembly', 'crypto', 'Buffer'],
  ...['ReadableStream', 'WritableStream', 'TransformStream', 'CompressionStream', 'DecompressionStream'],
  // The app's own code asks nothing of a network.
  ...['fetch', 'XMLHttpRequest', 'WebSocket'],
];

/** The names that a file uses without declaring or importing them, types aside. */
function globalsIn(filename) {
  let names;
  const collect = () => ({
    visitor: {
      Program: {
        exit: ({ scope }) => {
          scope.crawl();
          names = Object.keys(scope.globals);
        },
      },
    },
  });
  const plugins = [['@babel/plugin-transform-typescript', { isTSX: filename.endsWith('x') }], collect];
  transformSync(read(filename), { filename, configFile: false, code: false, plugins });
  return names;
}

describe('the release bundles', () => {
  const folders = { ios: scratchFolder(), android: scratchFolder() };
  // A process each: one export does most of its work on a single core.
  const exportTo = ([platform, out]) =>
    run(ROOT, 'expo', ['export', '-p', platform, '--source-maps', '--output-dir', out]);
  beforeAll(() => Promise.all(Object.entries(folders).map(exportTo)), 15 * MINUTES);

  describe.each(Object.entries(folders))('%s', (platform, out) => {
    const metadata = () => JSON.parse(read(out, 'metadata.json')).fileMetadata[platform];
    let sources;
    beforeAll(() => void (sources = JSON.parse(read(out, `${metadata().bundle}.map`)).sources));

    it('is Hermes bytecode', () => {
      expect(readFileSync(join(out, metadata().bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    });

    it('holds every graph of the model, and no WebAssembly', () => {
      const hash = (...path) =>
        createHash('sha256')
          .update(readFileSync(join(...path)))
          .digest('hex');
      const { assets } = metadata();
      const bundled = assets.filter(({ ext }) => ext === 'onnx').map(({ path }) => hash(out, path));
      expect(bundled.sort()).toEqual(GRAPH_NAMES.map((name) => hash(ROOT, `assets/model/${name}.onnx`)).sort());
      expect(assets.filter(({ ext }) => ext === 'wasm')).toEqual([]);
    });

    it('holds the phone’s modules and no web-only code', () => {
      for (const part of [
        'onnxruntime-react-native/',
        'intl-pluralrules/',
        'platform/imaging/index.native.ts',
        'locales/ja.po',
      ]) {
        expect(sources).toContainEqual(expect.stringContaining(part));
      }
      expect(sources.filter((source) => WEB_ONLY.test(source))).toEqual([]);
      // Its native half is not linked on Android, so loading it there would throw.
      expect(sources.some((source) => source.includes('expo-tracking-transparency'))).toBe(platform === 'ios');
    });

    it(
      'uses no browser global in the app’s own code',
      () => {
        const own = sources.filter((source) => /^\/?(src|app)\/.*\.tsx?$/.test(source));
        expect(own.length).toBeGreaterThan(100);
        const offending = (path) => globalsIn(join(ROOT, path)).filter((name) => BROWSER_GLOBALS.includes(name));
        expect(own.flatMap((path) => offending(path).map((name) => `${path}: ${name}`))).toEqual([]);
        expect(offending('src/platform/share/index.web.ts')).toContain('document');
      },
      MINUTES,
    );
  });
});

describe('without the model', () => {
  const folder = scratchFolder();
  it(
    'the command that Gradle and Xcode run for a release fails, and says what to do',
    async () => {
      copyProject(folder, JSON.parse(read(ROOT, 'admob.json')));
      // The one module that opens the model is enough of an app to show it, and takes seconds.
      for (const name of ['metro.config.js', 'babel.config.js', 'lingui.config.js', 'tsconfig.json', 'src']) {
        cpSync(join(ROOT, name), join(folder, name), { recursive: true });
      }
      const entry = ['--entry-file', join(folder, 'src/platform/matching/index.native.ts')];
      const build = run(folder, 'expo', [
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        ...entry,
        '--bundle-output',
        'bundle.js',
      ]);
      await expect(build).rejects.toThrow('Run `npm run model` first');
    },
    3 * MINUTES,
  );
});
