import ReactNativeBlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import { FileStorageError, type FileTransfer } from '../../domain/adapters/files';
import { fileStorage, prepareTarget, resolvePath, translateStorageErrors } from './fileStorage';

const FULL_DISK_MESSAGE = /ENOSPC|No space left/i;

function getFraction(byteCount: number, totalByteCount: number): number {
  return totalByteCount > 0 ? byteCount / totalByteCount : 0;
}

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    task.cancel();
  }
  signal.addEventListener('abort', () => task.cancel());
  try {
    return await task;
  } catch (error) {
    throw FULL_DISK_MESSAGE.test(String(error)) ? new FileStorageError(String(error)) : error;
  }
}

export const fileTransfer: FileTransfer = {
  async download({ url, headers, path, signal, onProgress }) {
    const target = await translateStorageErrors(() => prepareTarget(path));
    const task = ReactNativeBlobUtil.config({ path: target })
      .fetch('GET', url, headers)
      .progress((received, total) => onProgress(getFraction(received, total)));
    const { status } = (await waitForResponse(task, signal)).info();
    // The library writes the body to the file whatever the status.
    const bodyText = status === 200 ? '' : await fileStorage.readText(path).catch(() => '');
    return { status, bodyText };
  },

  async upload({ url, headers, path, fileName, fields, signal, onProgress }) {
    // The library would send an empty part for a missing file.
    if (!(await fileStorage.hasFile(path))) {
      throw new FileStorageError(`No file at path ${path}`);
    }
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        // The library does not escape this header value.
        filename: fileName.replace(/["\\\r\n]/g, '_'),
        type: 'application/octet-stream',
        data: ReactNativeBlobUtil.wrap(resolvePath(path)),
      },
    ];
    const task = ReactNativeBlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      parts,
    ).uploadProgress((sent, total) => onProgress(getFraction(sent, total)));
    const response = await waitForResponse(task, signal);
    return { status: response.info().status, bodyText: await response.text() };
  },
};
