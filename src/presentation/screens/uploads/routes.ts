import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type UploadRoutes = {
  Uploads: undefined;
};

export const uploadScreens: ScreenMap<UploadRoutes> = {
  Uploads: PendingScreen,
};
