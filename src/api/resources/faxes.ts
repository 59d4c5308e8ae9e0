import { useMutation, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { callApi } from '../client';
import { useExport } from '../files';
import * as sdk from '../generated';
import type { Fax } from '../generated';
import type { Mutation } from '../hooks';
import { evictFaxes } from '../sync/syncChanges';

/** Under half of the server's 45-second expiry, so that one lost request leaves no gap. */
const PRESENCE_INTERVAL_MS = 20_000;

export function useDeleteFax(): Mutation<string> {
  const queryClient = useQueryClient();
  const { files } = useServices();
  return useMutation({
    mutationFn: (id: string) => callApi(() => sdk.deleteFax({ path: { id } })),
    onSuccess: (_result, id) => evictFaxes({ queryClient, files }, [id]),
  });
}

export function getFileBaseName({ receivedAt }: Fax): string {
  return `fax-${format(receivedAt, 'yyyy-MM-dd-HHmmss')}`;
}

export function useDownloadFax(): Mutation<Fax, boolean> {
  return useExport(fax => ({ url: `/faxes/${fax.id}/download`, baseName: getFileBaseName(fax) }));
}

/** How many mounted components reply to each fax, by its ID. */
const presenceCounts = new Map<string, number>();

/** Shows this member as replying to the fax while the calling component is mounted. */
export function useReplyPresence(id: string | undefined): void {
  useEffect(() => {
    if (id === undefined) {
      return;
    }
    // Presence is advisory and expires by itself, so a failure needs no handling.
    const startPresence = (): Promise<unknown> =>
      callApi(() => sdk.startReplyPresence({ path: { id } })).catch(() => {});
    // One screen can replace another that replies to the same fax, and the presence continues.
    const endPresence = (): unknown =>
      presenceCounts.get(id) === 0 && callApi(() => sdk.endReplyPresence({ path: { id } }));
    const addToCount = (step: number): unknown =>
      presenceCounts.set(id, (presenceCounts.get(id) ?? 0) + step);
    addToCount(1);
    let lastRequest = startPresence();
    const timer = setInterval(() => (lastRequest = startPresence()), PRESENCE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      addToCount(-1);
      lastRequest.then(endPresence).catch(() => {});
    };
  }, [id]);
}
