import { defineResource } from '../defineResource';

export const control = defineResource({ en: {}, zh: {} });
