import { readSlices } from '../../byteStreams';
import type { ByteSource } from '../../ports/bytes';
import { cutShort, damagedZip, notZip } from '../problems';
import * as zip from './records';

interface Directory {
  start: number;
  end: number;
  /** Older macOS writes files past 4 GB without ZIP64, and lets the offsets wrap round. */
  offsetsWrap: boolean;
}

/** Calls `visit` for each entry. It goes by the directory's length, because the count wraps in some writers. */
export async function readDirectory(
  source: ByteSource,
  pace: () => Promise<void>,
  visit: (path: string, entry: zip.ZipEntry) => void,
): Promise<void> {
  const { start, end, offsetsWrap } = await findDirectory(source);
  const decoder = new TextDecoder();
  let rest: Uint8Array = new Uint8Array(0);
  let lastOffset = 0;

  for await (const slice of readSlices(source, start, end)) {
    const bytes = zip.pack([], rest, slice);
    const view = zip.viewOf(bytes);
    let at = 0;
    while (at + zip.DIRECTORY_HEADER_BYTES <= bytes.length) {
      if (view.getUint32(at, true) !== zip.DIRECTORY_HEADER) throw damagedZip(source.name);
      const nameStart = at + zip.DIRECTORY_HEADER_BYTES;
      const extraStart = nameStart + view.getUint16(at + 28, true);
      const extraEnd = extraStart + view.getUint16(at + 30, true);
      const next = extraEnd + view.getUint16(at + 32, true);
      if (next > bytes.length) break;

      const entry = readEntry(view, at, extraStart, extraEnd);
      while (offsetsWrap && entry.offset < lastOffset) entry.offset += 2 ** 32;
      lastOffset = entry.offset;
      // Windows PowerShell separates folders with backslashes.
      visit(decoder.decode(bytes.subarray(nameStart, extraStart)).replace(/\\/g, '/'), entry);
      at = next;
    }
    rest = bytes.subarray(at);
    await pace();
  }
  if (rest.length > 0) throw damagedZip(source.name);
}

function readEntry(view: DataView, at: number, extraStart: number, extraEnd: number): zip.ZipEntry {
  const entry: zip.ZipEntry = {
    flags: view.getUint16(at + 8, true),
    method: view.getUint16(at + 10, true),
    crc: view.getInt32(at + 16, true),
    packedSize: view.getUint32(at + 20, true),
    size: view.getUint32(at + 24, true),
    offset: view.getUint32(at + 42, true),
  };
  for (let field = extraStart; field + 4 <= extraEnd; field += 4 + view.getUint16(field + 2, true)) {
    if (view.getUint16(field, true) !== zip.EXTRA_64) continue;
    let value = field + 4;
    for (const key of ['size', 'packedSize', 'offset'] as const) {
      if (entry[key] !== zip.MAX_32 || value + 8 > extraEnd) continue;
      entry[key] = zip.getUint64(view, value);
      value += 8;
    }
  }
  return entry;
}

export async function findDirectory(source: ByteSource): Promise<Directory> {
  // The end record is followed only by a comment of up to 65,535 bytes.
  const tailStart = Math.max(0, source.size - zip.MAX_16 - zip.END_BYTES - zip.END_64_LOCATOR_BYTES);
  const tail = zip.viewOf(await source.read(tailStart, source.size - tailStart));
  let at = tail.byteLength - zip.END_BYTES;
  while (at >= 0 && tail.getUint32(at, true) !== zip.END) at -= 1;
  if (at < 0) {
    const head = zip.viewOf(await source.read(0, 4));
    const startsAsZip = head.byteLength < 4 || head.getUint32(0, true) === zip.LOCAL_HEADER;
    throw startsAsZip ? cutShort(source.name) : notZip(source.name);
  }

  const locator = at - zip.END_64_LOCATOR_BYTES;
  if (locator >= 0 && tail.getUint32(locator, true) === zip.END_64_LOCATOR) {
    return readEnd64(source, zip.getUint64(tail, locator + 8));
  }
  const end = tailStart + at;
  const start = end - tail.getUint32(at + 12, true);
  if (start < 0 || start % 2 ** 32 !== tail.getUint32(at + 16, true)) throw damagedZip(source.name);
  return { start, end, offsetsWrap: start > zip.MAX_32 };
}

async function readEnd64(source: ByteSource, offset: number): Promise<Directory> {
  if (offset + zip.END_64_BYTES > source.size) throw damagedZip(source.name);
  const record = zip.viewOf(await source.read(offset, zip.END_64_BYTES));
  const start = zip.getUint64(record, 48);
  const end = start + zip.getUint64(record, 40);
  if (record.getUint32(0, true) !== zip.END_64 || end > offset) throw damagedZip(source.name);
  return { start, end, offsetsWrap: false };
}
