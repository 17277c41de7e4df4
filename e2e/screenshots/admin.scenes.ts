import { getButton, getTab, pressRows } from '../support/app';
import { defineScene } from './defineScene';

type Scene = Parameters<typeof defineScene>[1];

const EMPTY_PAGE = { items: [], nextCursor: null };

/** Defines a scene that is reached from Admin by pressing the rows that `getTitles` names. */
function defineAdminScene(name: string, getTitles: (t) => string[], { open, ...scene }: Scene = {}) {
  defineScene(name, {
    ...scene,
    role: 'admin',
    async open(page, t) {
      await getTab(page, t('common.tabs.me')).click();
      await pressRows(page, t('me.admin'), ...getTitles(t));
      await open?.(page, t);
    },
  });
}

const getSiteTitles = t => [t('admin.links.AdminSites.title'), `.*${t('sites.types.pump_room')} · 王建国`];
const getUserTitles = t => [t('admin.links.Users.title'), '李志强'];

defineAdminScene('admin', () => []);
defineAdminScene('admin-sites', t => [t('admin.links.AdminSites.title')], { request: /^\/sites\?/, emptyResponse: EMPTY_PAGE });
defineAdminScene('admin-site', getSiteTitles, { request: /^\/sites\/[\w-]+$/ });
defineAdminScene('admin-site-points', getSiteTitles, {
  open: (page, t) => getButton(page, t('admin.point.create')).scrollIntoViewIfNeeded(),
});
defineAdminScene('admin-site-delete', t => [...getSiteTitles(t), t('admin.site.delete')]);
defineAdminScene('admin-site-form', t => [...getSiteTitles(t), t('admin.site.edit')]);
defineAdminScene('admin-site-form-invalid', t => [t('admin.links.AdminSites.title'), t('admin.site.create'), t('common.save')], {
  open: (page, t) => page.getByLabel(t('admin.fields.inspection_interval_days')).scrollIntoViewIfNeeded(),
});
defineAdminScene('admin-operators', t => [...getSiteTitles(t), t('admin.site.assignOperators')]);
defineAdminScene('admin-device-form', t => [...getSiteTitles(t), `.* · ${t('admin.fields.controllable')} · `]);
defineAdminScene('admin-point-form', t => [...getSiteTitles(t), t('admin.point.create')]);
defineAdminScene('admin-point-limits', t => [...getSiteTitles(t), '集水井液位'], {
  open: (page, t) => page.getByText(t('admin.point.criticalHint')).scrollIntoViewIfNeeded(),
});
defineAdminScene('admin-users', t => [t('admin.links.Users.title')], { request: /^\/users\?/ });
defineAdminScene('admin-user', getUserTitles);
defineAdminScene('admin-user-tracks', t => [...getUserTitles(t), `${t('admin.user.tracks')}.*${t('admin.user.tracksDescription')}`]);
defineAdminScene('admin-user-form', t => [...getUserTitles(t), t('admin.user.edit')]);
defineAdminScene('admin-user-sites', t => [...getUserTitles(t), t('admin.user.assignSites')]);
defineAdminScene('admin-user-deactivate', t => [...getUserTitles(t), t('admin.user.deactivation.label')]);
defineAdminScene('admin-announcement', t => [t('admin.links.Announcement.title')]);
defineAdminScene('admin-announcement-sent', t => [t('admin.links.Announcement.title')], {
  async open(page, t) {
    // Scripted, so that the other scenes get no new message.
    await page.route(/\/announcements$/, route => route.fulfill({ json: { recipientCount: 3 } }));
    await page.getByLabel(t('admin.announcement.heading')).fill('汛期巡检安排');
    await page.getByRole('textbox', { name: t('admin.announcement.body') }).fill('即日起每日巡检一次。');
    await getButton(page, t('admin.announcement.send')).click();
  },
});
defineAdminScene('admin-form-discard', t => [t('admin.links.Settings.title')], {
  async open(page, t) {
    await page.getByLabel(t('admin.fields.offline_after_min')).fill('30');
    await getButton(page, t('common.back')).click();
  },
});
defineAdminScene('admin-settings', t => [t('admin.links.Settings.title')], { request: /^\/settings$/ });
defineAdminScene('admin-audit-log', t => [t('admin.links.AuditLog.title')], { request: /^\/audit-entries/, emptyResponse: EMPTY_PAGE });
