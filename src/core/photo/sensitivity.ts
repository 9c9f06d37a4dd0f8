import type { Sensitivity } from '../records';

export const THRESHOLDS: Record<Sensitivity, number> = { strict: 0.9, standard: 0.8, loose: 0.65 };

export function meets(score: number, sensitivity: Sensitivity): boolean {
  return score >= THRESHOLDS[sensitivity];
}

export function percent(score: number): number {
  return Math.round(score * 100);
}
