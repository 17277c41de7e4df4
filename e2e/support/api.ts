import { expect } from '@playwright/test';

/** Calls the real server as one user or gateway. */
export class Caller {
  constructor(readonly serverUrl: string, readonly token?: string, readonly user?) {}

  /** Returns the JSON of a request that must succeed. */
  async fetchJson(method: string, path: string, body?: unknown) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : undefined;
  }
}

export async function createUser(serverUrl: string, fields: object): Promise<Caller> {
  const { token, user } = await new Caller(serverUrl).fetchJson('POST', '/dev/users', {
    language: 'en',
    ...fields,
  });
  return new Caller(serverUrl, token, user);
}

export async function advanceServerClock(serverUrl: string, seconds: number) {
  await new Caller(serverUrl).fetchJson('POST', '/dev/clock/advance', { seconds });
}

/** Creates a pump room with point "level" (high 5) and the controllable device "pump1" (0 to 50 Hz). */
export async function createStation(admin: Caller, operators: Caller[], name = 'Riverside Pump Room') {
  const site = await admin.fetchJson('POST', '/sites', {
    name,
    type: 'pump_room',
    lat: 30.6,
    lng: 119.7,
    addressText: '18 East River Road',
  });
  const sitePath = `/sites/${site.id}`;
  const device = await admin.fetchJson('POST', `${sitePath}/devices`, {
    code: 'pump1',
    name: 'Pump 1',
    kind: 'pump',
    controllable: true,
    minSet: 0,
    maxSet: 50,
    setpointUnit: 'Hz',
  });
  const point = await admin.fetchJson('POST', `${sitePath}/points`, {
    code: 'level',
    name: 'Wet well level',
    unit: 'm',
    high: 5,
  });
  await admin.fetchJson('PUT', `${sitePath}/operators`, {
    operatorIds: operators.map(operator => operator.user.id),
  });
  const gateway = new Caller(admin.serverUrl, (await admin.fetchJson('POST', `${sitePath}/gateway-key`)).key);
  const sendReport = (report: object) => gateway.fetchJson('POST', '/gateway/reports', report);
  const sendLevels = async (...values: number[]) => {
    for (const level of values) {
      await sendReport({ readings: { level } });
    }
  };
  return { site, device, point, gateway, sendReport, sendLevels };
}
