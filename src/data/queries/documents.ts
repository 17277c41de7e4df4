import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FileStorage, PickedFile } from '../../domain/adapters/files';
import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { DOWNLOAD_DIRECTORY } from '../files/downloads';
import { type TransferOptions, uploadFile } from '../files/transfers';
import { useServices } from '../ServicesContext';
import { fetchAllPages } from './paging';

export type Document = Schemas['DocumentResponse'];

export interface DocumentUpload extends Pick<TransferOptions, 'signal' | 'onProgress'> {
  file: PickedFile;
  title: string;
  category: string;
  siteId: string | null;
}

export const documentKeys = { list: ['documents', 'list'] as const };

const DOCUMENT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/documents`;

/** Where an opened document is kept on the phone. The PDF viewer of iOS needs the extension. */
export function getDocumentPath({ id, fileName }: Document): string {
  return `${DOCUMENT_DIRECTORY}/${id}${fileName.slice(fileName.lastIndexOf('.'))}`;
}

async function listSavedPaths(fileStorage: FileStorage): Promise<string[]> {
  return (await fileStorage.listFiles(DOCUMENT_DIRECTORY)).map(name => `${DOCUMENT_DIRECTORY}/${name}`);
}

/** Removes the copies of documents that were deleted or are no longer visible to the user. */
async function removeStaleCopies(fileStorage: FileStorage, documents: Document[]): Promise<void> {
  const currentPaths = new Set(documents.map(getDocumentPath));
  const stalePaths = (await listSavedPaths(fileStorage)).filter(path => !currentPaths.has(path));
  await Promise.all(stalePaths.map(fileStorage.deleteFile));
}

/** All visible documents, newest first, so that search and the viewer work offline. */
export function useDocuments(): UseQueryResult<Document[]> {
  const { adapters, api } = useServices();
  return useQuery({
    queryKey: documentKeys.list,
    async queryFn() {
      const documents = await fetchAllPages(query => getData(api.GET('/documents', { params: { query } })));
      await removeStaleCopies(adapters.fileStorage, documents).catch(console.error);
      return documents;
    },
  });
}

export const savedDocumentKey = ['savedDocuments'] as const;

/** The `getDocumentPath` of each document that is readable offline. */
export function useSavedDocumentPaths(): UseQueryResult<string[]> {
  const { fileStorage } = useServices().adapters;
  return useQuery({
    queryKey: savedDocumentKey,
    queryFn: () => listSavedPaths(fileStorage),
    staleTime: 0,
    meta: { persist: false },
  });
}

function useDocumentMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list }),
  });
}

export function useUploadDocument(): UseMutationResult<Document, Error, DocumentUpload> {
  const services = useServices();
  return useDocumentMutation(({ file, title, category, siteId, ...options }) =>
    uploadFile<Document>(services, {
      ...options,
      serverPath: '/documents',
      path: file.path,
      fields: { title, category, ...(siteId && { siteId }) },
    }),
  );
}

export function useUpdateDocument(
  documentId: string,
): UseMutationResult<Document, Error, Schemas['DocumentUpdate']> {
  const { api } = useServices();
  const params = { path: { document_id: documentId } };
  return useDocumentMutation(body => getData(api.PATCH('/documents/{document_id}', { params, body })));
}

export function useDeleteDocument(documentId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/documents/{document_id}', { params: { path: { document_id: documentId } } }),
    // A refetch now would unmount the form before it can navigate. The list refetches when it is focused.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: documentKeys.list, refetchType: 'none' }),
  });
}
