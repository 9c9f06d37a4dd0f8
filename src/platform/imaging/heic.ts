import createLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';

/** For the browsers that cannot, which is all but Safari. libheif applies the file's rotation and mirroring. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap> {
  // An instance for each photo: WebAssembly memory is only freed with its instance.
  const { HeifDecoder } = createLibheif();
  const images = new HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) throw new Error('The HEIC file holds no image.');
  const pixels = await new Promise<ImageData | null>((resolve) =>
    image.display(new ImageData(image.get_width(), image.get_height()), resolve),
  );
  if (!pixels) throw new Error('The HEIC image does not decode.');
  return createImageBitmap(pixels);
}
