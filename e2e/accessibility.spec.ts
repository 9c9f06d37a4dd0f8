import { App } from './support/App';
import { drawPicture } from './support/pictures';
import { expect, test } from './support/test';
import { tour } from './support/tour';

for (const locale of ['en', 'ja'] as const) {
  test.describe(() => {
    test.use({ locale });

    test(`${locale}: every screen passes axe in both themes`, async ({ page }) => {
      test.setTimeout(400_000);
      const app = new App(page);
      const schemes: ('light' | 'dark')[] = ['light', 'dark'];
      await tour(app, locale, [await drawPicture(1), await drawPicture(2)], async (stop) => {
        await test.step(stop, async () => {
          await app.expectAccessible();
          // Each stop starts in the theme that the last one ended in.
          await page.emulateMedia({ colorScheme: schemes.reverse()[0] });
          const ground = schemes[0] === 'dark' ? 'rgb(14, 17, 16)' : 'rgb(255, 255, 255)';
          if (stop !== 'viewer') await expect(page.locator('main:visible')).toHaveCSS('background-color', ground);
          await app.expectAccessible();
        });
      });
    });
  });
}

test('text at 200% on a small phone pushes no control off the side, and cuts no label short', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const app = new App(page);
  await tour(app, 'en', [await drawPicture(1), await drawPicture(2)], async (stop) => {
    if (stop === 'empty') await expect(app.text('Nothing here yet')).toHaveCSS('font-size', '34px');
    const outside = await page.evaluate(() => {
      const scrollsSideways = (element: Element | null): boolean =>
        !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return [...document.querySelectorAll('button, input, textarea, a, h1, [role=radio]')]
        .filter((control) => control.checkVisibility() && !scrollsSideways(control))
        .filter(
          (control) =>
            control.getBoundingClientRect().left < -1 || control.getBoundingClientRect().right > innerWidth + 1,
        )
        .map((control) => control.ariaLabel ?? control.textContent);
    });
    expect(outside, stop).toEqual([]);
    const cutShort = await page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
        .filter((text) => text.checkVisibility() && text.clientWidth > 1)
        .filter((text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8)
        .map((text) => text.textContent),
    );
    // What the user wrote may be any length.
    expect(
      cutShort.filter((text) => !/^(Hand-thrown|400 ml)|Kitchen/.test(text)),
      stop,
    ).toEqual([]);
  });
});
