import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Its message is one line that says what to do. */
export class PrerequisiteError extends Error {}

export function findServerPython(): string {
  const path = join(
    SERVER_DIRECTORY,
    '.venv',
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
  );
  if (!existsSync(path)) {
    throw new PrerequisiteError("The server's packages are missing. Run: poetry -C server install");
  }
  return path;
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => join(directory, command)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) {
    throw new PrerequisiteError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}
