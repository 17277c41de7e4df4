import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';

import {
  CACHE_DIRECTORY,
  type FilePicker,
  FileStorageError,
  PhotoPickerError,
  type PickedFile,
} from '../../domain/adapters/files';
import { prepareTarget, translateStorageErrors } from './fileStorage';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
  // Converts HEIC to JPEG on iOS.
  assetRepresentationMode: 'compatible',
};

/** Moves a picker's temporary file to a path that FileStorage can address. */
function movePickedFile(uri: string, name: string): Promise<PickedFile> {
  return translateStorageErrors(async () => {
    const path = `${CACHE_DIRECTORY}/picked/${createUuid()}`;
    const target = await prepareTarget(path);
    await ReactNativeBlobUtil.fs.mv(decodeURIComponent(uri.replace(/^file:\/\//, '')), target);
    const { size } = await ReactNativeBlobUtil.fs.stat(target);
    return { path, name, sizeBytes: Number(size) };
  });
}

/** Without the permission, the library opens a black viewfinder on iOS. Android's camera app needs none. */
async function requireCameraPermission(): Promise<void> {
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    throw new PhotoPickerError('permissionDenied');
  }
}

export const filePicker: FilePicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera') {
      await requireCameraPermission();
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await (source === 'camera'
      ? launchCamera(PHOTO_OPTIONS)
      : launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }));
    if (errorCode === 'others') {
      throw new Error(`Photo picker failed: ${errorMessage}`);
    }
    if (errorCode) {
      throw new PhotoPickerError(errorCode === 'permission' ? 'permissionDenied' : 'cameraUnavailable');
    }
    // Older Android pickers ignore selectionLimit.
    return Promise.all(
      assets
        .slice(0, maxCount)
        .flatMap(({ uri, fileName }) => (uri ? [movePickedFile(uri, fileName ?? 'photo.jpg')] : [])),
    );
  },

  async pickDocument() {
    try {
      // No type filter: Android providers report unreliable types, and the server checks the content.
      const [{ uri, name }] = await pick({ mode: 'import' });
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'document' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new FileStorageError(`keepLocalCopy failed: ${copy.copyError}`);
      }
      return await movePickedFile(copy.localUri, name ?? 'document');
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
