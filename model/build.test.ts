import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { GRAPH_NAMES } from '@/core/photo/v2/graphs';
import { graphFile } from './files';
import { loadWeights } from './weights';

it('builds a model of at most 30 MB', () => {
  expect(GRAPH_NAMES.reduce((sum, name) => sum + statSync(graphFile(name)).size, 0)).toBeLessThanOrEqual(30e6);
});

it('refuses a folder whose weights are not the pinned ones', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  writeFileSync(join(folder, 'model.safetensors'), 'other weights');
  await expect(loadWeights(folder)).rejects.toThrow(/is not the pinned facebook\/dinov2-small/);
  rmSync(folder, { recursive: true });
});
