import type { ScreenMap } from '../../navigation/types';
import { UploadsScreen } from './UploadsScreen';

export type UploadRoutes = {
  Uploads: undefined;
};

export const uploadScreens: ScreenMap<UploadRoutes> = {
  Uploads: UploadsScreen,
};
