import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Picture } from './pictures';

/** Drawn pictures, or paths of files. */
export type Photos = Picture[] | string[];

/** A file's path, or its contents. */
export type Upload = string | { name: string; mimeType: string; buffer: Buffer };

interface NewItem {
  name: string;
  description?: string;
  photos?: Photos;
  source?: 'Camera' | 'Library';
}

/** The app as a person drives it, in English. Screens lower in the stack stay in the page, hidden. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens a fresh install and answers the question about ads. */
  async start() {
    await this.page.goto('/');
    await this.press('Ask not to track');
    await expect(this.dialog).toBeHidden();
  }

  async restart() {
    await this.page.reload();
    await expect(this.title).toBeVisible();
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  get title() {
    return this.page.getByRole('heading', { level: 1 });
  }

  get breadcrumb() {
    return this.page.getByRole('main').getByRole('navigation');
  }

  button(name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  press(name: string | RegExp) {
    return this.button(name).click();
  }

  /** Both taps land before the screen can change. */
  doubleTap(control: Locator) {
    return control.evaluate((element: HTMLElement) => {
      element.click();
      element.click();
    });
  }

  /** Presses a button in the open sheet. */
  choose(name: string | RegExp) {
    return this.button(name, this.dialog).click();
  }

  get rows() {
    return this.page.getByTestId('node').filter({ visible: true });
  }

  row(name: string) {
    return this.rows.filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** The names in the open group, from the top. */
  async expectRows(names: string[]) {
    await expect(this.rows.getByTestId('node-name')).toHaveText(names);
  }

  async open(...names: string[]) {
    for (const name of names) {
      await this.row(name).click();
      await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
    }
  }

  async rowAction(name: string, action: string) {
    await this.press(`More for ${name}`);
    await this.choose(action);
  }

  async goHome() {
    await this.button('Home', this.breadcrumb).click();
    await expect(this.title).toHaveText('Favorites');
  }

  async addGroup(name: string) {
    await this.press('Add');
    await this.choose('New group');
    await this.field('Name').fill(name);
    await this.choose('Create');
    await expect(this.dialog).toBeHidden();
  }

  /** Answers the file chooser that `open` brings up. */
  async pickFiles(open: () => Promise<void>, files: Upload | Photos) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), open()]);
    await chooser.setFiles(files);
  }

  /** Answers the Camera or Library sheet, and then the file chooser. */
  pickPhotos(photos: Photos, source: 'Camera' | 'Library' = 'Library') {
    return this.pickFiles(() => this.choose(source), photos);
  }

  async newItem() {
    await this.press('Add');
    await this.choose('New item');
    await expect(this.title).toHaveText('New item');
  }

  async addItem({ name, description, photos = [], source }: NewItem) {
    await this.newItem();
    await this.field('Name').fill(name);
    if (description) await this.field('Description').fill(description);
    if (photos.length > 0) {
      await this.press('Add photo');
      await this.pickPhotos(photos, source);
      await expect(this.page.getByTestId('draft-photo')).toHaveCount(photos.length);
    }
    await this.press('Save');
    await expect(this.button('Add')).toBeVisible();
  }

  async pickManyPhotos(photos: Photos) {
    await this.press('Add');
    await this.pickFiles(() => this.choose(/^Many photos/), photos);
  }

  /** One item for each photo, named by its date. */
  async addManyPhotos(photos: Photos) {
    await this.pickManyPhotos(photos);
    await expect(this.text(/^Added \d+ items?/)).toBeVisible({ timeout: 150_000 });
  }

  async searchText(query: string) {
    await this.press('Search');
    await this.page.getByRole('searchbox').fill(query);
    await this.page.getByRole('searchbox').press('Enter');
  }

  /** From a group or from Search. Resolves once the final list shows. */
  async searchByPhoto(photo: Picture | string) {
    await this.press('Search by photo');
    await this.pickPhotos([photo] as Photos);
    await expect(this.page.getByTestId('photo-results').filter({ visible: true })).toBeVisible({ timeout: 90_000 });
  }

  get results() {
    return this.page.getByTestId('result').filter({ visible: true });
  }

  /** Taps a result, and returns the name of the row that is highlighted and in view. */
  async openResult(result: Locator) {
    // The highlight lasts two seconds, so it is watched for inside the page.
    const highlighted = this.page.waitForFunction(() => {
      const row = [...document.querySelectorAll('[data-testid=node][aria-current]')].find((row) =>
        row.checkVisibility(),
      );
      const box = row?.getBoundingClientRect();
      return (
        box && box.top > 0 && box.bottom < innerHeight && row!.querySelector('[data-testid=node-name]')!.textContent
      );
    });
    await result.click();
    return (await highlighted).jsonValue();
  }

  async percentOf(result: Locator) {
    return Number(/(\d+)%/.exec(await result.getByTestId('result-percent').innerText())![1]);
  }

  /** From Home, and back there. */
  async waitUntilIndexed(timeout = 150_000) {
    await this.press('Settings');
    await expect(this.text(/^All photos are indexed/)).toBeVisible({ timeout });
    await this.press('Back');
    // The address follows a moment later, and would interrupt a navigation.
    await expect(this.page).not.toHaveURL(/\/settings/);
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    expect(violations.map(({ id, nodes }) => ({ id, nodes: nodes.map((node) => node.html.slice(0, 300)) }))).toEqual(
      [],
    );
  }
}
