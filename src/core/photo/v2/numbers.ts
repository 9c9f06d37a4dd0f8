/** 0 up to `from`, 1 from `to` on, and a straight line between. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>, start = 0, end = a.length): number {
  let sum = 0;
  for (let i = start; i < end; i++) sum += a[i] * b[i];
  return sum;
}

/** Pearson's correlation, or 0 where either list is flat. */
export function correlation(a: ArrayLike<number>, b: ArrayLike<number>): number {
  const count = a.length;
  let sumA = 0;
  let sumB = 0;
  for (let i = 0; i < count; i++) {
    sumA += a[i];
    sumB += b[i];
  }
  const spread = (dot(a, a) - sumA ** 2 / count) * (dot(b, b) - sumB ** 2 / count);
  return spread > 1e-9 ? (dot(a, b) - (sumA * sumB) / count) / Math.sqrt(spread) : 0;
}

export class WeightedMean {
  weight = 0;
  private sum = 0;

  add(value: number, weight: number): void {
    this.sum += value * weight;
    this.weight += weight;
  }

  get value(): number {
    return this.weight > 0 ? this.sum / this.weight : 0;
  }
}
