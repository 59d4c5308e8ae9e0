import type { Fax, Profile, Settings } from '../../src/api';

export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const MEMBER_ID = createId(900_001);
export const TEAMMATE_ID = createId(900_002);
const WORKSPACE_ID = createId(900_003);
const ACCOUNT_ID = createId(900_004);
const SETUP_TIME = '2020-01-01T00:00:00Z';

export function createProfile(memberId = MEMBER_ID): Profile {
  return {
    account: { id: ACCOUNT_ID, email: 'dana@example.com', displayName: 'Dana' },
    member: {
      id: memberId,
      workspaceId: WORKSPACE_ID,
      accountId: ACCOUNT_ID,
      role: 'owner',
      invitedEmail: 'dana@example.com',
      displayName: 'Dana',
      joinedAt: SETUP_TIME,
    },
    workspace: {
      id: WORKSPACE_ID,
      name: 'Northgate Imaging',
      timeZone: 'UTC',
      faxNumber: '+14155550100',
      appId: 'app',
      userId: 'user',
      ownerId: ACCOUNT_ID,
      createdAt: SETUP_TIME,
      isCredentialRefused: false,
      lastCheckedAt: null,
    },
    subscription: {
      accountId: ACCOUNT_ID,
      state: 'active',
      trialEndsAt: null,
      periodEndsAt: null,
      isCancelled: false,
      productId: 'monthly',
    },
    invitations: [],
    isPushAvailable: false,
  };
}

export const SETTINGS: Settings = {
  workspaceId: WORKSPACE_ID,
  downloadsEnabled: false,
  downloadFormat: 'pdf',
  swipeActions: [],
  coverSheetText: '',
  smsTemplate: '',
  favouriteCountries: [],
  contactsMatching: true,
  notificationsEnabled: true,
};

/** A higher `index` gives a newer fax. */
export function createFax(index: number, fields: Partial<Fax> = {}): Fax {
  return {
    id: createId(index),
    workspaceId: WORKSPACE_ID,
    providerFaxId: String(index),
    direction: 'in',
    remoteNumber: '+16285550177',
    stationId: '',
    pages: 1,
    receivedAt: new Date(Date.parse(SETUP_TIME) + index * 1000).toISOString(),
    status: 'New',
    category: 'NoAction',
    categoryManual: false,
    archived: false,
    hidden: false,
    viewedBy: null,
    updatedAt: SETUP_TIME,
    version: 1,
    assigneeId: null,
    pageRotations: [],
    replyPresences: [],
    ...fields,
  };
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
      sentByName: 'Dana',
      replyToFaxIds: [],
      bulkBatchId: null,
      isUnconfirmed: false,
      isCancelRequested: false,
      idempotencyKey,
    },
  };
}
