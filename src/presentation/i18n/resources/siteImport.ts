import { defineResource } from '../defineResource';

export const siteImport = defineResource({ en: {}, zh: {} });
