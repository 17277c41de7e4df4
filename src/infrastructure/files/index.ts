import type { FileAdapters } from '../../domain/adapters/files';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { HtmlView, PdfView } from './viewers';

export const fileAdapters: FileAdapters = {
  filePicker,
  fileSharing,
  fileStorage,
  fileTransfer,
  HtmlView,
  PdfView,
};
