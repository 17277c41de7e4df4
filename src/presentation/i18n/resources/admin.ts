import { defineResource } from '../defineResource';

export const admin = defineResource({ en: {}, zh: {} });
