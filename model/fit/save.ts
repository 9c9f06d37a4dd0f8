import { join } from 'node:path';
import type { Calibration } from '@/core/photo/v2/calibration';
import { writeAtomically } from '../files';
import { encodeWhitening, WHITENING_FILE, type Whitening } from '../whitening';

const CALIBRATION_FILE = join(__dirname, '../../src/core/photo/v2/fitted.json');
const NOTE = 'Written by `npm run fit:photos`. model/fitted/README.md credits the photos.';

export async function saveFit(whitening: Whitening, calibration: Calibration): Promise<void> {
  const rounded = (_: string, value: unknown) => (typeof value === 'number' ? Number(value.toPrecision(5)) : value);
  await writeAtomically(WHITENING_FILE, encodeWhitening(whitening));
  await writeAtomically(CALIBRATION_FILE, `${JSON.stringify({ note: NOTE, ...calibration }, rounded, 2)}\n`);
}
