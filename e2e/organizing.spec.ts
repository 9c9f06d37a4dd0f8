import { importLinks } from './support/importing';
import { drawPicture } from './support/pictures';
import { expect, test } from './support/test';

test('the picker moves a group, refuses its own subtree, creates a group, and Undo takes it back', async ({ app }) => {
  await app.addGroup('Travel');
  await app.rowAction('Travel', 'Move');
  await expect(app.button(/^Travel/, app.dialog)).toBeDisabled();
  await expect(app.button('Move here')).toBeDisabled();
  await app.choose('New group');
  await app.field('Name of the new group').fill('Plans');
  // A stray tap beside the sheet must not drop the name.
  await app.page.mouse.click(10, 10);
  await app.choose('Create');
  await app.choose('Move here');
  await app.expectRows(['Plans']);
  await expect(app.row('Plans')).toContainText('1 group');
  await app.press('Undo');
  await app.expectRows(['Travel', 'Plans']);
});

test('many are selected, then tagged, moved and deleted, with Undo', async ({ app }) => {
  await importLinks(app, 'Links', 3);
  await app.addGroup('Read');
  const select = async (...names: string[]) => {
    await app.press('More');
    await app.choose('Select');
    for (const name of names) await app.row(name).click();
    await expect(app.title).toHaveText(`${names.length} selected`);
  };

  await select('Link 1', 'Link 3');
  await app.press('Tag');
  await app.field('Tags').fill('wrong');
  await app.doubleTap(app.button('Add', app.dialog));
  await app.press('Undo');
  await select('Link 1', 'Link 3');
  await app.press('Tag');
  await app.field('Tags').fill('odd, later');
  await app.choose('Add');
  await select('Link 1', 'Link 2');
  await app.press('Move');
  await app.choose(/^Read/);
  await app.choose('Move here');
  await app.expectRows(['Read', 'Link 3']);

  await select('Read');
  await app.press('Select all');
  await expect(app.title).toHaveText('2 selected');
  await app.press('Delete');
  await expect(app.dialog).toContainText('1 group, 3 items');
  await app.choose('Delete');
  await expect(app.text('Nothing here yet')).toBeVisible();
  await app.press('Undo');
  await app.expectRows(['Read', 'Link 3']);
  await app.searchText('odd');
  await expect(app.results).toHaveCount(2);
  await app.page.getByRole('searchbox').fill('wrong');
  await expect(app.text('No matches')).toBeVisible();
});

test('a sort can be undone, and the grid is remembered for its group alone', async ({ app }) => {
  await app.addGroup('Shelf');
  await app.open('Shelf');
  await app.addItem({ name: 'pear', photos: [await drawPicture(1)] });
  await app.addItem({ name: 'Apple' });
  await app.expectRows(['pear', 'Apple']);
  await app.press('More');
  await app.choose('Sort');
  await app.choose('By name');
  await app.expectRows(['Apple', 'pear']);
  await app.press('Undo');
  await app.expectRows(['pear', 'Apple']);

  await app.press('More');
  await app.choose('Show as grid');
  const top = async (name: string) => (await app.row(name).boundingBox())?.y;
  await expect.poll(async () => (await top('pear')) === (await top('Apple'))).toBe(true);
  await app.restart();
  await app.expectRows(['pear', 'Apple']);
  expect(await top('pear')).toBe(await top('Apple'));
  await app.press('Back');
  await app.press('More');
  await expect(app.button('Show as grid')).toBeVisible();
});

test('Recently deleted restores to the top level when the parent is gone, and purges', async ({ app }) => {
  await app.addGroup('Attic');
  await app.open('Attic');
  await app.addItem({ name: 'Lamp' });
  await app.rowAction('Lamp', 'Delete');
  await app.choose('Delete');
  await app.press('More');
  await app.choose('Delete');
  await app.choose('Delete');
  await expect(app.title).toHaveText('Favorites');

  await app.press('Settings');
  await app.press('Recently deleted');
  await expect(app.row('Lamp')).toContainText('30 days left');
  await app.row('Lamp').click();
  await app.choose('Restore');
  await app.expectRows(['Attic']);
  await app.press('Delete all for good');
  await app.choose('Delete for good');
  await expect(app.text('Nothing deleted')).toBeVisible();
  await app.page.goto('/');
  await app.expectRows(['Lamp']);
});

test('a slow action says that it is working', async ({ app, page }) => {
  /** Until it is released, nothing reaches the database's worker. */
  const holdDatabase = () =>
    page.evaluateHandle(() => {
      const { postMessage } = Worker.prototype;
      const held = [];
      Worker.prototype.postMessage = function (...message) {
        held.push(() => postMessage.apply(this, message));
      };
      return () => {
        Worker.prototype.postMessage = postMessage;
        held.forEach((send) => send());
      };
    });
  const expectWorking = async (button: string, title: string) => {
    await expect(app.button(button)).toBeVisible();
    const hold = await holdDatabase();
    await app.press(button);
    await expect(app.dialog.getByRole('status')).toHaveText('This can take a while.');
    await expect(app.dialog.getByRole('heading')).toHaveText(title);
    await hold.evaluate((release) => release());
    await expect(app.dialog).toBeHidden();
  };
  await importLinks(app, 'Links', 2);
  await app.press('More');
  await app.choose('Sort');
  const sorting = await holdDatabase();
  await app.choose('By name');
  await expect(app.dialog).toContainText('Sorting…');
  await app.choose('Continue in the background');
  await expect(app.dialog).toBeHidden();
  await sorting.evaluate((release) => release());
  await expect(app.text('Sorted')).toBeVisible();
  await expect(app.text('Imported')).toBeHidden();
  await expectWorking('Undo', 'Undoing…');
  await app.rowAction('Link 1', 'Rename');
  await expectWorking('Save', 'Rename');
  await app.rowAction('Link 1', 'Delete');
  await expectWorking('Delete', 'Deleting…');
  await page.goto('/trash');
  await app.press('Delete all for good');
  await expectWorking('Delete for good', 'Deleting…');
  await expect(app.text('Nothing deleted')).toBeVisible();
});

test('a keyboard alone creates, reorders and moves', async ({ app, page }) => {
  const enter = async (name: string | RegExp) => {
    const control = app.button(name, (await app.dialog.isVisible()) ? app.dialog : page);
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 40 && !(await control.evaluate((it) => it === document.activeElement)); presses++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  };
  const enterMenu = async (opener: string, option: string) => {
    await enter(opener);
    await expect(app.dialog).toBeVisible();
    await enter(option);
  };
  for (const name of ['One', 'Two']) {
    await enterMenu('Add', 'New group');
    await expect(app.field('Name')).toBeFocused();
    await page.keyboard.type(name);
    await page.keyboard.press('Enter');
    await expect(app.dialog).toBeHidden();
  }
  await enterMenu('More for Two', 'Move up');
  await app.expectRows(['Two', 'One']);
  await expect(app.button('More for Two')).toBeFocused();
  await enterMenu('More for One', 'Move');
  await expect(app.button('Move here')).toBeVisible();
  await enter(/^Two/);
  await enter('Move here');
  await app.expectRows(['Two']);
});

test('20 levels of long names fit a small phone, and the 21st is refused', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const nameAt = (level: number) => (level === 20 ? '👨‍👩‍👧'.repeat(80) : `${level}${'W'.repeat(70)}`);
  for (let level = 1; level <= 20; level++) {
    await app.addGroup(nameAt(level));
    await app.open(nameAt(level));
  }
  for (const control of [app.button('Back'), app.button('More'), app.button('Home'), app.button(nameAt(20))]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
  }
  await app.press('Add');
  await app.choose('New group');
  await app.field('Name').fill('One too many');
  await app.choose('Create');
  await expect(app.dialog).toContainText('at most 20 levels');
  await expect(app.field('Name')).toHaveValue('One too many');
});

test('a result is highlighted as row 5,000, and Back returns to the results', async ({ app, page }) => {
  await importLinks(app, 'Links', 5200);
  await app.searchText('link 5000');
  await expect(app.results).toHaveCount(1);
  expect(await app.openResult(app.results)).toBe('Link 5000');
  await app.restart();
  await expect(app.row('Link 5000')).toBeInViewport();
  await page.goBack();
  await expect(app.results).toHaveText([/Link 5000/]);
});

test('a double tap opens one screen', async ({ app }) => {
  await app.addGroup('Shelf');
  for (const control of [app.row('Shelf'), app.button('Search'), app.button('Settings')]) {
    await app.doubleTap(control);
    await app.press('Back');
    await expect(app.title).toHaveText('Favorites');
  }
});

test('an address that leads nowhere says so', async ({ app, page }) => {
  await page.goto('/group/gone');
  await app.press('Go to Home');
  await expect(app.title).toHaveText('Favorites');
});
