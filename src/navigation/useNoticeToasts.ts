import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showErrorToast, showToast } from '../components/toast/toastQueue';
import { dismissFirstNotice, useAppDispatch, useAppSelector } from '../store';

/** Shows each outcome of the offline queue, with a way back to a refused fax. */
export function useNoticeToasts(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notices[0]);

  useEffect(() => {
    if (notice === undefined) {
      return;
    }
    const { message, isError, draftId, bulkFaxIds } = notice;
    const openRefusedSend = (): void =>
      bulkFaxIds
        ? navigation.navigate('BulkReply', { faxIds: bulkFaxIds })
        : navigation.navigate('Compose', { draftId });
    const action = draftId || bulkFaxIds ? { label: 'Edit', onPress: openRefusedSend } : undefined;
    (isError ? showErrorToast : showToast)(message, action);
    dispatch(dismissFirstNotice());
  }, [dispatch, navigation, notice]);
}
