import { defineResource } from '../defineResource';

export const map = defineResource({ en: {}, zh: {} });
