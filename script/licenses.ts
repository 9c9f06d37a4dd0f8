// Writes the third-party notices for every package that ends up in a web or phone bundle.
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCRATCH = '.cache/licenses';
const OUTPUT = 'src/features/settings/licenses.json';

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8')) as T;

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const sourcesOf = (map: SourceMap): string[] =>
  'sections' in map ? map.sections.flatMap((section) => sourcesOf(section.map)) : map.sources;

function bundledFolders(): string[] {
  const flags = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', SCRATCH];
  execFileSync('npx', ['expo', 'export', ...flags], { stdio: 'inherit' });
  const sources = globSync(`${SCRATCH}/**/*.map`).flatMap((map) => sourcesOf(readJson(map)));
  rmSync(SCRATCH, { recursive: true });
  return sources.flatMap((source) => /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []);
}

function noticeOf(folder: string): { name: string; license: string; text: string } {
  const { name, license = '' } = readJson<Manifest>(join(folder, 'package.json'));
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (file) => file.isFile() && /^(licen[cs]e|notice|copying)/i.test(file.name),
  );
  return {
    name,
    license,
    text: files.map((file) => readFileSync(join(folder, file.name), 'utf8').trim()).join('\n\n'),
  };
}

// Workers and native code are outside Metro's bundles, and come from the direct dependencies.
const direct = Object.keys(readJson<Manifest>('package.json').dependencies ?? {}).map((name) => `node_modules/${name}`);
const packages = [...new Set([...direct, ...bundledFolders()])]
  .filter((folder) => existsSync(join(folder, 'package.json')))
  .map(noticeOf);
const model = {
  name: 'DINOv2 (facebook/dinov2-small)',
  license: 'Apache-2.0',
  text: `Copyright Meta Platforms, Inc. and affiliates. The weights are converted to ONNX and stored as 8-bit integers.\n\n${noticeOf('node_modules/rxdb').text.split('END OF TERMS AND CONDITIONS')[0].trim()}`,
};
const byName = new Map(packages.map((notice) => [notice.name, notice]));
const notices = [model, ...[...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'))];
writeFileSync(OUTPUT, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT}`);
