import { callApi } from '../client';
import { useExport } from '../files';
import * as sdk from '../generated';
import type { AuditEvent, DeletedFaxLog } from '../generated';
import { usePagedList, type Mutation, type PagedList } from '../hooks';
import { queryKeys } from '../queryKeys';

export type ActivityFilter = NonNullable<sdk.ExportActivityData['query']>;
export type DeletedFaxFilter = NonNullable<sdk.ExportDeletedFaxesData['query']>;

export function useActivity(filter: ActivityFilter = {}): PagedList<AuditEvent> {
  return usePagedList({
    queryKey: queryKeys.activity(filter),
    async fetchPage(cursor) {
      const page = await callApi(() => sdk.listActivity({ query: { ...filter, cursor } }));
      return { items: page.events, nextCursor: page.nextCursor };
    },
  });
}

export function useDeletedFaxes(filter: DeletedFaxFilter = {}): PagedList<DeletedFaxLog> {
  return usePagedList({
    queryKey: queryKeys.deletedFaxes(filter),
    async fetchPage(cursor) {
      const page = await callApi(() => sdk.listDeletedFaxes({ query: { ...filter, cursor } }));
      return { items: page.entries, nextCursor: page.nextCursor };
    },
  });
}

export function useExportActivity(): Mutation<ActivityFilter, boolean> {
  return useExport(query => ({ url: '/activity/export', query, baseName: 'activity' }));
}

export function useExportDeletedFaxes(): Mutation<DeletedFaxFilter, boolean> {
  return useExport(query => ({ url: '/deleted-faxes/export', query, baseName: 'deleted-faxes' }));
}
