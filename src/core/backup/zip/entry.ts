import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { readSlices, slices } from '../../byteStreams';
import type { ByteSource } from '../../ports/bytes';
import { damagedEntry, encrypted, largerThanDeclared, unknownCompression } from '../problems';
import * as zip from './records';

/** Deflate can grow a thousandfold, so it is fed this little at a time. */
const PACKED_SLICE_BYTES = 512;
/** Sound data gives output at least once a block, and a block holds at most 64 KB. */
const MAX_IDLE_BYTES = 128 * 1024;

/** An entry's contents, checked against its declared size while they come and against its checksum at the end. */
export async function* readEntry(source: ByteSource, path: string, entry: zip.ZipEntry): AsyncGenerator<Uint8Array> {
  if (entry.flags & zip.FLAG_ENCRYPTED) throw encrypted(source.name);
  if (entry.method !== zip.STORED && entry.method !== zip.DEFLATED) throw unknownCompression(source.name);
  if (entry.offset + zip.LOCAL_HEADER_BYTES > source.size) throw damagedEntry(path);

  const header = zip.viewOf(await source.read(entry.offset, zip.LOCAL_HEADER_BYTES));
  const start = entry.offset + zip.LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const end = start + entry.packedSize;
  if (header.getUint32(0, true) !== zip.LOCAL_HEADER || end > source.size) throw damagedEntry(path);

  const packed = readSlices(source, start, end);
  let size = 0;
  let crc = 0;
  for await (const slice of entry.method === zip.STORED ? packed : inflate(packed, path)) {
    size += slice.length;
    if (size > entry.size) throw largerThanDeclared(path);
    crc = crc32(slice, crc);
    yield slice;
  }
  if (size !== entry.size || crc !== entry.crc) throw damagedEntry(path);
}

async function* inflate(packed: AsyncIterable<Uint8Array>, path: string): AsyncGenerator<Uint8Array> {
  const blocks: Uint8Array[] = [];
  const inflater = new Inflate((block) => blocks.push(block));
  let idleBytes = 0;
  for await (const slice of packed) {
    for (const part of slices(slice, PACKED_SLICE_BYTES)) {
      try {
        inflater.push(part);
      } catch {
        throw damagedEntry(path);
      }
      idleBytes = blocks.some((block) => block.length > 0) ? 0 : idleBytes + part.length;
      if (idleBytes > MAX_IDLE_BYTES) throw damagedEntry(path);
      for (const block of blocks.splice(0)) yield* slices(block);
    }
  }
}
