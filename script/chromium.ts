import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const folders = (process.env.PATH ?? '').split(delimiter);
const installed = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
  folders.map((folder) => join(folder, name)),
);

/** The browser that tests and benchmarks drive. Undefined stands for Playwright's own copy. */
export const chromiumPath: string | undefined = process.env.CHROMIUM || installed.find((file) => existsSync(file));
