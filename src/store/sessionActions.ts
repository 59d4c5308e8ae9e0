import { profileQuery, type Profile, type SignInVerification } from '../api';
import { callApi, callPublicApi, getSessionToken, setSessionToken } from '../api/client';
import { deleteDownloads } from '../api/files';
import * as sdk from '../api/generated';
import { clearQueries } from '../api/queryClient';
import { dataOwnerSet, localDataCleared, sessionEnded, sessionStarted } from './slices/session';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, queryClient }) => {
    // An unreadable keychain entry is treated as a sign-out, which keeps the unsent work.
    const token = await services.secureStorage.getItem('sessionToken').catch(() => null);
    setSessionToken(token);
    if (token === null) {
      clearQueries(queryClient);
    } else {
      dispatch(sessionStarted());
    }
  };
}

/**
 * Clears the queue, drafts, cache, files and keychain. With `shouldKeepSession`, the account stays
 * signed in.
 */
function clearLocalData({ shouldKeepSession = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, queryClient, flushState }) => {
    const { files, secureStorage } = services;
    const token = shouldKeepSession ? getSessionToken() : null;
    setSessionToken(token);
    if (token === null) {
      dispatch(sessionEnded());
    }
    dispatch(localDataCleared());
    clearQueries(queryClient);

    async function clearKeychain(): Promise<void> {
      await secureStorage.clear();
      if (token !== null) {
        await secureStorage.setItem('sessionToken', token);
      }
    }
    await Promise.all([flushState(), files.clear(), clearKeychain()]);
  };
}

/**
 * Ends a session that the server no longer accepts. Everything from the server is cleared. The
 * queue and drafts stay, paused, until the next sign-in shows whether they are that member's.
 */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, queryClient }) => {
    setSessionToken(null);
    dispatch(sessionEnded());
    clearQueries(queryClient);
    await Promise.all([services.secureStorage.clear(), deleteDownloads(services.files)]);
  };
}

/** Clears the data of a previous member: one who left the team, or another account's. */
export function claimLocalData(profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    const { memberId } = getState().dataOwner;
    if (memberId !== null && memberId !== profile.member?.id) {
      const cleared = dispatch(clearLocalData({ shouldKeepSession: true }));
      queryClient.setQueryData(profileQuery.queryKey, profile);
      await cleared;
    } else if (memberId === null && profile.member) {
      dispatch(dataOwnerSet(profile.member.id));
    }
  };
}

/** Revokes the session if the server can be reached. Never rejects. */
async function revokeSession(): Promise<void> {
  await callApi(() => sdk.signOut()).catch(() => {});
}

export function signIn(body: SignInVerification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, queryClient }) => {
    const { token } = await callPublicApi(() => sdk.verifySignIn({ body }));
    if (getState().session.isSignedIn) {
      await revokeSession();
      await dispatch(expireSession());
    }
    await services.secureStorage.setItem('sessionToken', token);
    setSessionToken(token);
    // Loading the profile first lets the app open on the right screen. A failure is retried there.
    await queryClient.prefetchQuery(profileQuery);
    dispatch(sessionStarted());
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await revokeSession();
    await dispatch(clearLocalData());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await callApi(() => sdk.deleteAccount());
    await dispatch(clearLocalData());
  };
}
