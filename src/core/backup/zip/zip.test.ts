import { unzipSync } from 'fflate';
import { memorySink, memorySource } from '../../../../test/bytes';
import { readDirectory } from './directory';
import { readEntry } from './entry';
import { ZipWriter } from './writer';

const pace = async () => {};
const text = (value) => new TextEncoder().encode(value);

async function entriesOf(source) {
  const entries = new Map();
  await readDirectory(source, pace, (path, entry) => entries.set(path, entry));
  return entries;
}

async function contents(source, path) {
  const slices = [];
  for await (const slice of readEntry(source, path, (await entriesOf(source)).get(path))) slices.push(slice);
  return Buffer.concat(slices).toString();
}

/** A ZIP that starts `gap` bytes into its file. The gap is never stored. */
async function zipAfter(gap) {
  const sink = memorySink();
  const zip = new ZipWriter(sink, new Date(), pace);
  zip['output'].position = gap;
  await zip.addBytes('a', text('first'.repeat(20)));
  await zip.addStream('b', [text('sec'), text('ond')]);
  await zip.finish();
  return sink.bytes();
}

function sparse(gap, bytes) {
  const read = async (offset, length) => {
    const part = new Uint8Array(Math.min(length, gap + bytes.length - offset));
    part.set(bytes.subarray(Math.max(0, offset - gap), Math.max(0, offset - gap + length)), Math.max(0, gap - offset));
    return part;
  };
  return { name: 'far.zip', size: gap + bytes.length, read };
}

it('writes more than 65,535 entries, which it and another reader both find', async () => {
  const sink = memorySink();
  const zip = new ZipWriter(sink, new Date(), pace);
  const byte = text('x');
  for (let at = 0; at < 65_540; at += 1) await zip.addBytes(String(at), byte);
  await zip.finish();
  const bytes = sink.bytes();
  expect((await entriesOf(memorySource('many.zip', bytes))).size).toBe(65_540);
  expect(unzipSync(bytes, { filter: ({ name }) => name === '65539' })).toEqual({ 65539: byte });
}, 60_000);

it('writes and reads entries on both sides of 4 GB', async () => {
  const gap = 2 ** 32 - 50;
  const source = sparse(gap, await zipAfter(gap));
  expect([await contents(source, 'a'), await contents(source, 'b')]).toEqual(['first'.repeat(20), 'second']);
});

it('reads the wrapped offsets that macOS writes past 4 GB', async () => {
  const gap = 2 ** 32 - 50;
  const bytes = Buffer.from(await zipAfter(0));
  const wrap = (at) => bytes.writeUInt32LE((bytes.readUInt32LE(at) + gap) % 2 ** 32, at);
  const directory = bytes.indexOf('PK\x01\x02');
  [directory + 42, directory + 47 + 42, bytes.length - 6].forEach(wrap);
  expect(await contents(sparse(gap, bytes), 'b')).toBe('second');
});
