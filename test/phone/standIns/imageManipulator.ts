// After expo-image-manipulator's modules and transformers, on real pixels.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { CACHE, codedError, fileUri, isIos, pathOf, phone, place } from '../phone';

const sharp = requireOnHost('sharp');

const raw = (picture) => picture.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
const pictureOf = ({ data, info: { width, height } }) => sharp(data, { raw: { width, height, channels: 4 } });

class Shared {
  constructor() {
    phone.held.add(this);
  }

  release() {
    phone.held.delete(this);
  }

  use() {
    if (!phone.held.has(this)) throw new Error('Cannot use shared object that was already released');
  }
}

class Image extends Shared {
  constructor(bitmap) {
    super();
    Object.assign(this, { bitmap, width: bitmap.info.width, height: bitmap.info.height });
  }

  async saveAsync({ format, compress }) {
    this.use();
    const picture = pictureOf(this.bitmap);
    // iOS may write 16 bits a channel. Android's JPEG encoder turns what is transparent black.
    if (format === 'png') picture.toColourspace(isIos ? 'rgb16' : 'srgb').png({ adaptiveFiltering: true });
    else picture.flatten({ background: isIos ? '#fff' : '#000' }).jpeg({ quality: Math.floor(compress * 100) });
    const path = place(join(CACHE, 'ImageManipulator', `${randomUUID()}.${format}`), await picture.toBuffer());
    return { uri: fileUri(path), width: this.width, height: this.height };
  }
}

class Context extends Shared {
  constructor(bitmap) {
    super();
    this.bitmap = bitmap;
  }

  transform(change) {
    this.use();
    this.bitmap = this.bitmap.then((bitmap) => raw(change(pictureOf(bitmap))));
    return this;
  }

  resize = ({ width, height }) =>
    this.transform((picture) => picture.resize(width, height, { fit: 'fill', kernel: 'linear' }));
  crop = ({ originX: left, originY: top, width, height }) =>
    this.transform((picture) => picture.extract({ left, top, width, height }));

  async renderAsync() {
    this.use();
    return new Image(await this.bitmap);
  }
}

/** Both phones read BMP, and sharp does not. */
function fromBmp(file) {
  const [start, width, height] = [10, 18, 22].map((at) => file.readUInt32LE(at));
  const stride = Math.ceil((width * 3) / 4) * 4;
  const rgb = new Uint8Array(width * height * 3).map((_, at) => {
    const pixel = Math.floor(at / 3);
    return file[start + (height - 1 - Math.floor(pixel / width)) * stride + (pixel % width) * 3 + 2 - (at % 3)];
  });
  return sharp(rgb, { raw: { width, height, channels: 3 } });
}

async function load(uri, { maxWidth, maxHeight }) {
  try {
    const file = requireOnHost('node:fs').readFileSync(pathOf(uri));
    const picture = file.toString('latin1', 0, 2) === 'BM' ? fromBmp(file) : sharp(file).rotate();
    return await raw(picture.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }));
  } catch {
    throw codedError('ERR_IMAGE_LOADING_FAILED', `Could not load the image: ${uri}`);
  }
}

export const ExpoImageManipulator = {
  manipulate(source, options = {}) {
    if (typeof source === 'string') return new Context(load(source, options));
    source.use();
    return new Context(Promise.resolve(source.bitmap));
  },
};
