import { Linking, Platform } from 'react-native';
import type { TelephonyService } from '../telephony';

function encodePhoneNumber(phoneNumber: string): string {
  return encodeURIComponent(phoneNumber.replace(/[\s().-]/g, '')).replace(/^%2B/, '+');
}

/** `openURL` rejects when no app handles `url`, or when iOS's call confirmation is declined. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const telephony: TelephonyService = {
  openDialler: phoneNumber => openUrl(`tel:${encodePhoneNumber(phoneNumber)}`),
  openMessageComposer(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(
      `sms:${encodePhoneNumber(phoneNumber)}${separator}body=${encodeURIComponent(body)}`,
    );
  },
};
