import type { MailDelivery } from '../../../src/data/queries/escalation';
import type { InMemoryServer } from '../InMemoryServer';

export function buildMailDelivery(fields: Partial<MailDelivery> = {}): MailDelivery {
  return {
    id: 'delivery-1',
    userName: 'Li Wei',
    recipient: 'li@example.com',
    kind: 'alarm',
    status: 'sent',
    alarmCount: 1,
    attemptCount: 1,
    error: null,
    attemptedAt: new Date().toISOString(),
    ...fields,
  };
}

/** With `smtpError`, a test mail fails with that cause. */
export function addMailDeliveryRoutes(
  server: InMemoryServer,
  deliveries: MailDelivery[],
  smtpError: string | null = null,
): void {
  server.handle('get', '/mail-deliveries', ({ query }) => ({
    items: deliveries.filter(delivery => query.get('failuresOnly') !== 'true' || delivery.error !== null),
    nextCursor: null,
    retryingCount: deliveries.filter(delivery => delivery.status === 'retrying').length,
  }));
  server.handle('post', '/mail-deliveries/test', () => {
    const delivery = buildMailDelivery({
      id: `test-${deliveries.length}`,
      kind: 'test',
      status: smtpError === null ? 'sent' : 'failed',
      error: smtpError,
    });
    deliveries.unshift(delivery);
    return delivery;
  });
}
