// The real SDK, talking to a server on this machine.
import Joi from 'joi';
import { firstValueFrom } from 'rxjs';

import { createPhotoSearch } from '@/data/photoSearch/service';
import { searchText } from '@/data/search/textSearch';
import { matchingEngine } from '@/platform/matching';
import { captureException, recordScreen, startMonitoring } from '@/platform/monitoring';

import { fileOf, until } from '../contracts/helpers';
import { addItem, storePhoto, withCollection } from './collection';
import { device } from './device';
import { phone } from './phone';

const MARKER = 'Zq7marker';
const SECRETS = {
  description: `${MARKER}\n    at ${MARKER} (https://example.com/a.js:1:2)\nme@${MARKER}.js:3:4`,
  link: `https://example.com/${MARKER}`,
  tags: [MARKER],
};

const requests = [];
let hanging = false;
const server = requireOnHost('node:http').createServer(async (request, response) => {
  const body = (await request.toArray()).join('');
  requests.push({
    whole: request.url + JSON.stringify(request.headers) + body,
    event: JSON.parse(body.split('\n')[2]),
  });
  if (!hanging) response.end('{}');
});

/** A phone's XMLHttpRequest and fetch are native, so the test lends the SDK a way to its server, and to no other. */
function connect(origin) {
  const { fetch } = requireOnHost('node:vm').runInThisContext('globalThis');
  globalThis.fetch = (url, options) =>
    url.startsWith(`${origin}/`) ? fetch(url, options) : Promise.reject(new Error('Another server'));
}

let onCrash;
const appCrashed = jest.fn();
globalThis.ErrorUtils = { getGlobalHandler: () => appCrashed, setGlobalHandler: (handler) => (onCrash = handler) };

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  connect(`http://127.0.0.1:${server.address().port}`);
});
afterAll(() => server.close().closeAllConnections());

async function eventFor(report) {
  const before = requests.length;
  await report();
  return (await until(() => requests[before])).event;
}

const failureOf = (work) =>
  work.then(
    () => Promise.reject(new Error('It did not fail')),
    (error) => error,
  );

it('does not load the SDK without a DSN', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await startMonitoring();
  captureException(new Error());
  expect(globalThis.__SENTRY__).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${server.address().port}/1`;
    return startMonitoring();
  });
  afterEach(() => {
    for (const { whole } of requests) {
      expect(whole.toLowerCase()).not.toContain(MARKER.toLowerCase());
      // Too small to hold a photo or its features in any encoding.
      expect(whole.length).toBeLessThan(2500);
    }
  });

  it('sends the screens, the kind of error and its place in the bundle', async () => {
    recordScreen('item/[id]');
    jest.spyOn(console, 'info').mockImplementation(() => {});
    console.info(MARKER);
    const error = new TypeError(SECRETS.description);
    error.stack = `TypeError: ${error.message}\n    at saveItem (address at /data/app/index.android.bundle:1:4321)`;
    const event = await eventFor(() => captureException(error));

    expect(event.breadcrumbs).toEqual([{ category: 'screen', message: 'item/[id]', timestamp: expect.any(Number) }]);
    expect(event.exception.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: [{ function: 'saveItem', lineno: 1 }] } },
    ]);
    expect(Object.keys(event).sort()).toEqual([
      'breadcrumbs',
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'tags',
      'timestamp',
    ]);
  });

  it('strips database, validation, search and file errors', () =>
    withCollection(async (store, rootId) => {
      const item = await addItem(store, rootId, MARKER, SECRETS);
      const quoting = [
        await failureOf(store.sql.exec(`SELECT ${MARKER}`)),
        await failureOf(store.db.nodes.insert({ ...item })),
        Joi.object({ name: Joi.string().pattern(/^$/) }).validate({ name: MARKER }).error,
        await failureOf(storePhoto(store, fileOf(`${MARKER}.jpg`, MARKER))),
        new Error(`\n    at ${MARKER} (main.jsbundle:1:2)`),
        { [MARKER]: item },
        item,
        MARKER,
      ];
      for (const error of quoting) expect(String(error) + JSON.stringify(error)).toContain(MARKER);

      await searchText(store, MARKER).next(1);
      const refused = await failureOf(addItem(store, rootId, MARKER.repeat(20), SECRETS));
      phone.diskFull = true;
      const diskFull = await failureOf(addItem(store, rootId, MARKER, SECRETS));
      phone.diskFull = false;

      for (const error of [...quoting, refused]) await eventFor(() => captureException(error));
      expect((await eventFor(() => captureException(diskFull))).exception.values.at(-1).value).toMatch(
        /^storage\.full/,
      );
    }));

  it('strips an indexing failure', () =>
    withCollection(async (store, rootId) => {
      const { bytes } = await device.picture('scene.jpg');
      await addItem(store, rootId, MARKER, { ...SECRETS, picture: { name: `${MARKER}.jpg`, bytes } });
      for (const file of await store.files.list()) await store.files.write(file, fileOf('', MARKER).bytes);
      const search = createPhotoSearch(store, matchingEngine, { onError: captureException });
      const event = await eventFor(async () => {
        search.start();
        await firstValueFrom(search.failures$);
      });
      await search.stop();
      expect(event.exception.values).toMatchObject([{ type: 'UnreadablePhoto', value: 'ERR_IMAGE_LOADING_FAILED' }]);
    }));

  it('reports a crash, stripped too, and lets it go on', async () => {
    const event = await eventFor(() => onCrash(new RangeError(MARKER), true));
    expect(event).toMatchObject({
      level: 'fatal',
      exception: { values: [{ type: 'RangeError', mechanism: { handled: false } }] },
    });
    await until(() => appCrashed.mock.calls.length);
  });

  it('goes on working while the server hangs', () =>
    withCollection(async (store, rootId) => {
      hanging = true;
      await eventFor(() => captureException(new Error()));
      for (let count = 0; count < 100; count++) expect(captureException(new Error())).toBeUndefined();
      expect(await addItem(store, rootId, 'Saved meanwhile')).toMatchObject({ name: 'Saved meanwhile' });
    }));
});
