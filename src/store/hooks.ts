import { useMutation } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { toApiError, type Mutation, type SignInVerification, type SupportRequest } from '../api';
import type { ComposeDraft } from './composeDraft';
import { selectDraft, selectEditedDrafts } from './draftActions';
import { deleteAccount, signIn, signOut } from './sessionActions';
import type { BulkReplyDraft } from './slices/bulkReplies';
import type { Appearance } from './slices/preferences';
import type { ReplyPrompt } from './slices/replyPrompt';
import type { Selection } from './slices/selection';
import { useAppDispatch, useAppSelector, type AppThunk } from './store';

function useThunkMutation<Variables>(
  createThunk: (variables: Variables) => AppThunk<Promise<void>>,
): Mutation<Variables> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (variables: Variables) =>
      dispatch(createThunk(variables)).catch(error => Promise.reject(toApiError(error))),
  });
}

export function useIsSignedIn(): boolean {
  return useAppSelector(state => state.session.isSignedIn);
}

/** Takes a link's token, or an address with its code. */
export function useSignIn(): Mutation<SignInVerification> {
  return useThunkMutation(signIn);
}

/** Works offline too. Warn first while `useUnsentCount` is above 0. */
export function useSignOut(): Mutation {
  return useThunkMutation<void>(signOut);
}

export function useDeleteAccount(): Mutation {
  return useThunkMutation<void>(deleteAccount);
}

export function useAppearance(): Appearance {
  return useAppSelector(state => state.preferences.appearance);
}

export function useSelection(): Selection {
  return useAppSelector(state => state.selection);
}

export function useIsSelecting(): boolean {
  return useAppSelector(state => state.selection.isSelecting);
}

export function useIsFaxSelected(faxId: string): boolean {
  return useAppSelector(state => state.selection.faxIds.includes(faxId));
}

/** Oldest first. A refused fax is among them, with its `refusalMessage`. */
export function useDrafts(): ComposeDraft[] {
  return useAppSelector(selectEditedDrafts, shallowEqual);
}

/** Returns undefined once the draft is sent or discarded. */
export function useDraft(draftId: string | undefined): ComposeDraft | undefined {
  return useAppSelector(state => selectDraft(state, draftId));
}

/** Oldest first. A refused bulk reply is among them, with its `refusalMessage`. */
export function useBulkReplyDrafts(): BulkReplyDraft[] {
  return useAppSelector(state => state.bulkReplies.drafts);
}

export function useSupportDraft(): SupportRequest | null {
  return useAppSelector(state => state.supportDraft);
}

export function useReplyPrompt(): ReplyPrompt | null {
  return useAppSelector(state => state.replyPrompt);
}
