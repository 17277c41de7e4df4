import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createChunkedStorage } from './chunkedStorage';

// The emoji start at odd offsets, so a chunk boundary falls inside one.
const LONG_TEXT = `站${'💧'.repeat(600_000)}`;

test('a long text survives a storage that holds UTF-8 values under 1 MB', async () => {
  const storage = createMemoryStorage();
  const setItem = (key, value) => storage.setItem(key, Buffer.from(value).toString('utf8', 0, 1_000_000));
  const chunkedStorage = createChunkedStorage({ ...storage, setItem }, 'cache');

  await chunkedStorage.writeText(LONG_TEXT);

  expect((await chunkedStorage.readText()) === LONG_TEXT).toBe(true);
});

test('an interrupted write keeps the previous text', async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage, 'cache');
  await chunkedStorage.writeText('previous');
  const { setItem } = storage;
  storage.setItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error('disk full'));

  await expect(chunkedStorage.writeText(LONG_TEXT)).rejects.toThrow('disk full');

  expect(await chunkedStorage.readText()).toBe('previous');
});

test('a removal during a write leaves no value', async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage, 'cache');

  await Promise.all([chunkedStorage.writeText(LONG_TEXT), chunkedStorage.removeText()]);

  expect(await storage.getAllKeys()).toEqual([]);
});
