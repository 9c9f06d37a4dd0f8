import { importLinks } from './support/importing';
import { drag, finger, lift, mouse, pointIn } from './support/pointers';
import { expect, test } from './support/test';

for (const [name, createPointer] of Object.entries({ mouse, finger })) {
  test(`by ${name}: reorders, moves into a group and onto the breadcrumb, and swipes`, async ({ app, page }) => {
    const pointer = await createPointer(page);
    for (const group of ['Kitchen', 'Garage']) await app.addGroup(group);
    for (const item of ['Mug', 'Drill']) await app.addItem({ name: item });

    await drag(pointer, app.row('Garage'), app.row('Kitchen'), 0.1);
    await app.expectRows(['Garage', 'Kitchen', 'Mug', 'Drill']);
    await expect(app.text('Order changed')).toBeVisible();

    const kitchen = await pointIn(app.row('Kitchen'));
    await lift(pointer, app.row('Drill'));
    await pointer.moveTo(kitchen);
    await expect(page.getByTestId('drop-target')).toBeVisible();
    await pointer.up();
    await app.expectRows(['Garage', 'Kitchen', 'Mug']);

    await drag(pointer, app.row('Garage'), app.row('Kitchen'));
    await app.expectRows(['Kitchen', 'Mug']);
    await app.open('Kitchen');
    await app.expectRows(['Garage', 'Drill']);

    await drag(pointer, app.row('Drill'), app.button('Home', app.breadcrumb));
    await app.expectRows(['Garage']);
    await app.goHome();
    await app.expectRows(['Kitchen', 'Mug', 'Drill']);

    const mug = await pointIn(app.row('Mug'));
    await pointer.down({ ...mug, x: 300 });
    await pointer.moveTo({ ...mug, x: 90 }, 4);
    await pointer.up();
    await expect(app.button('Delete')).toBeVisible();
    await app.press('Rename');
    await app.field('Name').fill('Red mug');
    await app.choose('Save');
    await app.expectRows(['Kitchen', 'Red mug', 'Drill']);
  });

  test(`by ${name}: a drag scrolls at the edge, far past the rows that were drawn`, async ({ app, page }) => {
    const pointer = await createPointer(page);
    await importLinks(app, 'Links', 90);
    // The list never unmounts its first screenful, so the row comes from further down.
    await app.row('Link 16').evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await lift(pointer, app.row('Link 16'));
    await pointer.moveTo({ x: 150, y: 790 });
    await expect(app.row('Link 90')).toBeInViewport({ timeout: 30_000 });
    await pointer.moveTo({ x: 150, y: 780 });
    await pointer.up();
    await expect(app.text('Order changed')).toBeVisible();
    await expect(app.rows.last()).toContainText('Link 16');
  });
}

test('a finger still scrolls the list, and a long press that goes nowhere opens nothing', async ({ app, page }) => {
  const pointer = await finger(page);
  await importLinks(app, 'Links', 40);
  await lift(pointer, app.row('Link 2'));
  await pointer.up();
  await expect(page.getByTestId('drag-ghost')).toBeHidden();
  await expect(app.title).toHaveText('Links');

  await expect(async () => {
    await pointer.down({ x: 150, y: 600 });
    await pointer.moveTo({ x: 150, y: 150 }, 5);
    await pointer.up();
    await expect(app.row('Link 1')).not.toBeInViewport({ timeout: 2000 });
  }).toPass();
  await expect(app.text('Order changed')).toBeHidden();
});

test('the row under the finger is the one lifted, after a visit to an item and after the grid', async ({
  app,
  page,
}) => {
  const pointer = await mouse(page);
  const expectLifts = async (name: string) => {
    await lift(pointer, app.row(name));
    await expect(page.getByTestId('drag-ghost')).toHaveText(name);
    await pointer.up();
  };
  await importLinks(app, 'Links', 40);
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 1200);
  await expect(app.row('Link 21')).toBeInViewport();
  await app.open('Link 21');
  await app.press('Back');
  await expect(app.row('Link 21')).toBeInViewport();
  await expectLifts('Link 21');

  for (const layout of ['Show as grid', 'Show as list']) {
    await app.press('More');
    await app.choose(layout);
    await expect(app.row('Link 2')).toBeInViewport();
  }
  await expect.poll(async () => (await app.row('Link 2').boundingBox())?.width).toBe(390);
  await expectLifts('Link 2');
});
