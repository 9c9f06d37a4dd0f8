import { PHOTO_EDGE } from '@/core/limits';

import { photoUri } from '../files/sandbox';
import { toPixels, withImage, withShrunk } from './manipulator';
import type { ReadPixels } from './types';

export const readPixels: ReadPixels = (file, edge, region) =>
  withImage(photoUri(file), PHOTO_EDGE, (photo) => withShrunk(photo, { edge, region }, toPixels));
