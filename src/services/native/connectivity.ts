import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../connectivity';

export function createConnectivity(): ConnectivityService {
  // The reachability probe would contact a third party, and an intranet server does not need it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      let reportedIsOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that a request is at least attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== reportedIsOnline) {
          reportedIsOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
