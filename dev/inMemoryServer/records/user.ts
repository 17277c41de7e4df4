import { v4 as createUuid } from 'uuid';

import type { User } from '../../../src/data/api/types';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createUuid(),
    name: 'Li Wei',
    email: 'operator@example.com',
    phone: null,
    role: 'operator',
    language: 'en',
    notificationsEnabled: true,
    pushToken: null,
    active: true,
    ...fields,
  };
}
