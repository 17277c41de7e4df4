import { defineResource } from '../defineResource';

export const events = defineResource({ en: {}, zh: {} });
