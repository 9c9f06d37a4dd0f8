import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describeWithShared, sharedPath } from '../../../test/shared';
import { inspectPhoto } from './inspect';
import { checkFileSize, explainRefusal } from './refusal';

const grey = () => sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
const shotAt = async (DateTimeOriginal) =>
  new Uint8Array(await grey().withExif({ IFD2: { DateTimeOriginal } }).jpeg().toBuffer());

function refusalOf(check) {
  try {
    check();
  } catch (error) {
    return explainRefusal(error, 'file.jpg').text;
  }
}

it('reads the date taken as the camera’s clock showed it', async () => {
  expect(inspectPhoto(await shotAt('2024:02:29 23:59:01')).takenAt).toBe(
    new Date(2024, 1, 29, 23, 59, 1).toISOString(),
  );
});

it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', 'yesterday', '2024'])('takes "%s" for no date', async (date) => {
  expect(inspectPhoto(await shotAt(date)).takenAt).toBeNull();
});

it.each(['', 'a', 'Shopping list: milk, eggs, a new camera', '%PDF-1.7 and so on'])('refuses "%s" by name', (text) => {
  expect(refusalOf(() => inspectPhoto(new TextEncoder().encode(text)))).toMatchObject({
    id: 'photo.notImage',
    values: { name: 'file.jpg' },
  });
});

it('refuses too many pixels from the header alone, and too many bytes', async () => {
  const png = new Uint8Array(await grey().png().toBuffer());
  new DataView(png.buffer).setUint32(16, 40_000_000);
  expect(refusalOf(() => inspectPhoto(png))?.id).toBe('photo.tooLarge');
  expect(refusalOf(() => checkFileSize(100e6 + 1))?.id).toBe('photo.tooLarge');
  expect(refusalOf(() => checkFileSize(100e6))).toBeUndefined();
});

describeWithShared('real files', () => {
  const inspect = (name) => inspectPhoto(new Uint8Array(readFileSync(sharedPath('photo-files', name))));

  it('finds the type and the date', () => {
    expect(inspect('with-gps.jpg')).toEqual({ type: 'jpg', takenAt: expect.stringMatching(/^2008-10-2/) });
    expect(inspect('iphone.heic')).toEqual({ type: 'heic', takenAt: expect.stringMatching(/^20/) });
    expect(inspect('photo.gif')).toEqual({ type: 'gif', takenAt: null });
  });
});
