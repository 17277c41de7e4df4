import { defineResource } from '../defineResource';

export const reports = defineResource({ en: {}, zh: {} });
