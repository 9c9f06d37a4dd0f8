import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GRAPH_NAMES, type GraphName } from '@/core/photo/v2/graphs';
import { graphFile, MODEL_FOLDER, writeAtomically } from './files';
import { embedGraph } from './graphs/embed';
import { encoderGraph } from './graphs/encoder';
import { resizeGraph, unpackGraph } from './graphs/images';
import { keypointsGraph } from './graphs/keypoints';
import { nearestGraph, scanGraph } from './graphs/matching';
import { overlayGraph } from './graphs/overlay';
import type { Graph } from './onnx';
import { readSafetensors } from './safetensors';
import { loadWeights } from './weights';
import { decodeWhitening, WHITENING_FILE } from './whitening';

const STAMP_FILE = join(MODEL_FOLDER, 'stamp.txt');
const SOURCES = [
  'graphs/*.ts',
  '{build,onnx,quantize,safetensors,weights,whitening}.ts',
  'fitted/whitening.bin',
  '../src/core/photo/v2/{sizes,picture}.ts',
];

/** A hash of what the graphs are built from and of the graphs themselves, so that a damaged one is built again. */
function currentStamp(): string {
  const sources = globSync(SOURCES, { cwd: __dirname }).map((file) => join(__dirname, file));
  const hash = createHash('sha256');
  for (const file of [...sources.sort(), ...GRAPH_NAMES.map(graphFile)]) {
    if (existsSync(file)) hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Writes `assets/model`. Returns false where it was up to date. */
export async function buildModel(weightsFolder = process.env.MODEL_WEIGHTS): Promise<boolean> {
  if (existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === currentStamp()) return false;
  const graphs: Record<GraphName, Graph> = {
    encoder: encoderGraph(readSafetensors(await loadWeights(weightsFolder))),
    unpack: unpackGraph(),
    resize: resizeGraph(),
    keypoints: keypointsGraph(),
    embed: embedGraph(decodeWhitening(readFileSync(WHITENING_FILE))),
    scan: scanGraph(),
    nearest: nearestGraph(),
    overlay: overlayGraph(),
  };
  for (const name of GRAPH_NAMES) await writeAtomically(graphFile(name), graphs[name].encode());
  await writeAtomically(STAMP_FILE, currentStamp());
  return true;
}
