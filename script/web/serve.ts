import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { site } from './site';

const folder = process.argv[2];
const port = Number(process.env.PORT || 8080);

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

if (!existsSync(join(folder, 'index.html'))) fail(`${folder} holds no web build. Run script/build-web first.`);

const server = createServer(site(folder));
server.on('error', (error: NodeJS.ErrnoException) =>
  fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with PORT.` : error.message),
);
server.listen(port, '127.0.0.1', () => {
  console.log(`The app is at http://localhost:${(server.address() as AddressInfo).port}`);
});
