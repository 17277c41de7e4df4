import { getButton } from '../support/app';
import { defineScene } from './defineScene';

defineScene('sign-in', { role: 'anonymous' });

defineScene('sign-in-wrong-code', {
  role: 'anonymous',
  async open(page, t) {
    await page.getByLabel(t('signIn.identifier')).fill('139 0000 1111');
    await getButton(page, t('signIn.sendCode')).click();
    await page.getByLabel(t('signIn.code'), { exact: true }).fill('482913');
    await page.getByText(t('common.retry')).waitFor();
  },
});

defineScene('sign-in-server', { role: 'anonymous', open: (page, t) => getButton(page, t('signIn.server')).click() });
