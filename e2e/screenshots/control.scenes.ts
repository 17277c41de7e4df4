import { getButton } from '../support/app';
import { defineScene } from './defineScene';

async function openDevice(page, siteName = /河东泵房/, deviceName = /^2 号泵(?!电流)/) {
  await getButton(page, siteName).click();
  await getButton(page, deviceName).click();
}

async function scrollToText(page, text) {
  await page.getByText(text).first().evaluate(element => element.scrollIntoView());
}

const openLockedPump = page => openDevice(page, /河东泵房/, /^1 号泵(?!电流)/);

defineScene('device-control', {
  request: /^\/devices\/[\w-]+\/(commands|runtime)/,
  open: page => openDevice(page),
});

defineScene('device-list', {
  async open(page, t) {
    await getButton(page, /河东泵房/).click();
    await scrollToText(page, t('sites.detail.devices'));
  },
});

defineScene('device-history', {
  async open(page, t) {
    await openDevice(page);
    await page.getByText(t('control.statuses.timeout')).waitFor();
    await scrollToText(page, t('control.runtime.week'));
  },
});

defineScene('device-site-offline', { open: page => openDevice(page, /竹岭污水站/, /^曝气风机/) });

defineScene('device-locked-out', { open: openLockedPump });

defineScene('device-release', {
  async open(page, t) {
    await openLockedPump(page);
    await getButton(page, t('control.lockout.release')).click();
  },
});

defineScene('device-lockout-form', {
  async open(page, t) {
    await openDevice(page);
    await getButton(page, new RegExp(`^${t('control.lockout.title')}`)).click();
  },
});

defineScene('device-confirm', {
  async open(page, t) {
    await openDevice(page);
    await getButton(page, t('control.actions.stop')).click();
  },
});

defineScene('device-set-value', {
  async open(page, t) {
    await openDevice(page);
    await getButton(page, t('control.actions.set')).click();
    await page.getByLabel(t('control.setValue.label')).fill('80');
    await getButton(page, t('control.setValue.continue')).click();
  },
});

defineScene('device-pending', {
  async open(page, t) {
    await openDevice(page, /西港泵房/);
    await getButton(page, t('control.actions.start')).click();
    await getButton(page, t('control.confirm.labels.start')).click();
    await page.getByRole('timer').waitFor();
  },
});
