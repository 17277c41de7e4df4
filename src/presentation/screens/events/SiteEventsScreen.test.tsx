import { act, screen, waitFor } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildSite } from '../../../../dev/inMemoryServer/records';
import { buildEvent } from '../../../../dev/inMemoryServer/records/event';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { addEventRoutes } from '../../../../dev/inMemoryServer/routes/events';
import { advanceTime, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';
import { PhotoPickerError } from '../../../domain/adapters/files';

const EVENTS_ROUTE = '/sites/{site_id}/events';
const NOTE = 'Replaced the seal';
const site = buildSite();

let server: InMemoryServer;
let events;
let controls;

beforeEach(() => {
  server = new InMemoryServer({ sites: [site] });
  events = [];
  addEventRoutes(server, events);
});

async function openEvents() {
  const app = await renderApp(server);
  controls = app.controls;
  await pressButton(/Riverside Pump Room/);
  await pressButton('Events');
  await advanceTime(0);
  return app;
}

async function fillForm(pickResult?) {
  await pressButton('Add event');
  await user.paste(await screen.findByLabelText('Note'), NOTE);
  if (pickResult) {
    controls.files.setNextPick(pickResult);
    await pressButton('Library');
  }
}

async function addEvent(pickResult?) {
  await fillForm(pickResult);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add event' });
}

async function editNote(note: string) {
  await pressButton('Edit');
  await user.paste(await screen.findByLabelText('Note'), note);
  await pressButton('Save');
}

const setConnected = (isConnected: boolean) => act(async () => controls.network.setConnected(isConnected));
const waitForNotes = (notes: string[]) =>
  waitFor(() => expect(events.map(event => event.note)).toEqual(notes));

/** The server stores the next event, but its response never arrives. */
function loseNextResponse() {
  server.handle('post', EVENTS_ROUTE, ({ body }) => {
    events.push(buildEvent({ ...body, siteId: site.id, authorId: server.user.id }));
    addEventRoutes(server, events);
    controls.network.setConnected(false);
    throw new TypeError('Network request failed');
  });
}

test('an event written offline appears at once, marked as waiting', async () => {
  await openEvents();
  await setConnected(false);

  await addEvent();

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

test('a queued event and its photo upload after a restart that purged the cache', async () => {
  const { adapters, storage } = await openEvents();
  await setConnected(false);
  await addEvent([{ name: 'seal.jpg' }]);
  screen.unmount();
  await adapters.fileStorage.deleteFile('cache');

  const { files } = (await renderApp(server, { storage })).controls;

  await waitForNotes([NOTE]);
  expect(events[0].photoUrls).toEqual(files.uploads.map(upload => `/photos/${upload.fields.id}`));
});

test('the copies of uploaded photos are deleted', async () => {
  const { adapters } = await openEvents();

  await addEvent([{ name: 'seal.jpg' }]);

  await waitForNotes([NOTE]);
  await waitFor(async () => expect(await adapters.fileStorage.listFiles('queuedPhotos')).toEqual([]));
});

test('a lost response repeats neither the event nor its photo', async () => {
  await openEvents();
  loseNextResponse();
  await addEvent([{ name: 'seal.jpg' }]);

  await setConnected(true);

  await screen.findByRole('button', { name: 'Delete' });
  expect([screen.getAllByText(NOTE).length, events.length, controls.files.uploads.length]).toEqual([1, 1, 1]);
});

test('an edit made after a lost response reaches the server', async () => {
  await openEvents();
  loseNextResponse();
  await addEvent();
  await editNote('Replaced both seals');

  await setConnected(true);

  await waitForNotes(['Replaced both seals']);
});

test('an edit is saved although the event uploaded while its form was open', async () => {
  await openEvents();
  await setConnected(false);
  await addEvent([{ name: 'seal.jpg' }]);
  await pressButton('Edit');
  await user.paste(await screen.findByLabelText('Note'), 'Replaced both seals');
  await setConnected(true);
  await waitForNotes([NOTE]);

  await pressButton('Save');

  await waitForNotes(['Replaced both seals']);
  expect(events[0].photoUrls).toHaveLength(1);
});

test('photos that the server has removed meanwhile are uploaded again', async () => {
  await openEvents();
  server.failOnce('post', EVENTS_ROUTE, new Refusal(422, 'photo_not_found', 'A photo is not on the server.'));

  await addEvent([{ name: 'seal.jpg' }]);

  await waitForNotes([NOTE]);
  expect(controls.files.uploads).toHaveLength(2);
});

test('an event with a refused photo uploads once that photo is removed', async () => {
  await openEvents();
  server.failOnce('post', '/photos', new Refusal(422, 'unsupported_image', 'Use a JPEG, PNG or WebP image.'));
  await addEvent([{ name: 'notes.txt' }]);
  await screen.findByText('Use a JPEG, PNG or WebP image.');

  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await pressButton('Save');

  await waitForNotes([NOTE]);
});

test('a queued photo whose file is gone is reported', async () => {
  const { adapters } = await openEvents();
  await setConnected(false);
  await addEvent([{ name: 'seal.jpg' }]);
  await adapters.fileStorage.deleteFile('queuedPhotos');

  await setConnected(true);

  expect(await screen.findByText(/A photo is no longer on this phone/)).toBeOnTheScreen();
});

test.each([
  ['an oversized photo', [{ name: 'large.png', sizeBytes: 6_000_000 }], /larger than 5 MB/],
  ['a denied permission', new PhotoPickerError('permissionDenied'), /not allowed to use the camera/],
])('%s is explained and the note stays', async (_, pickResult, expectedMessage) => {
  await openEvents();

  await fillForm(pickResult);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

test('a full disk is explained and the note stays', async () => {
  await openEvents();
  await fillForm([{ name: 'seal.jpg' }]);
  controls.files.setDiskFull(true);

  await pressButton('Save');

  expect(await screen.findByText(/storage|space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
});

test('a fourth photo cannot be added', async () => {
  await openEvents();

  await fillForm(['a', 'b', 'c', 'd'].map(name => ({ name })));

  expect(await screen.findAllByRole('button', { name: /^Photo \d/ })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

describe('an event for a site that was unassigned', () => {
  beforeEach(async () => {
    await openEvents();
    server.failOnce(
      'post',
      EVENTS_ROUTE,
      new Refusal(404, 'site_not_found', 'This site is not assigned to you.'),
    );
    await addEvent();
    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/1 upload failed/);
  });

  test('keeps its note on the Uploads screen', async () => {
    expect(await screen.findByText('This site is not assigned to you.')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('uploads on Retry', async () => {
    await pressButton('Retry');

    await waitForNotes([NOTE]);
  });

  test('is removed by Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard upload');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
    expect(events).toEqual([]);
  });
});

test('the list shows an edit', async () => {
  events.push(buildEvent({ siteId: site.id, authorId: server.user.id }));
  await openEvents();

  await editNote(NOTE);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('the author deletes an event after confirming', async () => {
  events.push(buildEvent({ siteId: site.id, authorId: server.user.id }));
  await openEvents();

  await pressButton('Delete');
  await pressButton('Delete event');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('the event of another author has no Edit button', async () => {
  events.push(buildEvent({ siteId: site.id, note: NOTE }));
  await openEvents();

  await screen.findByText(NOTE);

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
