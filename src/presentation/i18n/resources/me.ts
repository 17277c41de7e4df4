import { defineResource } from '../defineResource';

export const me = defineResource({
  en: { language: 'Language', signOut: 'Sign out' },
  zh: { language: '语言', signOut: '退出登录' },
});
