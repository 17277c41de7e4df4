import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { expect, test as base } from '@playwright/test';

import { findServerPython, PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/prerequisites';

const START_TIMEOUT_MS = 180_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Each worker gets its own preview, and its own real server on a temporary database. */
export const testWithServers = base.extend<
  {},
  { serverArguments: string[]; hj212Port: number; serverUrl: string; previewUrl: string }
>({
  serverArguments: [[], { option: true, scope: 'worker' }],

  hj212Port: [async ({}, use) => use(await findFreePort()), { scope: 'worker' }],

  serverUrl: [
    async ({ hj212Port, serverArguments }, use) => {
      const port = await findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const server = spawn(
        findServerPython(),
        ['-m', 'dev.serve', '--temporary', `--port=${port}`, `--hj212-port=${hj212Port}`, ...serverArguments],
        {
          cwd: SERVER_DIRECTORY,
          stdio: 'inherit',
        },
      );
      const exited = once(server, 'exit');
      const isHealthy = () =>
        fetch(`${url}/health`).then(
          response => response.ok,
          () => false,
        );
      await Promise.race([expect.poll(isHealthy, { timeout: START_TIMEOUT_MS }).toBe(true), exited]);
      expect(server.exitCode, 'exit code of dev.serve').toBeNull();
      await use(url);
      server.kill();
      await exited;
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({ serverUrl }, use) => {
      const { preview } = await import('vite');
      const port = await findFreePort();
      const server = await preview({
        configFile: join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts'),
        preview: { port },
      });
      await use(`http://127.0.0.1:${port}/app.html?server=${serverUrl}`);
      await server.close();
    },
    { scope: 'worker' },
  ],
});
