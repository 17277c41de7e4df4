import { defineResource } from '../defineResource';

export const escalation = defineResource({ en: {}, zh: {} });
