/**
 * A `path` is always relative, because the iOS container path changes with each app update.
 * The system may purge paths under CACHE_DIRECTORY; all others persist.
 */
import type { ComponentType } from 'react';

export const CACHE_DIRECTORY = 'cache';

/** The phone could not read or write a file. The usual cause is a full disk. */
export class FileStorageError extends Error {}

export class PhotoPickerError extends Error {
  readonly reason: 'permissionDenied' | 'cameraUnavailable';

  constructor(reason: PhotoPickerError['reason']) {
    super(`Photo picker failed: ${reason}`);
    this.reason = reason;
  }
}

/** Every method rejects with a FileStorageError. Parent directories are created, and targets replaced. */
export interface FileStorage {
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deleteFile(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** The names of the entries in `directory`; none if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** A URI for an Image or a viewer. It is valid until the app exits, so never store it. */
  getUri(path: string): Promise<string>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1, and 0 while the size is unknown. */
  onProgress(fraction: number): void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  bodyText: string;
}

/** Resolves for any HTTP status. Rejects with a FileStorageError, or another error if no response came. */
export interface FileTransfer {
  download(request: TransferRequest): Promise<TransferResponse>;
  /** Posts a multipart form with `fields`, and the file as "file". */
  upload(
    request: TransferRequest & { fileName: string; fields: Record<string, string> },
  ): Promise<TransferResponse>;
}

/** A copy of the user's file under CACHE_DIRECTORY. */
export interface PickedFile {
  path: string;
  name: string;
  sizeBytes: number;
}

export type PhotoSource = 'camera' | 'library';

export interface FilePicker {
  /** Resolves to at most `maxCount` compressed photos, and to none if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedFile[]>;
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
}

export interface FileSharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareFile(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

export interface HtmlViewProps {
  html: string;
  label: string;
}

export interface FileAdapters {
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  PdfView: ComponentType<PdfViewProps>;
  /** Shows static HTML with scripts off. */
  HtmlView: ComponentType<HtmlViewProps>;
}
