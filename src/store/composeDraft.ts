import type { OutboundForm, SourcePage } from '../api';
import type { StoredFile } from '../services';

export type DraftAttachment = StoredFile & { sizeBytes: number };

export interface DraftFields {
  /** As typed. */
  number: string;
  /** The ISO code that applies when `number` has no country code. */
  country: string;
  recipientName: string;
  recipientOrganisation: string;
  hasCoverSheet: boolean;
  coverText: string;
  attachments: DraftAttachment[];
  replyToFaxId?: string;
  /** Defaults to the cached version of the answered fax at the moment of sending. */
  seenVersion?: number;
  sourceFaxId?: string;
  sourcePages?: SourcePage[];
  /** Why the server refused this fax the last time that it was sent. */
  refusalMessage?: string;
  /** Holds only prefilled values, so it is not listed as unsent work. Any update clears this. */
  isPristine?: boolean;
}

export interface ComposeDraft extends DraftFields {
  id: string;
  /** Fixed until the server refuses the fax, so that sending the draft twice makes one fax. */
  idempotencyKey: string;
}

export function getAttachmentDirectory(draftId: string): string {
  return `attachments/${draftId}`;
}

/** `toNumber` is the draft's number in E.164. */
export function toOutboundForm(draft: DraftFields, toNumber: string): OutboundForm {
  const hasSourcePages = Boolean(draft.sourcePages?.length);
  return {
    toNumber,
    coverText: draft.hasCoverSheet ? draft.coverText : undefined,
    attachments: draft.attachments,
    recipientName: draft.recipientName,
    recipientOrganisation: draft.recipientOrganisation,
    replyToFaxId: draft.replyToFaxId,
    seenVersion: draft.seenVersion,
    sourceFaxId: hasSourcePages ? draft.sourceFaxId : undefined,
    sourcePages: draft.sourcePages,
  };
}
