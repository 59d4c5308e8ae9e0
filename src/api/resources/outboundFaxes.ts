import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v5 as deriveUuid } from 'uuid';
import { useServices } from '../../services';
import { callApi } from '../client';
import { useExport } from '../files';
import * as sdk from '../generated';
import type {
  BulkBatch,
  DeliveryConfirmation,
  Fax,
  OutboundPreview,
  OutboundRetry,
} from '../generated';
import type { Mutation } from '../hooks';
import { createUploadOptions, type OutboundForm } from '../outboundForm';
import { queryKeys } from '../queryKeys';
import { requestFax } from '../sync/faxLoader';
import { getFileBaseName } from './faxes';

export function useCreateOutboundPreview(): Mutation<OutboundForm, OutboundPreview> {
  const { files } = useServices();
  return useMutation({
    async mutationFn(form: OutboundForm) {
      const options = await createUploadOptions(files, form);
      return callApi(() => sdk.createOutboundPreview(options));
    },
  });
}

export function useCancelOutboundFax(): Mutation<string, Fax> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      requestFax(queryClient, () => sdk.cancelOutboundFax({ path: { id } })),
  });
}

export type RetryRequest = OutboundRetry & { fax: Pick<Fax, 'id' | 'version'> };

/** The key derives from the failed version, so a double tap or a restart retries once. */
export function useRetryOutboundFax(): Mutation<RetryRequest, Fax> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({ fax: { id, version }, ...body }: RetryRequest) {
      const headers = { 'Idempotency-Key': deriveUuid(`${id}:${version}`, deriveUuid.URL) };
      return requestFax(queryClient, () => sdk.retryOutboundFax({ path: { id }, body, headers }));
    },
  });
}

export function useDeliveryConfirmation(id: string): UseQueryResult<DeliveryConfirmation> {
  return useQuery({
    queryKey: queryKeys.confirmation(id),
    queryFn: () => callApi(() => sdk.getDeliveryConfirmation({ path: { id } })),
  });
}

export function useDownloadDeliveryConfirmation(): Mutation<Fax, boolean> {
  return useExport(fax => ({
    url: `/outbound-faxes/${fax.id}/confirmation/download`,
    baseName: `${getFileBaseName(fax)}-confirmation`,
  }));
}

/** The sync refetches the batch as its faxes progress. Without `id`, the query is disabled. */
export function useBulkBatch(id: string | undefined): UseQueryResult<BulkBatch> {
  return useQuery({
    queryKey: queryKeys.bulkBatch(id ?? ''),
    queryFn: id ? () => callApi(() => sdk.getBulkReply({ path: { id } })) : skipToken,
  });
}
