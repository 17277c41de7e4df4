import type { FileAdapters } from '../../../src/domain/adapters/files';

/** What the file fakes need from the browser, or from Jest. */
export interface FileHost extends Pick<FileAdapters, 'PdfView' | 'HtmlView'> {
  readBlob(path: string): Promise<Blob | undefined>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  createUri(path: string, blob: Blob): string;
  chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]>;
  saveFile(fileName: string, blob: Blob): void;
}
