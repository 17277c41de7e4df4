/* eslint-disable no-bitwise */
import { once } from 'node:events';
import { connect } from 'node:net';

/** The bitwise definition in the standard, independent of the server's table. */
function computeCrc(segment: string): number {
  let crc = 0xffff;
  for (const byte of Buffer.from(segment)) {
    crc = (crc >> 8) ^ byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
    }
  }
  return crc;
}

/** Connects to the test server's listener as the logger with `mn` and `password`. */
export async function connectLogger(port: number, { mn, password }: { mn: string; password: string }) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  return {
    /** Sends real-time data and waits for the acknowledgment. */
    async sendRealTimeData(parameters: string) {
      const segment = `QN=20270110080000000;ST=32;CN=2011;PW=${password};MN=${mn};Flag=5;CP=&&${parameters}&&`;
      const crc = computeCrc(segment).toString(16).toUpperCase().padStart(4, '0');
      socket.write(`##${String(segment.length).padStart(4, '0')}${segment}${crc}\r\n`);
      await once(socket, 'data');
    },
    close: () => socket.destroy(),
  };
}
