import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

interface Pointer {
  down(at: Point): Promise<void>;
  /** Glides there in small steps. */
  moveTo(to: Point, steps?: number): Promise<void>;
  up(): Promise<void>;
}

function gliding(page: Page, send: (phase: 'down' | 'move' | 'up', at: Point) => Promise<unknown>): Pointer {
  let here = { x: 0, y: 0 };
  return {
    down: async (at) => void (await send('down', (here = at))),
    async moveTo(to, steps = 10) {
      const from = here;
      for (let step = 1; step <= steps; step++) {
        here = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
        await send('move', here);
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    up: async () => void (await send('up', here)),
  };
}

export async function mouse(page: Page): Promise<Pointer> {
  return gliding(page, async (phase, { x, y }) => {
    if (phase === 'up') return page.mouse.up();
    await page.mouse.move(x, y);
    if (phase === 'down') await page.mouse.down();
  });
}

/** Real touch input, which the browser may also turn into scrolling. */
export async function finger(page: Page): Promise<Pointer> {
  const devtools = await page.context().newCDPSession(page);
  const types = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' } as const;
  return gliding(page, (phase, at) =>
    devtools.send('Input.dispatchTouchEvent', { type: types[phase], touchPoints: phase === 'up' ? [] : [at] }),
  );
}

/** A point in an element, `down` of the way from its top. */
export async function pointIn(element: Locator, down = 0.5): Promise<Point> {
  await expect(element).toBeVisible();
  const box = (await element.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height * down };
}

export async function lift(pointer: Pointer, element: Locator) {
  await pointer.down(await pointIn(element));
  await expect(element.page().getByTestId('drag-ghost')).toBeVisible();
}

export async function drag(pointer: Pointer, element: Locator, onto: Locator, down = 0.5) {
  const destination = await pointIn(onto, down);
  await lift(pointer, element);
  await pointer.moveTo(destination);
  await pointer.up();
  await expect(element.page().getByTestId('drag-ghost')).toBeHidden();
}
