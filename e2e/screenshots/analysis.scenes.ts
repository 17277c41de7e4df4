import { getButton, getTab, getVisibleText } from '../support/app';
import { defineScene } from './defineScene';

async function openAnalysis(page, t) {
  await getTab(page, t('common.tabs.alarms')).click();
  await getButton(page, t('analysis.title')).click();
}

function defineAnalysisScene(name: string, act) {
  defineScene(name, {
    role: 'admin',
    async open(page, t) {
      await openAnalysis(page, t);
      await getVisibleText(page, t('analysis.byDay')).waitFor();
      await act(page, t);
    },
  });
}

defineScene('analysis', { role: 'admin', request: /^\/alarms\/analysis/, open: openAnalysis });
defineAnalysisScene('analysis-90d', (page, t) => getTab(page, t('time.days', { count: 90 })).click());
defineAnalysisScene('analysis-range', (page, t) => getTab(page, t('analysis.custom')).click());
defineAnalysisScene('analysis-findings', (page, t) => getVisibleText(page, t('analysis.repeating')).evaluate(heading => heading.scrollIntoView()));
defineAnalysisScene('analysis-alarms', page => getButton(page, /^集水井液位/).first().click());
