import { posix } from 'node:path';
import { meets, THRESHOLDS } from '@/core/photo/sensitivity';
import type { Sensitivity } from '@/core/records';
import { setOf } from './collection';

/** One line of a rankings file. */
export interface Ranking {
  query: string;
  turn: number;
  results: [item: string, score: number][];
}

const isRight = ({ query }: Ranking, item?: string) => item === posix.dirname(query);
const isFirst = (ranking: Ranking) => isRight(ranking, ranking.results[0]?.[0]);
const lists = (level: Sensitivity, right: boolean) => (ranking: Ranking) =>
  ranking.results.some(([item, score]) => isRight(ranking, item) === right && meets(score, level));

export type Figures = Record<string, Record<string, number>>;

/** Each figure as a percentage of each set's queries, and the plain mean of the sets. */
export function figuresOf(rankings: Ranking[]): Figures {
  const sets = [...new Set(rankings.map(({ query }) => setOf(query)))];
  const figures: Figures = {};
  const add = (name: string, turn: number, holds: (ranking: Ranking) => boolean) => {
    const shots = rankings.filter((ranking) => ranking.turn === turn);
    if (shots.length === 0) return;
    const shares = sets.map((set) => {
      const own = shots.filter(({ query }) => setOf(query) === set);
      return (100 * own.filter(holds).length) / own.length;
    });
    const mean = shares.reduce((sum, share) => sum + share) / shares.length;
    const columns = [mean, ...shares].map((share, i) => [['mean', ...sets][i], Number(share.toFixed(1))]);
    figures[name] = Object.fromEntries(columns);
  };
  add('First', 0, isFirst);
  add('First, upside down', 180, isFirst);
  for (const level of Object.keys(THRESHOLDS) as Sensitivity[]) {
    add(`Found at ${level}`, 0, lists(level, true));
    add(`False at ${level}`, 0, lists(level, false));
  }
  return figures;
}
