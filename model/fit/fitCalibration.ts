import { oddsOf, scoreOf, standardized, type Calibration, type Network } from '@/core/photo/v2/calibration';
import { dot } from '@/core/photo/v2/numbers';
import { setOf } from '../collection';
import type { Ranking } from '../figures';
import { FOLDS, type Trial } from './trials';

/** The share of queries that may list a wrong item. The promises are 5%, 20% and 50%: the rest is for other photos. */
const FALSE_RATES = { strict: 0.009, standard: 0.14, loose: 0.38 };

/** The candidates after these are too easy to teach anything. */
const HARDEST = 16;
const HIDDEN_UNITS = 8;
const DECAY = 0.005;
const STEPS = 300;
/** The weight of putting the right item first, beside that of judging each pair alone. */
const RANKING_WEIGHT = 2;

/** Every set counts the same, however many queries it has. */
function sharesOf(trials: Trial[]): number[] {
  const sets = trials.map(({ query }) => setOf(query));
  const setCount = new Set(sets).size;
  return sets.map((set) => 1 / setCount / sets.filter((other) => other === set).length);
}

/** Measured on the closest candidates, since those are the ones to tell apart. */
function inputsOf(trials: Trial[]): Network['inputs'] {
  const close = trials.flatMap(({ pairs }) => pairs.slice(0, 3).map(({ evidence }) => evidence));
  const average = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  return Object.keys(close[0]).map((name) => {
    const mean = average(close.map((evidence) => evidence[name]));
    return { name, mean, deviation: Math.sqrt(average(close.map((evidence) => (evidence[name] - mean) ** 2))) || 1 };
  });
}

interface Example {
  /** Each candidate's standardized evidence, then a 1 for the bias. */
  rows: Float64Array[];
  right: number;
  share: number;
}

/** `layers` holds the direct weights, each hidden unit's weights, and last the hidden units' gains. */
function gradientOf(layers: Float64Array[], examples: Example[]): Float64Array[] {
  const [direct, ...units] = layers.slice(0, -1);
  const gains = layers[layers.length - 1];
  const gradient = layers.map((layer) => layer.map((weight) => 2 * DECAY * weight));
  gradient[0][direct.length - 1] = 0;
  const push = (layer: number, values: ArrayLike<number>, by: number) => {
    for (let i = 0; i < values.length; i++) gradient[layer][i] += by * values[i];
  };
  for (const { rows, right, share } of examples) {
    const activations = rows.map((row) => units.map((unit) => Math.tanh(dot(unit, row))));
    const odds = rows.map((row, i) => Math.exp(dot(direct, row) + dot(gains, activations[i])));
    const total = odds.reduce((sum, value) => sum + value, 0);
    rows.forEach((row, i) => {
      const truth = Number(i === right);
      const rankingError = right < 0 ? 0 : odds[i] / total - truth;
      const error = share * (odds[i] / (1 + odds[i]) - truth + RANKING_WEIGHT * rankingError);
      push(0, row, error);
      activations[i].forEach((value, unit) => push(1 + unit, row, error * gains[unit] * (1 - value * value)));
      push(layers.length - 1, activations[i], error);
    });
  }
  return gradient;
}

/** Adam on the whole batch, from a fixed start, so that the same photos give the same result. */
function fitNetwork(trials: Trial[]): Network {
  const inputs = inputsOf(trials);
  const shares = sharesOf(trials);
  const examples = trials
    .map(({ pairs }) => pairs.filter(({ right }, rank) => right || rank < HARDEST))
    .map((pairs, i) => ({
      rows: pairs.map(({ evidence }) => Float64Array.of(...standardized(inputs, evidence), 1)),
      right: pairs.findIndex(({ right }) => right),
      share: shares[i],
    }));
  const lengths = [...Array<number>(1 + HIDDEN_UNITS).fill(inputs.length + 1), HIDDEN_UNITS];
  const layers = lengths.map((length, layer) =>
    new Float64Array(length).map((_, i) => 0.3 * Math.sin((layer * 31 + i) ** 2)),
  );
  const [speeds, energies] = [0, 1].map(() => lengths.map((length) => new Float64Array(length)));
  for (let step = 1; step <= STEPS; step++) {
    const rate = (0.1 * (1 - step / STEPS) * Math.sqrt(1 - 0.97 ** step)) / (1 - 0.9 ** step);
    gradientOf(layers, examples).forEach((slopes, layer) =>
      slopes.forEach((slope, i) => {
        speeds[layer][i] = 0.9 * speeds[layer][i] + 0.1 * slope;
        energies[layer][i] = 0.97 * energies[layer][i] + 0.03 * slope * slope;
        layers[layer][i] -= (rate * speeds[layer][i]) / (Math.sqrt(energies[layer][i]) + 1e-9);
      }),
    );
  }
  const [direct, ...units] = layers
    .slice(0, -1)
    .map((layer) => ({ weights: [...layer.slice(0, -1)], bias: layer[inputs.length] }));
  return {
    inputs,
    weights: direct.weights,
    hidden: units.map((unit, i) => ({ ...unit, gain: layers[layers.length - 1][i] })),
  };
}

export function fitCalibration(trials: Trial[]): Calibration {
  const network = fitNetwork(trials);
  const shares = sharesOf(trials);
  const impostors = trials
    .map(({ pairs }, i) => ({
      odds: Math.max(...pairs.filter(({ right }) => !right).map(({ evidence }) => oddsOf(network, evidence))),
      share: shares[i],
    }))
    .sort((a, b) => b.odds - a.odds);
  const cut = (rate: number) => {
    let passed = 0;
    return (impostors.find(({ share }) => (passed += share) >= rate) ?? impostors[0]).odds;
  };
  const { strict, standard, loose } = FALSE_RATES;
  return { ...network, cuts: { strict: cut(strict), standard: cut(standard), loose: cut(loose) } };
}

/** Each fold's queries, scored by a calibration that was fitted on the other folds. */
export function crossValidate(trials: Trial[]): Ranking[] {
  return FOLDS.flatMap((fold) => {
    const calibration = fitCalibration(trials.filter((trial) => trial.fold !== fold));
    return trials
      .filter((trial) => trial.fold === fold)
      .map(({ query, pairs }) => {
        const results = pairs.map(({ item, evidence }): [string, number] => [item, scoreOf(calibration, evidence)]);
        return { query, turn: 0, results: results.sort((a, b) => b[1] - a[1]) };
      });
  });
}
