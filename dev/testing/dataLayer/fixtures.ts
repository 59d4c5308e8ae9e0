import type { Fax, Profile } from '../../../src/api';
import { createFax, createId, OWNER, OWNER_PROFILE } from '../sampleResponses';

export const MEMBER_ID = OWNER.id;
export const TEAMMATE_ID = createId(900_000);

const SETUP_TIME = Date.parse(OWNER_PROFILE.workspace?.createdAt ?? '');

/** Returns a copy that a test may mutate. */
export function createProfile(memberId = MEMBER_ID): Profile {
  return JSON.parse(JSON.stringify({ ...OWNER_PROFILE, member: { ...OWNER, id: memberId } }));
}

/** A higher `index` gives a newer fax. */
export function createIndexedFax(index: number, fields: Partial<Fax> = {}): Fax {
  const receivedAt = new Date(SETUP_TIME + index * 1000).toISOString();
  return createFax({ id: createId(index), receivedAt, ...fields });
}

export function createOutboundFields(toNumber: string, idempotencyKey: string): Partial<Fax> {
  const createdAt = new Date().toISOString();
  return {
    direction: 'out',
    remoteNumber: toNumber,
    receivedAt: createdAt,
    status: 'NewlySent',
    category: 'NewlySent',
    outbound: {
      toNumber,
      coverText: null,
      attachmentNames: [],
      providerJobId: null,
      error: null,
      createdAt,
      recipientName: '',
      recipientOrganisation: '',
      sentBy: MEMBER_ID,
      sentByName: OWNER.displayName,
      replyToFaxIds: [],
      bulkBatchId: null,
      isUnconfirmed: false,
      isCancelRequested: false,
      idempotencyKey,
    },
  };
}
