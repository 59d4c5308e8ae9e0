import { useQuery } from '@tanstack/react-query';
import { useServices, type PushRegistration } from '../../services';
import { callApi } from '../client';
import * as sdk from '../generated';
import { queryKeys } from '../queryKeys';
import { useSettings } from './settings';

/**
 * Registers the device while notifications are on, which prompts for the permission the first time.
 * As a query it runs again on reconnecting and on returning from the system's settings.
 */
export function usePushStatus(): PushRegistration['status'] | undefined {
  const { push } = useServices();
  const isEnabled = useSettings().data?.notificationsEnabled ?? false;

  return useQuery<PushRegistration['status']>({
    queryKey: queryKeys.deviceRegistration,
    enabled: isEnabled,
    staleTime: query => (query.state.data === 'registered' ? Infinity : 0),
    async queryFn() {
      const registration = await push.register();
      if (registration.status === 'registered') {
        const { token, platform } = registration;
        await callApi(() => sdk.registerDevice({ body: { token, platform } }));
      }
      return registration.status;
    },
  }).data;
}
