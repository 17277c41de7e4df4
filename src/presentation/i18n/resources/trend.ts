import { defineResource } from '../defineResource';

export const trend = defineResource({ en: {}, zh: {} });
