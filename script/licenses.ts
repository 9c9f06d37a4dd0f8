// Writes the third-party notices for every package that ends up in a web or phone bundle.
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCRATCH = '.cache/licenses';
const OUTPUT = 'src/features/settings/licenses.json';

interface Manifest {
  name: string;
  license?: string;
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
}

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8')) as T;

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const sourcesOf = (map: SourceMap): string[] =>
  'sections' in map ? map.sections.flatMap((section) => sourcesOf(section.map)) : map.sources;

function bundledFolders(): string[] {
  const flags = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', SCRATCH];
  // Any DSN brings Sentry's packages into the bundles, which are only read.
  const env = { ...process.env, EXPO_PUBLIC_SENTRY_DSN: 'https://key@localhost/1' };
  execFileSync('npx', ['expo', 'export', ...flags], { stdio: 'inherit', env });
  const sources = globSync(`${SCRATCH}/**/*.map`).flatMap((map) => sourcesOf(readJson(map)));
  rmSync(SCRATCH, { recursive: true });
  return sources.flatMap((source) => /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []);
}

const manifestOf = (folder: string): Manifest => readJson(join(folder, 'package.json'));

const dependenciesOf = (folder: string): string[] =>
  Object.keys(manifestOf(folder).dependencies ?? {}).map((name) => `node_modules/${name}`);

const withDependencies = (folder: string): string[] => [folder, ...dependenciesOf(folder).flatMap(withDependencies)];

function licenseFilesOf(folder: string): string {
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (file) => file.isFile() && /^(licen[cs]e|notice|copying)/i.test(file.name),
  );
  return files.map((file) => readFileSync(join(folder, file.name), 'utf8').trim()).join('\n\n');
}

// The standard terms, from packages that ship them unchanged.
const MIT_TERMS = licenseFilesOf('node_modules/react').replace(/^.*?(?=Permission is hereby granted)/s, '');
const APACHE_TERMS = licenseFilesOf('node_modules/rxdb').split('END OF TERMS AND CONDITIONS')[0].trim();

function noticeOf(folder: string): { name: string; license: string; text: string } {
  const { name, license = '', repository } = manifestOf(folder);
  const text = licenseFilesOf(folder);
  if (text) return { name, license, text };
  if (license !== 'MIT' || !repository) throw new Error(`${name} ships no license text.`);
  const home = (typeof repository === 'string' ? repository : repository.url).replace(/^.*(?=github\.com)|\.git$/g, '');
  return { name, license, text: `Copyright the authors of ${home}\n\n${MIT_TERMS}` };
}

// Metro's bundles lack native code, the workers, the service worker and, without ids, AdMob.
const outsideMetro = [
  ...dependenciesOf('.'),
  ...['node_modules/workbox-precaching', 'node_modules/react-native-google-mobile-ads'].flatMap(withDependencies),
];
const packages = [...new Set([...outsideMetro, ...bundledFolders()])]
  .filter((folder) => existsSync(join(folder, 'package.json')))
  .map(noticeOf);
const model = {
  name: 'DINOv2 (facebook/dinov2-small)',
  license: 'Apache-2.0',
  text: `Copyright Meta Platforms, Inc. and affiliates. The weights are converted to ONNX and stored as 8-bit integers.\n\n${APACHE_TERMS}`,
};
const byName = new Map(packages.map((notice) => [notice.name, notice]));
const notices = [model, ...[...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'))];
writeFileSync(OUTPUT, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT}`);
