import type { GatewayStatus } from '../../../src/data/queries/gateway';
import type { InMemoryServer } from '../InMemoryServer';

export const GATEWAY_KEY = 'wlk_0123456789abcdef';

/** Adds the gateway routes, and returns the status record that they read and change. */
export function addGatewayRoutes(server: InMemoryServer, fields: Partial<GatewayStatus> = {}): GatewayStatus {
  const status: GatewayStatus = {
    hasKey: false,
    isOnline: false,
    lastReportAt: null,
    clockOffsetS: null,
    hj212Port: 9212,
    logger: null,
    rejections: [],
    ...fields,
  };
  server.handle('get', '/sites/{site_id}/gateway', () => status);
  server.handle('post', '/sites/{site_id}/gateway-key', () => {
    status.hasKey = true;
    return { key: GATEWAY_KEY };
  });
  server.handle('put', '/sites/{site_id}/hj212', ({ body: { mn } }) => {
    status.logger = { mn, lastFrameAt: null, sendsAggregatesOnly: false };
    return { mn };
  });
  server.handle('delete', '/sites/{site_id}/hj212', () => {
    status.logger = null;
  });
  return status;
}
