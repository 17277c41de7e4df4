/** Authorized file transfers. Each rejects with an ApiError, a NetworkError or a FileStorageError. */
import { v4 as createUuid } from 'uuid';

import {
  CACHE_DIRECTORY,
  FileStorageError,
  type TransferRequest,
  type TransferResponse,
} from '../../domain/adapters/files';
import { checkResponse } from '../api/checkResponse';
import { NetworkError, parseErrorResponse } from '../api/errors';
import type { CoreServices } from '../services';

/** A transfer fails after this long without progress, however long the whole takes. */
export const IDLE_TIMEOUT_MS = 60_000;

export interface TransferOptions {
  /** The path and query on the server, such as "/photos". */
  serverPath: string;
  /** The relative path on the phone. */
  path: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

type TransferFunction = (request: TransferRequest) => Promise<TransferResponse>;

async function transferWithTimeout(
  { connectionStore, getLanguage, sessionStore }: CoreServices,
  { serverPath, path, signal, onProgress }: TransferOptions,
  transfer: TransferFunction,
): Promise<TransferResponse> {
  const { serverUrl, token } = sessionStore.getState();
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) {
    abortTransfer();
  }
  try {
    return await transfer({
      url: serverUrl + serverPath,
      headers: { Authorization: `Bearer ${token}`, 'Accept-Language': getLanguage() },
      path,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (cause) {
    if (cause instanceof FileStorageError) {
      throw cause;
    }
    if (!signal?.aborted) {
      connectionStore.setState({ isServerReachable: false });
    }
    throw new NetworkError(`Transfer of ${serverPath} failed: ${cause}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

/** Resolves to the body text of a successful response. */
async function runTransfer(
  services: CoreServices,
  options: TransferOptions,
  transfer: TransferFunction,
): Promise<string> {
  const { token } = services.sessionStore.getState();
  // The token must never reach another host, as it would for a serverPath such as "@example.com".
  if (!options.serverPath.startsWith('/')) {
    throw new Error(`serverPath must start with "/": ${options.serverPath}`);
  }
  const { status, bodyText } = await transferWithTimeout(services, options, transfer);
  const error = status >= 200 && status < 300 ? null : parseErrorResponse(status, bodyText);
  await checkResponse(services, token, error);
  return bodyText;
}

/** Posts the file at `path` with `fields` as a multipart form, and resolves to the JSON response. */
export async function uploadFile<ResponseBody>(
  services: CoreServices,
  {
    fileName = 'upload',
    fields = {},
    ...options
  }: TransferOptions & { fileName?: string; fields?: Record<string, string> },
): Promise<ResponseBody> {
  const bodyText = await runTransfer(services, options, request =>
    services.adapters.fileTransfer.upload({ ...request, fileName, fields }),
  );
  try {
    return JSON.parse(bodyText);
  } catch {
    throw new NetworkError(`The response to ${options.serverPath} is not JSON`);
  }
}

/** Creates the file at `path` only if the download completes within the session that started it. */
export async function downloadFile(services: CoreServices, options: TransferOptions): Promise<void> {
  const { adapters } = services;
  const partialPath = `${CACHE_DIRECTORY}/partial/${createUuid()}`;
  try {
    await runTransfer(services, { ...options, path: partialPath }, adapters.fileTransfer.download);
    await adapters.fileStorage.moveFile(partialPath, options.path);
  } finally {
    await adapters.fileStorage.deleteFile(partialPath);
  }
}
