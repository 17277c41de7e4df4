import type { Command } from '../../../src/data/queries/commands';
import type { InMemoryServer } from '../InMemoryServer';
import { buildCommand } from '../records/command';
import { findRecord } from '../refusals';

/** Stores sent commands in `commands`, newest first. They stay pending until a test changes them. */
export function addControlRoutes(server: InMemoryServer, commands: Command[]): void {
  server.handle('get', '/devices/{device_id}/runtime', () => ({ runtimeS: 0, startCount: 0, days: [] }));
  server.handle('get', '/devices/{device_id}/commands', () => ({ items: commands, nextCursor: null }));
  server.handle('get', '/commands/{command_id}', ({ path }) => findRecord(commands, path.command_id));
  server.handle('post', '/devices/{device_id}/commands', ({ path, body: { id, action, value } }) => {
    commands.unshift(buildCommand({ id, action, value, deviceId: path.device_id }));
    return commands[0];
  });
}
