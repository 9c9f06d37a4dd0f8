/**
 * The records of a ZIP file, after PKWARE's APPNOTE, section 4.3.
 *
 * fflate writes no ZIP64, and zip.js keeps about 7 KB for every entry and writes its directory in one step. So the
 * container is handled here, and libraries do the compression and the checksums.
 */
export const LOCAL_HEADER = 0x04034b50;
export const DATA_DESCRIPTOR = 0x08074b50;
export const DIRECTORY_HEADER = 0x02014b50;
export const END_64 = 0x06064b50;
export const END_64_LOCATOR = 0x07064b50;
export const END = 0x06054b50;
export const EXTRA_64 = 0x0001;

export const LOCAL_HEADER_BYTES = 30;
export const DIRECTORY_HEADER_BYTES = 46;
export const END_64_BYTES = 56;
export const END_64_LOCATOR_BYTES = 20;
export const END_BYTES = 22;

export const STORED = 0;
export const DEFLATED = 8;

export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_DESCRIPTOR = 0x0008;
export const FLAG_UTF8 = 0x0800;

/** A field with all its bits set says that the value is in a ZIP64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;

export interface ZipEntry {
  method: number;
  flags: number;
  crc: number;
  size: number;
  packedSize: number;
  /** Of the entry's local header. */
  offset: number;
}

export type Field = [bytes: 2 | 4 | 8, value: number];

/** Little-endian numbers, then the raw parts. */
export function pack(fields: Field[], ...parts: Uint8Array[]): Uint8Array {
  const length = fields.reduce((sum, [bytes]) => sum + bytes, 0) + parts.reduce((sum, part) => sum + part.length, 0);
  const record = new Uint8Array(length);
  const view = viewOf(record);
  let at = 0;
  for (const [bytes, value] of fields) {
    if (bytes === 2) view.setUint16(at, value, true);
    else view.setUint32(at, value >>> 0, true);
    if (bytes === 8) view.setUint32(at + 4, Math.floor(value / 2 ** 32), true);
    at += bytes;
  }
  for (const part of parts) {
    record.set(part, at);
    at += part.length;
  }
  return record;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}
