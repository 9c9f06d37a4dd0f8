import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { App } from './support/App';
import { drawPicture } from './support/pictures';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test('a full tour asks only the app’s own origin, and tells it nothing', async ({ page, context, baseURL }) => {
  const requests: { method: string; url: string }[] = [];
  const blocked: string[] = [];
  context.on('request', (request) => requests.push({ method: request.method(), url: request.url() }));
  page.on('websocket', (socket) => requests.push({ method: 'socket', url: socket.url() }));
  // What the policy stops never becomes a request, but the app should not have tried.
  context.on('console', (message) => /Content.Security.Policy/i.test(message.text()) && blocked.push(message.text()));

  await tour(new App(page), 'en', [await drawPicture(1), await drawPicture(2)], async () => {});

  const sent = requests.filter(({ url }) => !/^(blob|data):/.test(url));
  // The workers' requests are seen too.
  expect(sent).toContainEqual({ method: 'GET', url: expect.stringContaining('encoder.onnx') });
  expect(sent.filter(({ method, url }) => method !== 'GET' || new URL(url).origin !== baseURL)).toEqual([]);
  expect(sent.filter(({ url }) => /teapot|kitchen|kettle|picture-|=tea/i.test(url))).toEqual([]);
  expect(blocked).toEqual([]);
});

test('the content security policy keeps the page and its workers from another origin', async ({ app, page }) => {
  const arrived: string[] = [];
  const other = createServer((request, response) => {
    arrived.push(request.url!);
    response
      .writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Cross-Origin-Resource-Policy': 'cross-origin' })
      .end();
  });
  await new Promise<void>((resolve) => other.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(other.address() as AddressInfo).port}`;
  const tryToFetch = (address: string) =>
    fetch(address).then(
      () => 'reached',
      () => 'stopped',
    );

  try {
    const stoppedBy = await page.evaluate(async (address) => {
      const directives = new Set<string>();
      const allStopped = new Promise<void>((resolve) =>
        document.addEventListener(
          'securitypolicyviolation',
          ({ effectiveDirective }) => directives.add(effectiveDirective).size === 4 && resolve(),
        ),
      );
      for (const tag of ['img', 'script', 'iframe'])
        document.body.append(Object.assign(document.createElement(tag), { src: `${address}/${tag}` }));
      navigator.sendBeacon(`${address}/beacon`);
      await allStopped;
      return [...directives].sort();
    }, url);
    expect(stoppedBy).toEqual(['connect-src', 'frame-src', 'img-src', 'script-src-elem']);

    await app.addItem({ name: 'Teapot', photos: [await drawPicture(1)] });
    const photoWorker = page.workers().find((worker) => worker.url().includes('imaging'))!;
    for (const scope of [page, photoWorker]) {
      expect(await scope.evaluate(tryToFetch, `${url}/fetch`)).toBe('stopped');
    }

    // The server is within reach of a page that has no policy.
    await page.goto(`${url}/control`);
    expect(arrived.filter((path) => path !== '/favicon.ico')).toEqual(['/control']);
  } finally {
    other.close().closeAllConnections();
  }
});
