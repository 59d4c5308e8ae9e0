import { useCallback } from 'react';
import { useProfile, useSettings } from '../../api';
import { getPhoneNumberCountry, toPhoneNumberInput } from '../../utils/phoneNumbers';
import { useShowDialog } from '../sheet/DialogProvider';
import { PhoneNumberSheet, type PhoneNumberSheetProps } from './PhoneNumberSheet';

type PhoneNumberRequest = Pick<
  PhoneNumberSheetProps,
  'title' | 'message' | 'label' | 'confirmLabel'
> & { initialNumber?: string };

/** Returns a function that resolves with a number in E.164, or undefined when dismissed. */
export function useAskPhoneNumber(): (request: PhoneNumberRequest) => Promise<string | undefined> {
  const showDialog = useShowDialog();
  const homeNumber = useProfile().data?.workspace?.faxNumber;
  const favouriteCountries = useSettings().data?.favouriteCountries;
  return useCallback(
    ({ initialNumber, ...request }) =>
      showDialog<string | undefined>(close => (
        <PhoneNumberSheet
          {...request}
          initialValue={toPhoneNumberInput(initialNumber, getPhoneNumberCountry(homeNumber))}
          favouriteCountries={favouriteCountries}
          onClose={close}
        />
      )),
    [showDialog, homeNumber, favouriteCountries],
  );
}
