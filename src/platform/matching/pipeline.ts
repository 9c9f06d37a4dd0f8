import type { Matcher } from '@/core/photo/matcher';
import type { Pixels, Region } from '@/core/ports/imaging';
import { type FileMatcher, UnreadablePhoto } from '@/core/ports/matching';

import type { ReadPixels } from '../imaging/types';

const TEST_EDGE = 64;

function testPicture(): Pixels {
  const data = new Uint8Array(TEST_EDGE * TEST_EDGE * 4).map((_, at) => (at % 4 === 3 ? 255 : (at * at) % 251));
  return { data, width: TEST_EDGE, height: TEST_EDGE };
}

/** From stored files to features and matches: the same on every platform, given its way to decode a photo. */
export function overFiles(
  matcher: Matcher,
  readPixels: ReadPixels,
  close: () => Promise<void> = async () => {},
): FileMatcher {
  const read = (file: string, region?: Region): Promise<Pixels> =>
    readPixels(file, matcher.inputEdge, region).catch((cause: unknown) => {
      throw new UnreadablePhoto('The stored photo does not decode.', { cause });
    });

  return {
    describe: async (file) => matcher.describe(await read(file)),
    remember: async (imageIds, vectors) => matcher.remember(imageIds, vectors),
    forget: async (imageIds) => matcher.forget(imageIds),
    search: async ({ file, region }, candidates, options) =>
      matcher.search(await read(file, region), candidates, options),
    selfTest: async () => void (await matcher.describe(testPicture())),
    close,
  };
}
