import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type DocumentRoutes = {
  Documents: { siteId: string } | undefined;
  DocumentViewer: { documentId: string };
};

export const documentScreens: ScreenMap<DocumentRoutes> = {
  Documents: PendingScreen,
  DocumentViewer: PendingScreen,
};
