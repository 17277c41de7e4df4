import { getButton } from '../support/app';
import { defineScene } from './defineScene';

defineScene('sites', { request: /^\/sites\?/, emptyResponse: { items: [], nextCursor: null } });

defineScene('site-detail', { request: /^\/sites\/[\w-]+$/, open: page => getButton(page, /河东泵房/).click() });

defineScene('offline-site', {
  open: (page, t) => getButton(page, new RegExp(t('alarms.siteOffline'))).click(),
});

defineScene('sites-admin', { role: 'admin', emptyResponse: { items: [], nextCursor: null }, request: /^\/sites\?/ });

defineScene('sites-overdue', {
  open: (page, t) => page.getByLabel(t('sites.inspection.filter')).selectOption('dueSoon'),
});

defineScene('site-menu', {
  role: 'admin',
  async open(page, t) {
    await getButton(page, /河东泵房/).click();
    await getButton(page, t('sites.detail.menu')).click();
  },
});

defineScene('sites-no-match', { open: (page, t) => page.getByLabel(t('sites.search')).fill('xyz') });
