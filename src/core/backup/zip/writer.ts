import { buf as crc32 } from 'crc-32';
import { Deflate } from 'fflate';
import { BufferedSink, slices } from '../../byteStreams';
import type { ByteSink } from '../../ports/bytes';
import * as zip from './records';

const VERSION_PLAIN = 20;
const VERSION_64 = 45;
const NO_BYTES = new Uint8Array(0);

/** Writes a ZIP as a stream. It turns to ZIP64 only past 4 GB or 65,534 entries, so small files open anywhere. */
export class ZipWriter {
  private readonly output: BufferedSink;
  private readonly directoryBlocks: Uint8Array[] = [];
  private readonly directory = new BufferedSink({ write: async (block) => void this.directoryBlocks.push(block) });
  private readonly encoder = new TextEncoder();
  private readonly modified: number;
  private count = 0;

  constructor(
    sink: ByteSink,
    modified: Date,
    private readonly pace: () => Promise<void>,
  ) {
    this.output = new BufferedSink(sink);
    this.modified = dosDateTime(modified);
  }

  get size(): number {
    return this.output.position;
  }

  async addBytes(path: string, bytes: Uint8Array): Promise<void> {
    let crc = 0;
    for (const slice of slices(bytes)) {
      crc = crc32(slice, crc);
      await this.pace();
    }
    const size = bytes.length;
    const entry = { method: zip.STORED, flags: zip.FLAG_UTF8, crc, size, packedSize: size, offset: this.size };
    await this.writeLocalHeader(path, entry);
    await this.output.write(bytes);
    await this.list(path, entry);
  }

  /** Some readers refuse a stored entry of unknown length, so it is wrapped in deflate blocks, at no compression. */
  async addStream(path: string, chunks: AsyncIterable<Uint8Array>): Promise<void> {
    const flags = zip.FLAG_UTF8 | zip.FLAG_DESCRIPTOR;
    const entry = { method: zip.DEFLATED, flags, crc: 0, size: 0, packedSize: 0, offset: this.size };
    await this.writeLocalHeader(path, entry);

    const start = this.size;
    const packed: Uint8Array[] = [];
    const deflate = new Deflate({ level: 0 }, (block) => packed.push(block));
    const push = async (chunk: Uint8Array, final: boolean): Promise<void> => {
      deflate.push(chunk, final);
      for (const block of packed.splice(0)) await this.output.write(block);
    };
    for await (const chunk of chunks) {
      entry.crc = crc32(chunk, entry.crc);
      entry.size += chunk.length;
      await push(chunk, false);
      await this.pace();
    }
    await push(NO_BYTES, true);

    entry.packedSize = this.size - start;
    if (entry.packedSize >= zip.MAX_32) throw new RangeError('One entry of a ZIP must be under 4 GB.');
    await this.output.write(zip.pack([[4, zip.DATA_DESCRIPTOR], ...contentFields(entry)]));
    await this.list(path, entry);
  }

  /** Until this resolves, the file is no ZIP, and no reader takes it for a whole one. */
  async finish(): Promise<void> {
    const offset = this.size;
    await this.directory.flush();
    for (const block of this.directoryBlocks) {
      await this.output.write(block);
      await this.pace();
    }
    const length = this.size - offset;
    if (this.count >= zip.MAX_16 || this.size >= zip.MAX_32) await this.output.write(end64(this.count, offset, length));
    await this.output.write(end(this.count, offset, length));
    await this.output.flush();
  }

  private headerFields(entry: zip.ZipEntry, name: Uint8Array, extra: Uint8Array): zip.Field[] {
    return [
      [2, entry.offset >= zip.MAX_32 ? VERSION_64 : VERSION_PLAIN],
      [2, entry.flags],
      [2, entry.method],
      [4, this.modified],
      ...contentFields(entry),
      [2, name.length],
      [2, extra.length],
    ];
  }

  private writeLocalHeader(path: string, entry: zip.ZipEntry): Promise<void> {
    const name = this.encoder.encode(path);
    return this.output.write(zip.pack([[4, zip.LOCAL_HEADER], ...this.headerFields(entry, name, NO_BYTES)], name));
  }

  private list(path: string, entry: zip.ZipEntry): Promise<void> {
    const name = this.encoder.encode(path);
    const extra = entry.offset >= zip.MAX_32 ? farOffset(entry.offset) : NO_BYTES;
    const fields: zip.Field[] = [
      [4, zip.DIRECTORY_HEADER],
      [2, VERSION_64],
      ...this.headerFields(entry, name, extra),
      [2, 0], // comment length
      [2, 0], // disk
      [2, 0], // internal attributes
      [4, 0], // external attributes
      [4, Math.min(entry.offset, zip.MAX_32)],
    ];
    this.count += 1;
    return this.directory.write(zip.pack(fields, name, extra));
  }
}

function contentFields({ crc, packedSize, size }: zip.ZipEntry): zip.Field[] {
  return [
    [4, crc],
    [4, packedSize],
    [4, size],
  ];
}

function farOffset(offset: number): Uint8Array {
  return zip.pack([
    [2, zip.EXTRA_64],
    [2, 8],
    [8, offset],
  ]);
}

function end64(count: number, offset: number, length: number): Uint8Array {
  return zip.pack([
    [4, zip.END_64],
    [8, zip.END_64_BYTES - 12],
    [2, VERSION_64],
    [2, VERSION_64],
    [8, 0], // disks
    [8, count],
    [8, count],
    [8, length],
    [8, offset],
    [4, zip.END_64_LOCATOR],
    [4, 0], // disk
    [8, offset + length],
    [4, 1], // number of disks
  ]);
}

function end(count: number, offset: number, length: number): Uint8Array {
  return zip.pack([
    [4, zip.END],
    [4, 0], // disks
    [2, Math.min(count, zip.MAX_16)],
    [2, Math.min(count, zip.MAX_16)],
    [4, length],
    [4, Math.min(offset, zip.MAX_32)],
    [2, 0], // comment length
  ]);
}

function dosDateTime(date: Date): number {
  const day = (Math.max(date.getFullYear() - 1980, 0) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const time = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return (day << 16) | time;
}
