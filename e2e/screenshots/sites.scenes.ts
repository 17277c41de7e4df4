import { getButton } from '../support/app';
import { defineScene } from './defineScene';

defineScene('sites', { request: /^\/sites\?/, emptyResponse: { items: [], nextCursor: null } });

defineScene('site-detail', { request: /^\/sites\/[\w-]+$/, open: page => getButton(page, /河东泵房/).click() });

defineScene('site-detail-silent', {
  open: (page, t) => getButton(page, new RegExp(t('alarms.siteOffline'))).click(),
});
