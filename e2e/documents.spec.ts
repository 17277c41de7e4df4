import { getButton, getTab, getVisibleText, setPhoneConnected } from './support/app';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';

// "先断电，再挂牌。" in GB18030.
const RULES = Buffer.from('cfc8b6cfb5e7a3acd4d9b9d2c5c6a1a3', 'hex');

async function openDocuments(page) {
  await getTab(page, 'Me').click();
  await getButton(page, 'Documents').click();
}

async function uploadDocument(page, name, content) {
  await openDocuments(page);
  await getButton(page, 'Upload document').click();
  await chooseFile(page, /Choose a file/, name, content);
  await expect(getVisibleText(page, name)).toBeVisible();
  await getButton(page, 'Upload').click();
}

async function openRules(page) {
  await getButton(page, /^Safety rules/).click();
  await expect(page.getByTitle('Safety rules').contentFrame().getByText('先断电，再挂牌。')).toBeVisible();
}

const listSavedPaths = page => page.evaluate(() => window.fakeControls.files.listPaths());

test.beforeEach(({ admin, startApp }) => startApp(admin));

test('an uploaded GB18030 text can be read and shared', async ({ page }) => {
  await uploadDocument(page, 'Safety rules.txt', RULES);
  await openRules(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect((await download).suggestedFilename()).toBe('Safety rules.txt');
});

test('an opened document is readable after a restart without the server', async ({ page, serverUrl }) => {
  await uploadDocument(page, 'Safety rules.txt', RULES);
  await openRules(page);
  await setPhoneConnected(page, false);
  await page.route(`${serverUrl}/**`, route => route.abort());

  await page.reload();
  await openDocuments(page);

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await openRules(page);
});

test('signing out removes opened documents', async ({ page }) => {
  await uploadDocument(page, 'Safety rules.txt', RULES);
  await openRules(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listSavedPaths(page)).toEqual([]);
});

test('an uploaded image zooms', async ({ page }) => {
  await uploadDocument(page, 'Diagram.png', await page.screenshot());
  await getButton(page, /^Diagram/).click();
  const getWidth = async () => (await page.getByRole('img', { name: 'Diagram' }).boundingBox()).width;
  const initialWidth = await getWidth();

  await getButton(page, 'Zoom in').click();

  await expect.poll(getWidth).toBe(2 * initialWidth);
});

test('a Word file is refused with advice', async ({ page }) => {
  await uploadDocument(page, 'Rules.docx', 'PK\x03\x04\x14\x00\x06\x00');

  await expect(page.getByText(/Save Word, Excel and CAD files as PDF first/)).toBeVisible();
});

test('an edited title appears in the viewer', async ({ page }) => {
  await uploadDocument(page, 'Safety rules.txt', RULES);
  await openRules(page);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('Lockout rules');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Lockout rules' })).toBeVisible();
});

test('deleting a document returns to the list without it', async ({ page }) => {
  await uploadDocument(page, 'Safety rules.txt', RULES);
  await openRules(page);
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('An unsaved edit');

  await getButton(page, 'Delete document').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
});
