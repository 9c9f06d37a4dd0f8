import type { InferenceSession } from 'onnxruntime-common';

import type { FileMatcher } from '@/core/ports/matching';

import { readPixels } from '../imaging/readPixels';
import { bundledGraphPath } from './bundledGraphs';
import { adaptSession } from './ortSession';
import { overFiles } from './pipeline';
import type { Matching } from './types';

async function openBasic(): Promise<FileMatcher> {
  const { createBasicMatcher } = await import('@/core/photo/v1/matcher');
  return overFiles(createBasicMatcher(), readPixels);
}

/** ONNX Runtime loads and runs each graph on a thread of its own. */
async function openLearned(): Promise<FileMatcher> {
  const sessions: InferenceSession[] = [];
  const close = async () => void (await Promise.all(sessions.splice(0).map((session) => session.release())));
  try {
    // Importing it installs its native module, and throws where that is missing.
    const ort = await import('onnxruntime-react-native');
    const { createLearnedMatcher } = await import('@/core/photo/v2/matcher');
    const matcher = await createLearnedMatcher(async (graph) => {
      const session = await ort.InferenceSession.create(await bundledGraphPath(graph));
      sessions.push(session);
      return adaptSession(session, ort.Tensor);
    });
    return overFiles(matcher, readPixels, close);
  } catch (error) {
    await close();
    // It rejects with plain strings.
    throw error instanceof Error ? error : new Error(String(error));
  }
}

export const { matchingEngine }: Matching = {
  matchingEngine: { open: (kind) => (kind === 'basic' ? openBasic() : openLearned()) },
};
