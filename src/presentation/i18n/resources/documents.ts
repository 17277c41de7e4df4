import { defineResource } from '../defineResource';

export const documents = defineResource({ en: {}, zh: {} });
