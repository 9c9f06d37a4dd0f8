// Async iterators stand in for web streams, which Hermes lacks.
import type { ByteSink, ByteSource } from './ports/bytes';

/** Small enough for a phone to parse or checksum within one frame or two. */
const SLICE_BYTES = 16 * 1024;
/** Large enough that the cost of a call into the file system does not matter. */
const BLOCK_BYTES = 512 * 1024;

export function* slices(bytes: Uint8Array, size = SLICE_BYTES): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += size) yield bytes.subarray(start, start + size);
}

/** Reads a range of a file in large blocks, and hands it on in small slices. */
export async function* readSlices(source: ByteSource, start = 0, end = source.size): AsyncGenerator<Uint8Array> {
  for (let offset = start; offset < end; offset += BLOCK_BYTES) {
    yield* slices(await source.read(offset, Math.min(BLOCK_BYTES, end - offset)));
  }
}

/** Encodes many short strings as UTF-8, in slices of a useful size. */
export async function* encodeText(pieces: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  let text = '';
  for await (const piece of pieces) {
    text += piece;
    if (text.length < SLICE_BYTES) continue;
    yield* slices(encoder.encode(text));
    text = '';
  }
  yield* slices(encoder.encode(text));
}

/** Gathers small writes into blocks. Each block owns its whole buffer, as native file calls prefer. */
export class BufferedSink implements ByteSink {
  /** How many bytes were written so far, flushed or not. */
  position = 0;
  private readonly block = new Uint8Array(BLOCK_BYTES);
  private used = 0;

  constructor(private readonly sink: ByteSink) {}

  async write(bytes: Uint8Array): Promise<void> {
    for (const part of slices(bytes, BLOCK_BYTES)) {
      if (this.used + part.length > BLOCK_BYTES) await this.flush();
      this.block.set(part, this.used);
      this.used += part.length;
    }
    this.position += bytes.length;
  }

  async flush(): Promise<void> {
    const bytes = this.block.slice(0, this.used);
    this.used = 0;
    if (bytes.length > 0) await this.sink.write(bytes);
  }
}
