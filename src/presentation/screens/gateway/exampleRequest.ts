import type { Point, SiteDetail } from '../../../data/api/types';
import { clamp } from '../../../domain/clamp';

export const KEY_PLACEHOLDER = 'YOUR_KEY';

export function getReportUrl(serverUrl: string): string {
  return `${serverUrl}/gateway/reports`;
}

/** The last reading, clamped to the limits so that trying the example raises no alarm. */
function getExampleValue(point: Point): number {
  return clamp(point.lastValue ?? 0, point.low ?? -Infinity, point.high ?? Infinity);
}

function quoteShellArgument(argument: string): string {
  return `'${argument.split("'").join("'\\''")}'`;
}

/** Returns a curl command that reports every point and device of `site`. */
export function buildExampleRequest(serverUrl: string, site: SiteDetail, key: string): string {
  const report = {
    readings: Object.fromEntries(site.points.map(point => [point.code, getExampleValue(point)])),
    deviceStates: Object.fromEntries(
      site.devices.map(device => [device.code, device.state === 'running' ? 'running' : 'stopped']),
    ),
  };
  return [
    `curl ${quoteShellArgument(getReportUrl(serverUrl))}`,
    `-H 'Authorization: Bearer ${key}'`,
    `-H 'Content-Type: application/json'`,
    `-d ${quoteShellArgument(JSON.stringify(report, null, 2))}`,
  ].join(' \\\n  ');
}
