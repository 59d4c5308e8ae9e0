import { logReply } from './queue/queueActions';
import { clearReplyPrompt, setReplyPrompt, type ReplyPrompt } from './slices/replyPrompt';
import type { AppThunk } from './store';

/** Writes the prompt to disk at once, because the system may end the app during the call. */
export function startReplyPrompt(prompt: ReplyPrompt): AppThunk {
  return (dispatch, _getState, { flushState }) => {
    dispatch(setReplyPrompt(prompt));
    flushState();
  };
}

/** Logs the pending reply. A second call does nothing. */
export function confirmReplyPrompt(): AppThunk {
  return (dispatch, getState) => {
    const { replyPrompt } = getState();
    if (replyPrompt) {
      dispatch(clearReplyPrompt());
      dispatch(logReply(replyPrompt.faxId, replyPrompt.method));
    }
  };
}
