import * as fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { nodeSqlite } from '../../../test/nodeSqlite';
import { Connection } from './connection';
import { SqliteStorage } from './storage';

const text = { type: 'string', maxLength: 12 };
const schema = fillWithDefaultSettings<any>({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: text,
    shelf: text,
    rank: { type: 'number', minimum: 0, maximum: 100, multipleOf: 0.25 },
    note: { type: 'string' },
  },
  required: ['id', 'shelf', 'rank'],
  indexes: [['shelf', 'rank']],
});

let databases = 0;
async function create(storage, collectionName = 'things') {
  const instance = await storage.createStorageInstance({
    databaseName: `db${databases++}`,
    collectionName,
    schema,
    options: {},
  });
  await storage.createTables?.();
  return instance;
}

const id = fc.constantFrom(...'abcdefgh', "o'k", '棚');
const shelf = fc.constantFrom('high', 'low', '台所');
const rank = fc.nat(12).map((quarters) => quarters / 4);
const note = fc.constantFrom('', 'x', '"%\n\u0000\ud800', '👍');
const conditionOn = (value) =>
  fc.oneof(
    value,
    fc.dictionary(fc.constantFrom('$gt', '$gte', '$lt', '$lte', '$ne'), value, {
      minKeys: 1,
      maxKeys: 2,
      noNullPrototype: true,
    }),
    fc.record({ $in: fc.uniqueArray(value, { minLength: 1, maxLength: 3 }) }),
  );
const selector = fc.record(
  { id: conditionOn(id), shelf: conditionOn(shelf), rank: conditionOn(rank), note },
  { requiredKeys: [] },
);
const direction = fc.constantFrom('asc', 'desc');
const write = fc.record({ id, shelf, rank, note, _deleted: fc.boolean(), stale: fc.nat(5).map((n) => n === 0) });

const operation = fc.oneof(
  { weight: 3, arbitrary: fc.record({ writes: fc.uniqueArray(write, { selector: (row) => row.id, minLength: 1 }) }) },
  fc.record({ ids: fc.uniqueArray(id), withDeleted: fc.boolean() }),
  {
    weight: 3,
    arbitrary: fc.record({
      selector: fc.oneof(selector, selector, fc.record({ $or: fc.tuple(fc.record({ shelf }), fc.record({ rank })) })),
      sort: fc.oneof(...['id', 'shelf', 'rank', 'note'].map((field) => fc.tuple(fc.record({ [field]: direction })))),
      skip: fc.constantFrom(0, 0, 1, 2),
      limit: fc.constantFrom(undefined, 1, 3),
    }),
  },
  fc.constant({ cleanup: true }),
);

async function apply(instance, step, time: number) {
  if (step.writes) {
    const rows = [];
    for (const { stale, ...fields } of step.writes) {
      const [stored] = await instance.findDocumentsById([fields.id], true);
      const previous = stale && stored ? { ...stored, _rev: '0-stale' } : stored;
      rows.push({ previous, document: { ...fields, _rev: `${time}-a`, _meta: { lwt: time }, _attachments: {} } });
    }
    return (await instance.bulkWrite(rows, 'test')).error;
  }
  if (step.ids) {
    return (await instance.findDocumentsById(step.ids, step.withDeleted)).sort((a, b) => a.id.localeCompare(b.id));
  }
  if (step.cleanup) return instance.cleanup(0);
  const query = normalizeMangoQuery(schema, { ...step, selector: { ...step.selector, _deleted: false } });
  const counted = await instance.count(prepareQuery(schema, { ...query, skip: 0, limit: undefined }));
  return [(await instance.query(prepareQuery(schema, query))).documents, counted.count];
}

test("random operations give what RxDB's memory storage gives", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 40, maxLength: 60 }), async (steps) => {
      const sql = new Connection(nodeSqlite());
      const instances = [await create(new SqliteStorage(sql)), await create(getRxStorageMemory())];
      const events = instances.map((instance) => {
        const seen = [];
        instance.changeStream().subscribe(({ events, checkpoint }) => seen.push({ events, checkpoint }));
        return seen;
      });
      for (const [i, step] of JSON.parse(JSON.stringify(steps)).entries()) {
        expect(await apply(instances[0], step, 1000 + i)).toEqual(await apply(instances[1], step, 1000 + i));
      }
      expect(events[0]).toEqual(events[1]);
      for (const instance of instances) await instance.remove();
      await sql.close();
    }),
    { seed: 1, numRuns: 60 },
  );
}, 60_000);

describe('a transaction over two collections', () => {
  const row = { document: { id: 'a', shelf: 'low', rank: 1, _deleted: false, _rev: '1-a', _meta: { lwt: 1 } } };

  async function setUp(afterEachWrite: (statement: string) => void) {
    const driver = nodeSqlite();
    const run = (statement, params) => driver.run(statement, params).then(() => afterEachWrite(statement));
    const storage = new SqliteStorage(new Connection({ ...driver, run }));
    const instances = [await create(storage, 'first'), await create(storage, 'second')];
    const commit = () => storage.transaction(async () => instances.map((instance) => instance.plan([row], [], 'test')));
    return { instances, commit };
  }

  test('is announced only after the commit', async () => {
    const log = [];
    const { instances, commit } = await setUp((statement) => log.push(statement.split(' ')[0]));
    for (const instance of instances) instance.changeStream().subscribe(() => log.push('event'));
    await commit();
    expect(log).toEqual(['BEGIN', 'INSERT', 'INSERT', 'COMMIT', 'event', 'event']);
  });

  test('that fails is never seen, not even by a read that began in the middle of it', async () => {
    let reading;
    const { instances, commit } = await setUp((statement) => {
      if (statement.includes('"first"')) reading = instances[0].findDocumentsById(['a'], false);
      if (statement.includes('"second"')) throw new Error('disk I/O error');
    });
    const onEvent = jest.fn();
    instances[0].changeStream().subscribe(onEvent);
    await expect(commit()).rejects.toThrow('disk I/O error');
    expect(await reading).toEqual([]);
    expect(onEvent).not.toHaveBeenCalled();
  });
});
