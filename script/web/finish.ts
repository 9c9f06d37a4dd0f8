/** Turns Expo's web export into the installable, offline app. */
import { loadProjectEnv } from '@expo/env';
import { cpSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { contentSecurityPolicy, formatHeadersFile, HEADERS_FILE, responseHeaders } from './headers';
import { buildHeadStart, buildServiceWorker, buildWorkers, HEAD_START_TAG } from './workers';

function fillPage(out: string, policy: string): void {
  const page = join(out, 'index.html');
  const html = readFileSync(page, 'utf8')
    // In the page itself, the policy holds on a host that cannot set headers too.
    .replace('<!-- content security policy -->', `<meta http-equiv="Content-Security-Policy" content="${policy}" />`)
    .replace('<!-- head start -->', HEAD_START_TAG);
  writeFileSync(page, html);
}

function copyInto(folder: string, files: string[]): void {
  for (const file of files) cpSync(file, join(folder, basename(file)));
}

async function finish(out: string): Promise<void> {
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
  const policy = contentSecurityPolicy(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const headers = responseHeaders(policy);
  fillPage(out, policy);
  writeFileSync(join(out, HEADERS_FILE), formatHeadersFile(headers));

  copyInto(join(out, 'icons'), globSync('assets/icons/{web,apple-touch}-*.png'));
  const graphs = globSync('assets/model/*.onnx');
  copyInto(join(out, 'model'), graphs);
  if (graphs.length === 0)
    console.warn('Built without the photo model: only basic matching works. Run `npm run model`.');

  await buildWorkers(out);
  await buildHeadStart(out);
  await buildServiceWorker(out, headers);
}

void finish(process.argv[2]);
