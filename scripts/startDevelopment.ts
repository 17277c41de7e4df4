/** `npm run dev`: starts the server, the gateway simulator, Metro and the browser preview. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

import { findServerPython, PrerequisiteError, SERVER_DIRECTORY } from './prerequisites';

const PORTS = { server: 8000, simulator: 8001, 'HJ 212': 8002, Metro: 8081, preview: 5173 };

async function checkPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new PrerequisiteError(`Port ${port}, needed for ${name}, is in use. Stop the program on it.`);
  }
  await once(server.close(), 'close');
}

function checkDatabase(python: string): void {
  const result = spawnSync(python, ['-m', 'dev.check_database'], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  if (result.status !== 0) {
    throw new PrerequisiteError(result.stderr.trim());
  }
}

async function startDevelopment(): Promise<void> {
  const python = findServerPython();
  for (const [name, port] of Object.entries(PORTS)) {
    await checkPortIsFree(name, port);
  }
  checkDatabase(python);
  console.log(
    `Preview: http://127.0.0.1:${PORTS.preview}  (the first start seeds the database; Ctrl-C stops all)`,
  );
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${python}" -m dev.serve --seed --port ${PORTS.server} --hj212-port ${PORTS['HJ 212']}`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'simulator',
        command: `"${python}" -m dev.simulator --server-url http://127.0.0.1:${PORTS.server} --port ${PORTS.simulator} --hj212-port ${PORTS['HJ 212']}`,
        cwd: SERVER_DIRECTORY,
      },
      { name: 'metro', command: `react-native start --port ${PORTS.Metro} --no-interactive` },
      { name: 'preview', command: `vite --config dev/preview/vite.config.mts --port ${PORTS.preview}` },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  // Each process has already printed the cause of its failure.
  await result.catch(() => (process.exitCode = 1));
}

startDevelopment().catch(error => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
