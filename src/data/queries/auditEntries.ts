import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { operations } from '../api/schema.generated';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { cursorPaging, type Page, type PagedQuery } from './paging';

export type AuditEntry = Schemas['AuditEntryResponse'];
export type AuditChange = Schemas['AuditChange'];

type AuditFilter = Omit<
  NonNullable<operations['list_audit_entries']['parameters']['query']>,
  'limit' | 'cursor'
>;

export function useAuditEntries(filter: AuditFilter): PagedQuery<Page<AuditEntry>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['auditEntries', filter],
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/audit-entries', { params: { query: { ...filter, cursor } } })),
    // No mutation invalidates the log, so each visit refetches it.
    staleTime: 0,
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });
}
