import type { FilledMangoQuery } from 'rxdb/plugins/core';

import type { SqlValue } from '@/core/ports/sql';

import { IN_LIST } from './connection';
import type { Table } from './table';

export interface SqlQuery {
  where: string;
  params: SqlValue[];
  /** False when `where` only narrows the rows down, and RxDB's matcher has the last word. */
  exact: boolean;
  /** Null when only RxDB's comparator can sort. */
  orderBy: string | null;
}

const COMPARISONS: Record<string, string> = { $eq: '=', $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };

function translateCondition(type: string, operator: string, operand: unknown): [string, SqlValue] | null {
  if (operator === '$in' && Array.isArray(operand) && operand.every((value) => typeof value === type)) {
    return [IN_LIST, JSON.stringify(operand)];
  }
  if (!(operator in COMPARISONS) || typeof operand !== type) return null;
  // The operand takes the same way through SQLite's JSON parser as the stored value did, so both round alike.
  return [`${COMPARISONS[operator]} (? ->> '$')`, JSON.stringify(operand)];
}

/** Turns as much of a Mango query into SQL as means the same there. */
export function translateQuery<Doc>(table: Table, query: FilledMangoQuery<Doc>): SqlQuery {
  const clauses = ['1'];
  const params: SqlValue[] = [];
  let exact = true;

  for (const [field, conditions] of Object.entries(query.selector)) {
    const type = table.comparableType(field);
    const isPlain = typeof conditions !== 'object' || conditions === null;
    for (const [operator, operand] of Object.entries(isPlain ? { $eq: conditions } : conditions)) {
      const translated = type && translateCondition(type, operator, operand);
      if (translated) {
        clauses.push(`"${field}" ${translated[0]}`);
        params.push(translated[1]);
      } else {
        exact = false;
      }
    }
  }

  const sort = query.sort.flatMap((part) => Object.entries(part));
  const orderBy = sort.every(([field]) => table.comparableType(field))
    ? sort.map(([field, direction]) => `"${field}" ${direction === 'desc' ? 'DESC' : 'ASC'}`).join(', ')
    : null;
  return { where: clauses.join(' AND '), params, exact, orderBy };
}
