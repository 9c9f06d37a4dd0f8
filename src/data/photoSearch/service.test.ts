import { filter, firstValueFrom } from 'rxjs';
import sharp from 'sharp';
import { Cancelled, UserError } from '@/core/errors';
import { createBasicMatcher } from '@/core/photo/v1/matcher';
import { cropOf, fitWithin } from '@/platform/imaging/geometry';
import { overFiles } from '@/platform/matching/pipeline';
import { drawPicture } from '../../../e2e/support/pictures';
import { openTestStore } from '../../../test/store';
import { saveItem } from '../actions/items';
import { createGroup } from '../actions/nodes';
import { stagePhoto } from '../actions/photos';
import { purgeNodes, trashNodes } from '../actions/trash';
import { adoptIndexVersion, beginAttempt, pendingImages, readDetails, saveFeatures } from '../features';
import { getSettings } from '../settings';
import { SUSPECT_DELAY_MS } from './indexer';
import { createPhotoSearch, ModelUnavailable } from './service';

let store, service, engine, rootId, failures;

/** The real pipeline. The quick matcher plays both kinds, since the model is not what is tested here. */
function createEngine() {
  async function readPixels(file, edge, region) {
    const image = sharp(await store.files.read(file));
    const { x: left, y: top, ...crop } = cropOf(await image.metadata(), region);
    const size = fitWithin(crop, edge);
    const data = await image
      .extract({ left, top, ...crop })
      .resize(size)
      .ensureAlpha()
      .raw()
      .toBuffer();
    return { data, ...size };
  }
  const faults = { hasModel: true, before: async () => {}, log: [] };
  faults.open = async (kind) => {
    faults.log.push(`open ${kind}`);
    if (kind === 'learned' && !faults.hasModel) throw new Error('absent');
    const matcher = overFiles(createBasicMatcher(), readPixels);
    const watched =
      (name) =>
      async (subject, ...rest) => {
        faults.log.push(`${name} ${subject?.file ?? subject}`);
        await faults.before(name, subject);
        return matcher[name](subject, ...rest);
      };
    return { ...matcher, describe: watched('describe'), search: watched('search'), selfTest: watched('selfTest') };
  };
  return faults;
}

const stage = (bytes) => stagePhoto(store, { photo: bytes, thumbnail: bytes, width: 640, height: 480, takenAt: null });
const photoOf = async (seed) => stage((await drawPicture(seed)).buffer);

async function addItem(seed, parentId = rootId) {
  const photo = await photoOf(seed);
  const text = { name: `Item ${seed}`, description: '', link: '', tags: [], fullText: '' };
  const item = await saveItem(store, { ...text, id: store.newId(), parentId, photos: [photo] });
  return { item, photo };
}

const until = (holds) => firstValueFrom(service.status$.pipe(filter(holds)));
const indexed = () => until(({ pending }) => pending === 0);
const described = () => engine.log.filter((line) => line.startsWith('describe')).map((line) => line.slice(9));
const namesFor = async (photo, options) => (await service.search(photo, options)).map(({ item }) => item.name);

/** Holds the next call of one kind until `release` is called. */
function holdNext(kind) {
  const [reached, released] = [Promise.withResolvers(), Promise.withResolvers()];
  engine.before = async (name) => {
    if (name !== kind) return;
    reached.resolve();
    await released.promise;
  };
  return { reached: reached.promise, release: released.resolve };
}

/** Lets the wait for suspect photos pass at once. */
function skipSuspectDelay() {
  const realTimeout = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((run, ms) => realTimeout(run, ms === SUSPECT_DELAY_MS ? 0 : ms));
}

beforeEach(async () => {
  store = await openTestStore();
  ({ rootId } = await getSettings(store));
  engine = createEngine();
  failures = [];
  service = createPhotoSearch(store, engine, { onError: () => {} });
  service.failures$.subscribe((failure) => failures.push(failure.text.id));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await service.stop();
  await store.close();
});

describe('indexing', () => {
  it('goes newest first, then takes new photos as they are saved', async () => {
    const [first, second] = [await addItem(1), await addItem(2)];
    service.start();
    await indexed();
    const third = await addItem(3);
    expect(await until(({ pending, total }) => pending === 0 && total === 3)).toMatchObject({ model: 'ready' });
    expect(described()).toEqual([second, first, third].map(({ photo }) => photo.file));
  });

  it('loads no model while nothing is pending', async () => {
    service.start();
    await indexed();
    await service.stop();
    expect(engine.log).toEqual([]);
  });

  it('indexes again what another version indexed', async () => {
    const { photo } = await addItem(1);
    await adoptIndexVersion(store, 1);
    await saveFeatures(store, photo.id, 1, { vector: new Uint8Array(512), detail: new Uint8Array() });
    await indexed();
    const { reached, release } = holdNext('describe');
    service.start();
    await reached;
    release();
    await indexed();
    expect(await namesFor(photo)).toEqual(['Item 1']);
  });

  it('fails an unreadable photo alone, and tries it again on a rebuild', async () => {
    await addItem(1);
    const { photo } = await addItem(2);
    const bytes = await store.files.read(photo.file);
    await store.files.write(photo.file, Uint8Array.of(1, 2, 3));
    service.start();
    expect(await indexed()).toMatchObject({ failed: 1, total: 2 });
    expect(failures).toEqual(['photoSearch.indexingFailed']);

    await store.files.write(photo.file, bytes);
    await service.rebuild();
    await until(({ pending, failed }) => pending === 0 && failed === 0);
    expect((await namesFor(photo))[0]).toBe('Item 2');
  });

  it('fails a photo that crashes the matcher each time, and indexes the others', async () => {
    skipSuspectDelay();
    const good = await addItem(1);
    const bad = await addItem(2);
    engine.before = async (_, file) => {
      if (file === bad.photo.file) throw new Error('trap');
    };
    service.start();
    expect(await indexed()).toMatchObject({ failed: 1, total: 2 });
    expect(await namesFor(good.photo)).toEqual(['Item 1']);
    expect(failures).toEqual(['photoSearch.indexingFailed']);
  });

  it('spends no attempt on a twice-interrupted photo until the app has run for a while', async () => {
    const older = await addItem(1);
    const { photo } = await addItem(2);
    await beginAttempt(store, photo.id);
    await beginAttempt(store, photo.id);
    for (let restart = 0; restart < 3; restart++) {
      service.start();
      await until(({ pending }) => pending === 1);
      await service.stop();
    }
    expect(described()).toEqual([older.photo.file]);

    skipSuspectDelay();
    service.start();
    expect(await indexed()).toMatchObject({ failed: 0 });
  });

  it('keeps a photo pending, and says why once, when the disk is full', async () => {
    await addItem(1);
    const full = new UserError({ id: 'storage.full', message: '' });
    engine.before = async () => void jest.spyOn(store, 'write').mockRejectedValueOnce(full);
    service.start();
    await firstValueFrom(service.failures$);
    await service.stop();
    expect(failures).toEqual(['storage.full']);
    expect(await pendingImages(store, 9)).toMatchObject([{ attempts: 0 }]);
  });

  it('blames no photo when the model loads but cannot run', async () => {
    await addItem(1);
    engine.before = () => Promise.reject(new Error('unsupported instruction'));
    service.start();
    for (let retry = 0; retry < 4; retry++) {
      expect(await until(({ model }) => model === 'unavailable')).toMatchObject({ pending: 1, failed: 0 });
      await service.retryModel();
    }
    engine.before = async () => {};
    await service.retryModel();
    expect(await indexed()).toMatchObject({ failed: 0 });
  });
});

describe('search', () => {
  it('lists the item with its image and path, within a group, without an item, and never from the trash', async () => {
    const shelf = await createGroup(store, { parentId: rootId, name: 'Shelf' });
    const [inside, outside] = [await addItem(1, shelf.id), await addItem(2)];
    service.start();
    await indexed();

    const [best] = await service.search(await photoOf(1));
    expect(best).toMatchObject({ item: { name: 'Item 1' }, image: { id: inside.photo.id }, path: [{ name: 'Shelf' }] });
    expect(best.score).toBeGreaterThan(0.99);
    expect(await namesFor(outside.photo, { withinGroupId: shelf.id })).toEqual(['Item 1']);
    expect(await namesFor(inside.photo, { excludeItemId: inside.item.id })).toEqual(['Item 2']);

    const undo = await trashNodes(store, [shelf.id]);
    expect(await namesFor(inside.photo)).toEqual(['Item 2']);
    await undo();
    expect(await namesFor(inside.photo)).toEqual(['Item 1', 'Item 2']);
    await trashNodes(store, [outside.item.id]);
    await purgeNodes(store, [outside.item.id]);
    await addItem(3);
    await until(({ pending, total }) => pending === 0 && total === 2);
    expect(await namesFor(await photoOf(3))).toEqual(['Item 3', 'Item 1']);
  });

  it('looks at just the region', async () => {
    await addItem(1);
    await addItem(2);
    service.start();
    await indexed();
    const halves = [(await drawPicture(1)).buffer, (await drawPicture(2)).buffer];
    const both = await stage(
      await sharp(halves, { join: { across: 2 } })
        .jpeg()
        .toBuffer(),
    );
    const half = (x) => ({ region: { x, y: 0, width: 0.5, height: 1 } });
    expect((await namesFor(both, half(0)))[0]).toBe('Item 1');
    expect((await namesFor(both, half(0.5)))[0]).toBe('Item 2');
  });

  it('goes ahead of the photos that wait to be indexed', async () => {
    const photos = [await addItem(1), await addItem(2), await addItem(3)].map(({ photo }) => photo);
    const { reached, release } = holdNext('describe');
    service.start();
    await reached;
    const names = namesFor(photos[0]);
    release();
    expect(await names).toEqual(['Item 3']);
    expect(await indexed()).toMatchObject({ total: 3 });
  });

  it('gives up at once when cancelled, and leaves the next search unharmed', async () => {
    const { photo } = await addItem(1);
    service.start();
    await indexed();
    const { reached, release } = holdNext('search');
    const controller = new AbortController();
    const search = service.search(photo, { signal: controller.signal });
    await reached;
    controller.abort();
    await expect(search).rejects.toBeInstanceOf(Cancelled);
    release();
    expect(await namesFor(photo)).toEqual(['Item 1']);
    expect(engine.log.filter((line) => line.startsWith('open'))).toHaveLength(1);
  });

  it('recovers from a matcher that crashed, and calls one that stays broken unavailable', async () => {
    const { photo } = await addItem(1);
    service.start();
    await indexed();
    engine.before = jest.fn().mockRejectedValueOnce(new Error('trap'));
    await expect(service.search(photo)).rejects.toThrow('trap');
    expect(await namesFor(photo)).toEqual(['Item 1']);
    engine.before = () => Promise.reject(new Error('trap'));
    await expect(service.search(photo)).rejects.toBeInstanceOf(ModelUnavailable);
  });

  it('says so when the searched photo has gone', async () => {
    const photo = await photoOf(1);
    await store.files.remove(photo.file);
    await expect(service.search(photo)).rejects.toMatchObject({ text: { id: 'photoSearch.queryUnreadable' } });
  });
});

describe('without the model', () => {
  it('keeps photos pending, refuses to search, matches on request with version 1, and recovers on Retry', async () => {
    const early = await addItem(1);
    service.start();
    await indexed();
    await service.stop();

    engine.hasModel = false;
    const { photo } = await addItem(2);
    service.start();
    await until(({ model }) => model === 'unavailable');
    await expect(service.search(photo)).rejects.toBeInstanceOf(ModelUnavailable);

    const progress = [];
    const onProgress = (done, total) => progress.push(done / total);
    expect(await namesFor(photo, { basic: true, onProgress })).toEqual(['Item 2', 'Item 1']);
    expect(progress).toEqual([0.333, 0.666, 1]);
    expect(await firstValueFrom(service.status$)).toEqual({ pending: 1, failed: 0, total: 2, model: 'unavailable' });
    expect(await readDetails(store, 2, [early.photo.id, photo.id])).toEqual([expect.anything(), null]);

    engine.hasModel = true;
    await service.retryModel();
    await indexed();
    expect(await namesFor(photo)).toEqual(['Item 2', 'Item 1']);
  });
});
