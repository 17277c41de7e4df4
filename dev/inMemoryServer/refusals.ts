import type { Schemas } from '../../src/data/api/types';

/** Thrown by a handler to answer with the error envelope. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorResponse'];

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}

export function findRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Refusal(404, 'not_found', 'This item is no longer available.');
  }
  return item;
}
