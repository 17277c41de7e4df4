import { getButton, getTab, setPhoneConnected } from '../support/app';
import { pickPhoto } from '../support/events';
import { defineScene } from './defineScene';

async function openEvents(page, t) {
  await getButton(page, /河东泵房/).click();
  await getButton(page, t('sites.detail.events')).click();
}

async function waitForPhotos(page) {
  await page.locator('img').first().waitFor({ state: 'attached' });
}

async function fillForm(page, t) {
  const photo = await getButton(page, t('events.photos.open', { number: 1 })).first().screenshot({ type: 'jpeg' });
  await getButton(page, t('events.add')).click();
  await page.getByLabel(t('events.form.note')).fill('更换 1 号泵机械密封，试运行 15 分钟无渗漏。');
  await pickPhoto(page, t('events.photos.sources.library'), photo);
  await getButton(page, t('events.photos.remove', { number: 1 })).waitFor();
}

async function addEvent(page, t) {
  await fillForm(page, t);
  await getButton(page, t('common.save')).click();
}

async function openEventsOffline(page, t) {
  await openEvents(page, t);
  await waitForPhotos(page);
  await setPhoneConnected(page, false);
}

async function openUploads(page, t) {
  const message = t('common.notAvailable');
  await page.route('**/photos', route => route.fulfill({ status: 404, json: { code: 'site_not_found', message } }));
  await openEvents(page, t);
  await waitForPhotos(page);
  await addEvent(page, t);
  await page.getByText(message).waitFor();
  await setPhoneConnected(page, false);
  await addEvent(page, t);
  await getButton(page, t('events.add')).waitFor();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('uploads.refusedCount', { count: 1 })).click();
}

defineScene('events', { open: openEvents, request: /\/events$/, emptyResponse: { items: [], nextCursor: null } });

defineScene('events-queued', {
  async open(page, t) {
    await openEventsOffline(page, t);
    await addEvent(page, t);
  },
});

defineScene('event-form', {
  async open(page, t) {
    await openEventsOffline(page, t);
    await fillForm(page, t);
  },
});

defineScene('event-photo', {
  async open(page, t) {
    await openEvents(page, t);
    await getButton(page, t('events.photos.open', { number: 2 })).click();
  },
});

defineScene('event-delete', {
  async open(page, t) {
    await openEvents(page, t);
    await getButton(page, t('common.delete')).first().click();
  },
});

defineScene('uploads', { open: openUploads });

defineScene('uploads-none', {
  async open(page, t) {
    await getTab(page, t('common.tabs.me')).click();
    await getButton(page, new RegExp(t('me.uploads'))).click();
  },
});

defineScene('uploads-discard', {
  async open(page, t) {
    await openUploads(page, t);
    await getButton(page, t('uploads.discard')).first().click();
  },
});
