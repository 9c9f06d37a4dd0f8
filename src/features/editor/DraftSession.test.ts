import * as fc from 'fast-check';
import { blankDraft } from './drafts';
import { DraftSession } from './DraftSession';

const tick = () => new Promise((resolve) => setImmediate(resolve));
const picked = (name) => ({ uri: name, name });

function open({ wait = tick } = {}) {
  const disk = { draft: null, full: false, saved: [] };
  const storage = {
    async keep(draft) {
      await wait();
      if (disk.full) throw new Error('full');
      disk.draft = draft;
    },
    async discard() {
      await wait();
      disk.draft = null;
    },
    async storePhoto({ name }) {
      await wait();
      if (name === 'bad') throw new Error(name);
      return { id: name };
    },
  };
  const blank = blankDraft('item', 'group');
  const session = new DraftSession(storage, blank, blank);
  const save = () =>
    session.finish(async (draft) => {
      await wait();
      if (disk.full) throw new Error('full');
      disk.saved.push(draft);
      disk.draft = null;
    });
  return { session, disk, save };
}

it('stores a draft only while it differs from the saved item', async () => {
  const { session, disk } = open();
  session.change({ name: 'Mug' });
  await session.flush();
  expect(disk.draft.name).toBe('Mug');
  session.change({ name: ' ', parentId: 'other' });
  await session.flush();
  expect([disk.draft, session.edited]).toEqual([null, false]);
});

it('saves once, with every photo on its way, and leaves no draft, however the writes interleave', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(fc.boolean(), { maxLength: 8 }), async (scheduler, steps) => {
      const { session, disk, save } = open({ wait: () => scheduler.schedule(Promise.resolve()) });
      steps.forEach((photo, n) => (photo ? session.addPhotos([picked(`p${n}`)]) : session.change({ name: `n${n}` })));
      const saves = Promise.all([save(), save()]);
      expect(await scheduler.waitFor(saves)).toEqual([true, false]);
      session.change({ name: 'a late keystroke' });
      await scheduler.waitFor(session.flush());
      expect(disk.draft).toBeNull();
      expect(disk.saved.map(({ photos }) => photos.map(({ id }) => id))).toEqual([
        steps.flatMap((photo, n) => (photo ? [`p${n}`] : [])),
      ]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('keeps the draft through a failed save, says that it is not stored, and can save later', async () => {
  const { session, disk, save } = open();
  disk.full = true;
  session.change({ name: 'Mug' });
  await expect(save()).rejects.toThrow('full');
  expect(session.state).toMatchObject({ draft: { name: 'Mug' }, closing: false, keepFailure: new Error('full') });
  disk.full = false;
  expect(await save()).toBe(true);
  expect(disk.saved).toMatchObject([{ name: 'Mug' }]);
});

it('stays open when a photo is refused after Save was pressed', async () => {
  const { session, disk, save } = open();
  session.addPhotos([picked('good'), picked('bad')]);
  expect(await save()).toBe(false);
  expect(session.state.refusals).toEqual([new Error('bad')]);
  expect(await save()).toBe(true);
  expect(disk.saved).toMatchObject([{ photos: [{ id: 'good' }] }]);
});

it('does not bring a discarded draft back when its photo arrives', async () => {
  const { session, disk } = open();
  session.addPhotos([picked('one'), picked('two')]);
  await session.discard();
  await tick();
  await session.flush();
  expect(disk.draft).toBeNull();
});
