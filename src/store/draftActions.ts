import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../services';
import {
  getAttachmentDirectory,
  type ComposeDraft,
  type DraftAttachment,
  type DraftFields,
} from './composeDraft';
import { draftCreated, draftRemoved, updateDraft } from './slices/drafts';
import type { AppThunk, RootState } from './store';

const EMPTY_FIELDS: DraftFields = {
  number: '',
  country: 'US',
  recipientName: '',
  recipientOrganisation: '',
  hasCoverSheet: true,
  coverText: '',
  attachments: [],
};

export function selectDraft(state: RootState, draftId?: string): ComposeDraft | undefined {
  return state.drafts.find(({ id }) => id === draftId);
}

export function selectEditedDrafts(state: RootState): ComposeDraft[] {
  return state.drafts.filter(({ isPristine }) => !isPristine);
}

function getDraftPurpose({ replyToFaxId, sourceFaxId }: Partial<DraftFields>): string {
  if (replyToFaxId) {
    return `reply:${replyToFaxId}`;
  }
  return sourceFaxId ? `forward:${sourceFaxId}` : 'new';
}

export function createDraft(fields: Partial<DraftFields>): AppThunk<ComposeDraft> {
  return dispatch => {
    const identity = { id: createUuid(), idempotencyKey: createUuid() };
    return dispatch(draftCreated({ ...EMPTY_FIELDS, ...fields, ...identity })).payload;
  };
}

/**
 * Returns the newest draft that answers `fields.replyToFaxId`, forwards `fields.sourceFaxId` or,
 * with neither, is a new fax. When there is none or it is pristine, creates one from `fields`.
 */
export function openDraft(fields: Partial<DraftFields> = {}): AppThunk<ComposeDraft> {
  return (dispatch, getState) => {
    const purpose = getDraftPurpose(fields);
    const drafts = getState().drafts.filter(draft => getDraftPurpose(draft) === purpose);
    drafts.filter(({ isPristine }) => isPristine).forEach(({ id }) => dispatch(draftRemoved(id)));
    return drafts.filter(({ isPristine }) => !isPristine).at(-1) ?? dispatch(createDraft(fields));
  };
}

/** Does nothing to a draft that was sent, whose attachments the queue still needs. */
export function discardDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectDraft(getState(), draftId)) {
      dispatch(draftRemoved(draftId));
      await services.files.deletePath(getAttachmentDirectory(draftId));
    }
  };
}

/** Copies the files into app storage, in order. Rejects at the first that cannot be copied. */
export function addAttachments(draftId: string, files: PickedFile[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    for (const file of files) {
      const { name, mimeType, sizeBytes } = file;
      // iOS displays a local image only when its path has an extension.
      const extension = /\w+$/.exec(mimeType)?.[0] ?? 'bin';
      const path = `${getAttachmentDirectory(draftId)}/${createUuid()}.${extension}`;
      await services.files.importFile(file, path);
      const draft = selectDraft(getState(), draftId);
      if (!draft) {
        return services.files.deletePath(path);
      }
      const attachment: DraftAttachment = { path, name, mimeType, sizeBytes };
      const attachments = [...draft.attachments, attachment];
      dispatch(updateDraft({ id: draftId, changes: { attachments } }));
    }
  };
}

export function removeAttachment(draftId: string, path: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) {
      const attachments = draft.attachments.filter(attachment => attachment.path !== path);
      // The refusal may name the removed file.
      dispatch(updateDraft({ id: draftId, changes: { attachments, refusalMessage: undefined } }));
      await services.files.deletePath(path);
    }
  };
}
