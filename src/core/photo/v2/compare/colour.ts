/** Sums for a weighted comparison of two lists of numbers. */
class Moments {
  a = 0;
  b = 0;
  aa = 0;
  bb = 0;
  ab = 0;

  add(a: number, b: number, weight: number): void {
    this.a += weight * a;
    this.b += weight * b;
    this.aa += weight * a * a;
    this.bb += weight * b * b;
    this.ab += weight * a * b;
  }
}

export interface ColourAgreement {
  /** How far the mean colour moved. Light can do this too. */
  cast: number;
  /** From 0 to 1: how far the colours, that shift aside, vary together. */
  pattern: number;
}

/** Keeps the noise in dark parts from passing for colour. */
const DARK = 40;
const LOG = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + DARK));
/** Colours that vary less than this have no pattern to disagree about. */
const FLAT = 0.06 ** 2;

/** Compares the colours of matched spots as ratios between channels, on which brightness has no effect. */
export class ColourComparison {
  private readonly redGreen = new Moments();
  private readonly blueYellow = new Moments();
  private weight = 0;

  /** Each holds three planes. */
  constructor(
    private readonly query: ArrayLike<number>,
    private readonly saved: ArrayLike<number>,
  ) {}

  add(queryAt: number, savedAt: number, weight: number): void {
    const { query, saved } = this;
    const [n, m] = [query.length / 3, saved.length / 3];
    const red = LOG[query[queryAt]];
    const green = LOG[query[n + queryAt]];
    const savedRed = LOG[saved[savedAt]];
    const savedGreen = LOG[saved[m + savedAt]];
    this.redGreen.add(1.5 * (red - green), 1.5 * (savedRed - savedGreen), weight);
    this.blueYellow.add(
      LOG[query[2 * n + queryAt]] - (red + green) / 2,
      LOG[saved[2 * m + savedAt]] - (savedRed + savedGreen) / 2,
      weight,
    );
    this.weight += weight;
  }

  result(): ColourAgreement {
    const weight = this.weight + 1e-9;
    let [cast, querySpread, savedSpread, shared] = [0, FLAT, FLAT, FLAT];
    for (const { a, b, aa, bb, ab } of [this.redGreen, this.blueYellow]) {
      cast += ((a - b) / weight) ** 2;
      querySpread += (aa - (a * a) / weight) / weight;
      savedSpread += (bb - (b * b) / weight) / weight;
      shared += (ab - (a * b) / weight) / weight;
    }
    return { cast: Math.min(1, Math.sqrt(cast)), pattern: Math.max(0, shared / Math.sqrt(querySpread * savedSpread)) };
  }
}
