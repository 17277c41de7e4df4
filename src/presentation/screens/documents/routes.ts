import type { ScreenMap } from '../../navigation/types';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { EditDocumentScreen } from './EditDocumentScreen';
import { UploadDocumentScreen } from './UploadDocumentScreen';

export type DocumentRoutes = {
  Documents: { siteId: string } | undefined;
  DocumentViewer: { documentId: string };
  UploadDocument: { siteId?: string; category?: string };
  EditDocument: { documentId: string };
};

export const documentScreens: ScreenMap<DocumentRoutes> = {
  Documents: DocumentsScreen,
  DocumentViewer: DocumentViewerScreen,
  UploadDocument: UploadDocumentScreen,
  EditDocument: EditDocumentScreen,
};
