import { act, screen, waitFor } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildUser } from '../../../../dev/inMemoryServer/records';
import { buildDocument } from '../../../../dev/inMemoryServer/records/document';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { advanceTime, openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const DRAWING = buildDocument({ id: 'document-2', title: 'Flow diagram', category: 'process_drawings' });

async function openDocuments({ role = 'operator', documents = [buildDocument(), DRAWING] } = {}) {
  const server = new InMemoryServer({ user: buildUser({ role }) });
  server.handle('get', '/documents', () => ({ items: documents, nextCursor: null }));
  server.handle('get', '/documents/{document_id}/file', () => '<script>alert(1)</script>');
  server.handle('post', '/documents', () => buildDocument());
  const app = await renderApp(server);
  await openTab('Me');
  await pressButton(/^\W*Documents$/);
  await screen.findByText('Pump manual');
  return { server, documents, ...app };
}

async function chooseUpload(controls, file) {
  await pressButton('Upload document');
  controls.files.setNextPick([file]);
  await pressButton(/Choose a file/);
  await screen.findByText(file.name);
}

test('a category chip filters the list', async () => {
  await openDocuments();

  await user.press(screen.getByRole('tab', { name: 'Process drawings' }));

  expect(screen.getByText('Flow diagram')).toBeOnTheScreen();
  expect(screen.queryByText('Pump manual')).toBeNull();
});

test('search ignores case and character width', async () => {
  await openDocuments();

  await user.paste(screen.getByLabelText('Search documents'), 'ＰＵＭＰ');

  expect(screen.getByText('Pump manual')).toBeOnTheScreen();
  expect(screen.queryByText('Flow diagram')).toBeNull();
});

test('markup in a text document is escaped', async () => {
  await openDocuments();

  await pressButton(/Pump manual/);

  expect(await screen.findByLabelText('Pump manual')).toHaveTextContent(/&lt;script>alert/);
});

test('a document that was never opened explains itself offline', async () => {
  const { controls } = await openDocuments();
  act(() => controls.network.setConnected(false));

  await pressButton(/Pump manual/);

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a full phone is named as the cause of a failed download', async () => {
  const { controls } = await openDocuments();
  controls.files.setDiskFull(true);

  await pressButton(/Pump manual/);

  expect(await screen.findByText(/storage space/)).toBeOnTheScreen();
});

test('the copy of a document that is no longer visible is removed', async () => {
  const { controls, documents } = await openDocuments();
  await pressButton(/Pump manual/);
  await screen.findByLabelText('Pump manual');

  documents.shift();
  await advanceTime(3_000);
  await pressButton('Back');

  await waitFor(async () => expect(await controls.files.listPaths()).toEqual([]));
});

test('a 401 on a download ends the session and removes the saved documents', async () => {
  const { controls, server } = await openDocuments();
  await pressButton(/Pump manual/);
  await screen.findByLabelText('Pump manual');
  await pressButton('Back');
  server.failOnce('get', '/documents/{document_id}/file', new Refusal(401, 'unauthenticated', 'Sign in.'));

  await pressButton(/Flow diagram/);

  await waitFor(async () => expect(await controls.files.listPaths()).toEqual([]));
  expect(screen.queryByText('Flow diagram')).toBeNull();
});

test('an oversized file is refused before it is sent', async () => {
  const { controls } = await openDocuments({ role: 'admin' });
  await chooseUpload(controls, { name: 'Scan.pdf', sizeBytes: 51 * 1024 * 1024 });

  await pressButton('Upload');

  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(controls.files.uploads).toEqual([]);
});

test('a refused file type keeps the form', async () => {
  const { controls, server } = await openDocuments({ role: 'admin' });
  const message = 'Use a PDF.';
  server.failOnce('post', '/documents', new Refusal(422, 'unsupported_document', message, { file: message }));
  await chooseUpload(controls, { name: 'Rules.docx' });

  await pressButton('Upload');

  await screen.findByText(message);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rules');
});
