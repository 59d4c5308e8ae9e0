import { useEffect } from 'react';
import { useProfile, usePushStatus, useSettings } from '../api';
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
  const status = usePushStatus();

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
