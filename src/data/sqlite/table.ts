import type { RxJsonSchema } from 'rxdb/plugins/core';

import { IN_LIST, RECORDS, type Statement } from './connection';

type Fields = Record<string, unknown>;
type Schema = Pick<RxJsonSchema<Fields>, 'primaryKey' | 'properties' | 'required' | 'indexes'>;

const LINE_FEED = 10;
const SQL_TYPES: Record<string, string> = { string: 'TEXT', number: 'REAL', integer: 'INTEGER' };

/** A collection's table: each document as JSON in `data`, and its indexed fields copied into columns. */
export class Table {
  readonly primaryKey: string;
  private readonly indexes: string[][];
  private readonly fields: string[];
  private readonly columns: string[];

  constructor(
    readonly name: string,
    private readonly schema: Schema,
  ) {
    this.primaryKey = typeof schema.primaryKey === 'string' ? schema.primaryKey : schema.primaryKey.key;
    // RxDB adds `_deleted` to each index, and one on `_meta.lwt` that only replication uses.
    this.indexes = (schema.indexes ?? [])
      .map((index) => [index].flat().filter((field) => !field.startsWith('_') && field !== this.primaryKey))
      .filter((fields) => fields.length > 0);
    this.fields = [...new Set([this.primaryKey, ...this.indexes.flat()])];
    this.columns = [...this.fields, '_deleted'];
  }

  /** The JavaScript type of a field that SQL can compare as RxDB does: it has a column, and is never absent. */
  comparableType(field: string): string | null {
    if (field === '_deleted') return 'boolean';
    if (!this.fields.includes(field) || !this.isRequired(field)) return null;
    return this.schema.properties[field].type === 'string' ? 'string' : 'number';
  }

  createScript(): string {
    const columns = this.fields.map((field) => `"${field}" ${SQL_TYPES[String(this.schema.properties[field].type)]}`);
    const table = `CREATE TABLE IF NOT EXISTS "${this.name}"
      (${columns.join(', ')}, _deleted INTEGER, data TEXT NOT NULL, PRIMARY KEY ("${this.primaryKey}"))`;
    const indexes = this.indexes.map((fields) => {
      // Queries sort by the key last and skip tombstones. An index that holds both answers them without the table.
      const covering = `(${quoted([...fields, this.primaryKey])}, _deleted)`;
      const sparse = `(${quoted(fields)}) WHERE "${fields[0]}" IS NOT NULL`;
      return `CREATE INDEX IF NOT EXISTS "${[this.name, ...fields].join('_')}"
        ON "${this.name}" ${this.isRequired(fields[0]) ? covering : sparse}`;
    });
    return [table, ...indexes].join(';\n');
  }

  /** The documents go as bytes that SQLite only cuts apart. Parsing them there would be most of a write's cost. */
  insert(documents: object[]): Statement {
    const lines = new TextEncoder().encode(documents.map((document) => `${JSON.stringify(document)}\n`).join(''));
    let end = -1;
    const rows = documents.map((document) => {
      const start = end + 1;
      end = lines.indexOf(LINE_FEED, start);
      return [start + 1, end - start, ...this.columns.map((field) => (document as Fields)[field])];
    });
    const values = this.columns.map((_, i) => `fields ->> ${i + 2}`).join(', ');
    return [
      `INSERT INTO "${this.name}" (${quoted(this.columns)}, data)
       SELECT ${values}, CAST(substr(?, fields ->> 0, fields ->> 1) AS TEXT) FROM ${RECORDS}`,
      [lines, JSON.stringify(rows)],
    ];
  }

  /** Rows stay where they lie, and an index is left alone unless one of its fields has changed. */
  update(before: object[], after: object[]): Statement {
    const changed = this.columns.filter((field) =>
      after.some((document, i) => (document as Fields)[field] !== (before[i] as Fields)[field]),
    );
    const assignments = [...changed, 'data'].map((column) => `"${column}" = excluded."${column}"`).join(', ');
    const [insertion, params] = this.insert(after);
    return [`${insertion} WHERE true ON CONFLICT DO UPDATE SET ${assignments}`, params];
  }

  erase(ids: string[]): Statement {
    return [`DELETE FROM "${this.name}" WHERE "${this.primaryKey}" ${IN_LIST}`, [JSON.stringify(ids)]];
  }

  private isRequired(field: string): boolean {
    return this.schema.required?.includes(field) ?? false;
  }
}

function quoted(fields: string[]): string {
  return fields.map((field) => `"${field}"`).join(', ');
}
