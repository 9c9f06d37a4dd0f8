import { readSlices } from '../byteStreams';
import type { ByteSource } from '../ports/bytes';
import { createPacer, type TaskOptions } from '../task';
import { archive, notText } from './problems';

type Encoding = 'utf-8' | 'utf-16le' | 'utf-16be' | 'shift_jis' | 'windows-1252';

export interface TextFile {
  name: string;
  encoding: Encoding;
  /** The text in short pieces, with every line ending in \n. It paces itself, and reports progress. */
  pieces(options: TaskOptions): AsyncGenerator<string>;
}

/** A Western accent and the letter after it can form one kanji by chance, but seldom two at the end of a word. */
const JAPANESE_WORD = /[\u3040-\u9fff\uff66-\uff9f]{2}(?![a-z])/;

export async function openTextFile(source: ByteSource, signal: AbortSignal | undefined): Promise<TextFile> {
  const encoding = await findEncoding(source, signal);
  return { name: source.name, encoding, pieces: (options) => withUnixLines(decode(source, encoding, options)) };
}

/**
 * Excel saves in the system's code page and names it nowhere, so the app knows those of its two languages. chardet
 * takes Shift-JIS for Western text where links outweigh the Japanese.
 */
async function findEncoding(source: ByteSource, signal: AbortSignal | undefined): Promise<Encoding> {
  const head = await source.read(0, 512);
  if (head[0] === 0xff && head[1] === 0xfe) return 'utf-16le';
  if (head[0] === 0xfe && head[1] === 0xff) return 'utf-16be';
  const signature = String.fromCharCode(...head.subarray(0, 4));
  if (signature === 'PK\x03\x04') throw archive(source.name);
  // A stray zero byte happens in text; several do not.
  if (signature === '%PDF' || head.indexOf(0) !== head.lastIndexOf(0)) throw notText(source.name);

  const readsAs = async (encoding: Encoding, sign: RegExp): Promise<boolean> => {
    let seen = false;
    try {
      for await (const text of decode(source, encoding, { signal }, true)) seen ||= sign.test(text);
    } catch (error) {
      if (error instanceof Undecodable) return false;
      throw error;
    }
    return seen;
  };
  if (await readsAs('utf-8', /^/)) return 'utf-8';
  return (await readsAs('shift_jis', JAPANESE_WORD)) ? 'shift_jis' : 'windows-1252';
}

class Undecodable extends Error {}

async function* decode(
  source: ByteSource,
  encoding: Encoding,
  options: TaskOptions,
  fatal = false,
): AsyncGenerator<string> {
  // Hermes has no Shift-JIS, and the tables are loaded only for a file that needs them.
  const Decoder = encoding === 'utf-8' ? TextDecoder : (await import('@exodus/bytes/encoding.js')).TextDecoder;
  const decoder = new Decoder(encoding, { fatal });
  const next = (bytes?: Uint8Array): string => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Undecodable();
    }
  };
  const pace = createPacer(options.signal);
  let done = 0;
  for await (const slice of readSlices(source)) {
    yield next(slice);
    options.onProgress?.((done += slice.length), source.size);
    await pace();
  }
  yield next();
}

async function* withUnixLines(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let afterReturn = false;
  for await (const piece of pieces) {
    yield (afterReturn && piece.startsWith('\n') ? piece.slice(1) : piece).replace(/\r\n?/g, '\n');
    afterReturn = piece.endsWith('\r');
  }
}
