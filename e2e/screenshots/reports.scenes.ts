import { getButton, getTab, getVisibleText } from '../support/app';
import { defineScene } from './defineScene';

async function openReport(page, t) {
  await getTab(page, t('common.tabs.me')).click();
  await getButton(page, new RegExp(`^${t('reports.title')}`)).click();
}

function defineSectionScene(name: string, titleKey: 'reports.points' | 'reports.runtime') {
  defineScene(name, {
    async open(page, t) {
      await openReport(page, t);
      await getButton(page, /河东/).click();
      await getVisibleText(page, t(titleKey)).evaluate(heading => heading.scrollIntoView());
    },
  });
}

defineScene('report', { request: /^\/monthly-reports/, emptyResponse: { sites: [], nextCursor: null }, open: openReport });
defineSectionScene('report-points', 'reports.points');
defineSectionScene('report-devices', 'reports.runtime');
