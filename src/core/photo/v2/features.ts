import type { InferenceSession, Tensor } from '../../ports/inference';
import { PLACE_LENGTH, type Observation } from './observe';
import { toBytes, type Box, type Picture, type Size } from './picture';
import { DESCRIPTOR_LENGTH, KEYPOINTS, RAW_DESCRIPTOR_LENGTH, TOKEN_LENGTH } from './sizes';
import type { View } from './views';

export interface ViewFeatures {
  grid: Size;
  vector: Int8Array;
  patches: Int8Array;
  /** Up to 255. */
  salience: Uint8Array;
  colours: Uint8Array;
}

interface Features {
  size: Size;
  clarity: number;
  colourfulness: number;
  places: Int16Array;
  descriptors: Int8Array;
}

export interface SavedFeatures extends Features {
  view: ViewFeatures;
  content: Box;
  miniature: Uint8Array;
  glance: Uint8Array;
}

export interface QueryFeatures extends Features {
  views: ViewFeatures[];
  glances: Uint8Array[];
  halfSize: Picture;
}

export function embedView(
  embed: InferenceSession,
  { descriptors }: Observation,
  view: View,
): Promise<Record<string, Tensor>> {
  return embed.run({
    tokens: { data: view.tokens, dims: [view.salience.length + 1, TOKEN_LENGTH] },
    salience: { data: view.salience, dims: [1, view.salience.length] },
    presence: { data: view.presence, dims: [view.presence.length, 1] },
    blobs: { data: descriptors, dims: [KEYPOINTS, RAW_DESCRIPTOR_LENGTH] },
  });
}

export async function queryFeatures(embed: InferenceSession, seen: Observation): Promise<QueryFeatures> {
  const { size, clarity, colourfulness, places, glances, halfSize } = seen;
  const views: ViewFeatures[] = [];
  let descriptors = new Int8Array();
  for (const view of seen.views) {
    const output = await embedView(embed, seen, view);
    const most = Math.max(...view.salience);
    views.push({
      grid: view.grid,
      vector: output.vector.data as Int8Array,
      patches: output.patches.data as Int8Array,
      salience: toBytes(view.salience.map((weight, i) => (weight * view.presence[i]) / most)),
      colours: view.colours,
    });
    descriptors = (output.descriptors.data as Int8Array).slice(0, (places.length / PLACE_LENGTH) * DESCRIPTOR_LENGTH);
  }
  return { size, clarity, colourfulness, places, descriptors, views, glances, halfSize };
}

export async function savedFeatures(embed: InferenceSession, seen: Observation): Promise<SavedFeatures> {
  const { size, clarity, colourfulness, places, descriptors, views, glances } = await queryFeatures(embed, seen);
  const { content, miniature } = seen;
  return { size, clarity, colourfulness, places, descriptors, view: views[0], glance: glances[0], content, miniature };
}
