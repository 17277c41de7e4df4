import { defineResource } from '../defineResource';

export const gateway = defineResource({ en: {}, zh: {} });
