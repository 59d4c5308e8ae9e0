export { toOutboundForm } from './composeDraft';
export type { ComposeDraft, DraftAttachment, DraftFields } from './composeDraft';
export { DataProvider } from './DataProvider';
export * from './draftActions';
export * from './faxHooks';
export * from './hooks';
export * from './queue/queueActions';
export * from './queue/queueHooks';
export type { FaxSendEntry } from './queue/writes';
export * from './replyPromptActions';
export {
  discardBulkReplyDraft,
  saveBulkReplyDraft,
  type BulkReplyDraft,
} from './slices/bulkReplies';
export { updateDraft } from './slices/drafts';
export { dismissFirstNotice, type Notice } from './slices/notices';
export { setAppearance, type Appearance } from './slices/preferences';
export { clearReplyPrompt, type ReplyPrompt } from './slices/replyPrompt';
export { clearSelection, setSelection, toggleSelection } from './slices/selection';
export { clearSupportDraft, saveSupportDraft } from './slices/supportDraft';
export { useAppDispatch, useAppSelector } from './store';
export * from './timelineHooks';
