import { defineResource } from '../defineResource';

export const uploads = defineResource({ en: {}, zh: {} });
