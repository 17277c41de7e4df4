import { getButton, getTab } from '../support/app';
import { buildImportCsv, chooseFile } from '../support/files';
import { defineScene } from './defineScene';

// The browser's PDF viewer signals nothing when it has drawn a page.
const PDF_RENDER_DURATION_MS = 8_000;

async function openFromMe(page, t, ...titles: string[]) {
  await getTab(page, t('common.tabs.me')).click();
  for (const title of titles) {
    await getButton(page, new RegExp(`^${title}`)).first().click();
  }
}

const openDocuments = (page, t, ...titles: string[]) => openFromMe(page, t, t('me.documents'), ...titles);
const openImport = (page, t) => openFromMe(page, t, t('me.admin'), t('siteImport.title'));

async function checkImportFile(page, t, content: string) {
  await openImport(page, t);
  const response = page.waitForResponse(/site-imports/);
  await chooseFile(page, new RegExp(t('documents.file.choose')), '站点清单.csv', content);
  await response;
}

defineScene('documents', { request: /^\/documents\?/, emptyResponse: { items: [], nextCursor: null }, open: openDocuments });
defineScene('documents-admin', {
  role: 'admin',
  async open(page, t) {
    await openDocuments(page, t, '有限空间');
    await page.getByTitle('有限空间').waitFor();
    await getButton(page, t('common.back')).click();
  },
});
defineScene('document-pdf', {
  async open(page, t) {
    await openDocuments(page, t, '潜水排污泵');
    await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  },
});
defineScene('document-image', { request: /\/file$/, open: (page, t) => openDocuments(page, t, 'A/O') });
defineScene('document-text', { role: 'admin', open: (page, t) => openDocuments(page, t, '有限空间') });
defineScene('document-edit', { role: 'admin', open: (page, t) => openDocuments(page, t, '倒泵', t('common.edit')) });
defineScene('document-upload', { role: 'admin', open: (page, t) => openDocuments(page, t, t('documents.upload.title')) });

defineScene('import', { role: 'admin', open: openImport });
defineScene('import-preview', {
  role: 'admin',
  open: (page, t) => checkImportFile(page, t, `${buildImportCsv(12, 8)}\n河东泵房,,30.65`),
});
defineScene('import-errors', {
  role: 'admin',
  open: (page, t) => checkImportFile(page, t, `${buildImportCsv(1, 2)} m\n西河泵房,泵,119.7,30.6`),
});
defineScene('import-done', {
  role: 'admin',
  async open(page, t) {
    // A second dry run leaves the shared database unchanged.
    await page.route(/dryRun=false/, route => route.continue({ url: route.request().url().replace('=false', '=true') }));
    await checkImportFile(page, t, buildImportCsv(12, 8));
    await getButton(page, t('siteImport.submit')).click();
  },
});
defineScene('copy-site', {
  role: 'admin',
  open: (page, t) => openFromMe(page, t, t('me.admin'), t('admin.links.AdminSites.title'), '河东泵房', t('admin.site.copy')),
});
