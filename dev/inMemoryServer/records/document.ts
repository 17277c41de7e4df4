import type { Document } from '../../../src/data/queries/documents';
import { getTimeAgo } from './time';

export function buildDocument({ id = 'document-1', ...fields }: Partial<Document> = {}): Document {
  return {
    id,
    title: 'Pump manual',
    category: 'manuals',
    siteId: null,
    siteName: null,
    mime: 'text/plain',
    sizeBytes: 2048,
    fileName: 'Pump manual.txt',
    fileUrl: `/documents/${id}/file`,
    uploadedBy: 'admin-1',
    uploadedByName: 'Chen Jing',
    createdAt: getTimeAgo(60),
    ...fields,
  };
}
