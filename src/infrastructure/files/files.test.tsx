import { pick } from '@react-native-documents/picker';
import { render } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Pdf from 'react-native-pdf';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';

import { FileStorageError } from '../../domain/adapters/files';
import { fileAdapters } from '.';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: {
    dirs: { CacheDir: '/container/Caches', DocumentDir: '/container/Documents' },
    cp: jest.fn(async () => true),
    exists: jest.fn(async () => false),
    mkdir: jest.fn(async () => undefined),
    mv: jest.fn(async () => true),
    stat: jest.fn(async () => ({ size: '1200' })),
  },
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const { filePicker, fileSharing, fileStorage, fileTransfer, HtmlView, PdfView } = fileAdapters;

test('a picked photo is compressed and gets a relative path', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg' }] });

  const photos = await filePicker.pickPhotos('library', 2);

  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.7,
    selectionLimit: 2,
  });
  expect(photos).toEqual([
    { path: expect.stringMatching(/^cache\/picked\//), name: 'a.jpg', sizeBytes: 1200 },
  ]);
});

test('a denied camera names its reason', async () => {
  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });

  await expect(filePicker.pickPhotos('camera', 1)).rejects.toMatchObject({ reason: 'permissionDenied' });
});

test('a camera that iOS has blocked is not opened', async () => {
  launchCamera.mockClear();
  request.mockResolvedValueOnce('blocked');

  await expect(filePicker.pickPhotos('camera', 1)).rejects.toMatchObject({ reason: 'permissionDenied' });

  expect(launchCamera).not.toHaveBeenCalled();
});

test('a cancelled document picker returns null', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickDocument()).toBeNull();
});

test('a failed copy is a FileStorageError', async () => {
  ReactNativeBlobUtil.fs.cp.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileStorage.copyFile('cache/a', 'uploads/a')).rejects.toBeInstanceOf(FileStorageError);
});

test('a missing file is not uploaded as an empty one', async () => {
  await expect(fileTransfer.upload({ path: 'uploads/a' })).rejects.toBeInstanceOf(FileStorageError);
});

test('a file is shared from the cache directory under its own name', async () => {
  await fileSharing.shareFile({
    path: 'downloads/1.pdf',
    fileName: 'A/O 1.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///container/Caches/cache/sharing/A_O%201.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('the PDF view does not trust all certificates', () => {
  render(<PdfView uri="file:///a.pdf" label="Manual" />);

  expect(Pdf.mock.calls[0][0].trustAllCerts).toBe(false);
});

test('the HTML view runs no scripts', () => {
  render(<HtmlView html="text" label="Rules" />);

  expect(WebView.mock.calls[0][0].javaScriptEnabled).toBe(false);
});
