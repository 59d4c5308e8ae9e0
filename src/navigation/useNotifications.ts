import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useProfile, useSettings } from '../api';
import { callApi } from '../api/client';
import { registerDevice } from '../api/generated';
import { faxArrivals } from '../api/sync/syncChanges';
import { useServices } from '../services';
import { formatPageCount } from '../utils/text';

/** An older arrival is the app catching up after a launch, which the Inbox already shows. */
const MAX_ARRIVAL_AGE_MS = 5 * 60_000;

/**
 * Registers the device while notifications are on. It is first mounted with the Inbox, so the
 * permission prompt comes when faxes start to matter. Where no push can arrive, sync notifies.
 */
export function useNotifications(): void {
  const { push } = useServices();
  const isEnabled = useSettings().data?.notificationsEnabled ?? false;
  const hasGateway = useProfile().data?.isPushAvailable ?? true;

  // As a query it runs again on reconnecting and on returning from the system's settings.
  const { data: status } = useQuery({
    queryKey: ['deviceRegistration'],
    enabled: isEnabled,
    staleTime: query => (query.state.data === 'registered' ? Infinity : 0),
    async queryFn() {
      const registration = await push.register();
      if (registration.status === 'registered') {
        const { token, platform } = registration;
        await callApi(() => registerDevice({ body: { token, platform } }));
      }
      return registration.status;
    },
  });

  const shouldNotifyLocally = isEnabled && (!hasGateway || status === 'unavailable');
  useEffect(() => {
    if (!shouldNotifyLocally) {
      return;
    }
    return faxArrivals.subscribe(({ id, pages, updatedAt }) => {
      if (Date.now() - Date.parse(updatedAt) < MAX_ARRIVAL_AGE_MS) {
        push.showNotification({ faxId: id, title: 'New fax', body: formatPageCount(pages) });
      }
    });
  }, [push, shouldNotifyLocally]);
}
