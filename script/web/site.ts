import { existsSync, readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { HEADERS_FILE, parseHeadersFile } from './headers';

/** Answers for a web build: its files, the app for every other route, and the headers that the build asks for. */
export function site(folder: string): RequestListener {
  const headersFile = join(folder, HEADERS_FILE);
  // `dev` looks files up at each request, so a rebuild needs no restart.
  const serveFile = sirv(folder, { dev: true, etag: true, single: true });
  return (request, response) => {
    const headers = existsSync(headersFile) ? parseHeadersFile(readFileSync(headersFile, 'utf8')) : {};
    response.setHeaders(new Map(Object.entries(headers)));
    serveFile(request, response);
  };
}
