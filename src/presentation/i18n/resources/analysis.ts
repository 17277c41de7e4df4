import { defineResource } from '../defineResource';

export const analysis = defineResource({ en: {}, zh: {} });
