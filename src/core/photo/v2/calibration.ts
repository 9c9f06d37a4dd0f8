import type { Sensitivity } from '../../records';
import { THRESHOLDS } from '../sensitivity';
import type { Evidence } from './compare/evidence';
import { dot, ramp } from './numbers';

/** A logistic model with one small hidden layer beside its direct weights. */
export interface Network {
  inputs: { name: string; mean: number; deviation: number }[];
  weights: number[];
  hidden: { weights: number[]; bias: number; gain: number }[];
}

export interface Calibration extends Network {
  /** The odds at which each sensitivity's threshold lies. */
  cuts: Record<Sensitivity, number>;
}

export function standardized(inputs: Network['inputs'], evidence: Evidence): number[] {
  return inputs.map(({ name, mean, deviation }) => (evidence[name] - mean) / deviation);
}

/** The log odds, up to a constant, that two photos show one thing. */
export function oddsOf({ inputs, weights, hidden }: Network, evidence: Evidence): number {
  const x = standardized(inputs, evidence);
  return hidden.reduce((sum, unit) => sum + unit.gain * Math.tanh(dot(unit.weights, x) + unit.bias), dot(weights, x));
}

/** Only the same photo again reads 100%. */
const CEILING = 0.994;

/** Rises with the odds, and passes through each threshold at its cut. */
function scoreAt(cuts: Calibration['cuts'], odds: number): number {
  const { loose, standard, strict } = THRESHOLDS;
  if (odds < cuts.loose) return loose * Math.exp((odds - cuts.loose) / 5);
  if (odds < cuts.standard) return loose + (standard - loose) * ramp(odds, cuts.loose, cuts.standard);
  if (odds < cuts.strict) return standard + (strict - standard) * ramp(odds, cuts.standard, cuts.strict);
  return strict + (CEILING - strict) * (1 - Math.exp((cuts.strict - odds) / 2.5));
}

/** The fitted photos hold no thing that comes in two colours, so the network would call a red one and a blue one alike. */
function colourClash({ patchCast, patchPattern }: Evidence): number {
  return ramp(patchCast, 0.45, 0.85) * ramp(-patchPattern, 0.45, 0.75);
}

export function scoreOf(calibration: Calibration, evidence: Evidence): number {
  return scoreAt(calibration.cuts, oddsOf(calibration, evidence)) * (1 - 0.3 * colourClash(evidence));
}
