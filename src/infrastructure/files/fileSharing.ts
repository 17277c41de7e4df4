import Share from 'react-native-share';

import { CACHE_DIRECTORY, type FileSharing } from '../../domain/adapters/files';
import { fileStorage } from './fileStorage';

export const fileSharing: FileSharing = {
  async shareFile({ path, fileName, mimeType }) {
    // Android shares only from the cache directory, and the receiving app shows the file's own name.
    const sharedPath = `${CACHE_DIRECTORY}/sharing/${fileName.replace(/[/\\#?%:]/g, '_')}`;
    await fileStorage.copyFile(path, sharedPath);
    await Share.open({ url: await fileStorage.getUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
