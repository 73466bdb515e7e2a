import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveDirectory from 'sirv';

import { PROJECT_DIRECTORY, runExpoCli } from '../release/runExpoCli';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Builds the preview as a release would be built, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  runExpoCli(['export', '--platform', 'web'], DEV_DIRECTORY);
  const server = createServer(serveDirectory(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
