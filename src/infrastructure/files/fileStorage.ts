import ReactNativeBlobUtil from 'react-native-blob-util';

import { CACHE_DIRECTORY, type FileStorage, FileStorageError } from '../../domain/adapters/files';

const { fs } = ReactNativeBlobUtil;

export function resolvePath(path: string): string {
  const isCached = path.split('/')[0] === CACHE_DIRECTORY;
  return `${isCached ? fs.dirs.CacheDir : fs.dirs.DocumentDir}/${path}`;
}

export async function translateStorageErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new FileStorageError(`File operation failed: ${cause}`);
  }
}

async function deleteFile(path: string): Promise<void> {
  if (await fs.exists(resolvePath(path))) {
    await fs.unlink(resolvePath(path));
  }
}

/** Creates the parent directory, removes an existing file, and returns the absolute path. */
export async function prepareTarget(path: string): Promise<string> {
  const target = resolvePath(path);
  const directory = target.slice(0, target.lastIndexOf('/'));
  // mkdir rejects if the directory exists, also when a concurrent call has just created it.
  await fs.mkdir(directory).catch(async error => {
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  });
  await deleteFile(path);
  return target;
}

export const fileStorage: FileStorage = {
  copyFile: (sourcePath, targetPath) =>
    translateStorageErrors(async () => {
      try {
        await fs.cp(resolvePath(sourcePath), await prepareTarget(targetPath));
      } catch (error) {
        await deleteFile(targetPath);
        throw error;
      }
    }),
  moveFile: (sourcePath, targetPath) =>
    translateStorageErrors(async () => {
      await fs.mv(resolvePath(sourcePath), await prepareTarget(targetPath));
    }),
  deleteFile: path => translateStorageErrors(() => deleteFile(path)),
  hasFile: path => translateStorageErrors(() => fs.exists(resolvePath(path))),
  listFiles: directory =>
    translateStorageErrors(async () =>
      (await fs.isDir(resolvePath(directory))) ? fs.ls(resolvePath(directory)) : [],
    ),
  readText: path => translateStorageErrors(() => fs.readFile(resolvePath(path), 'utf8')),
  getUri: async path => `file://${encodeURI(resolvePath(path))}`,
};
