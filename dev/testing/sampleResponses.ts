import type { Fax, FaxList, Member, Profile, Settings } from '../../src/api';
import type { StubRoutes } from './stubApi';

const CREATED_AT = '2026-01-05T09:00:00Z';

/** Returns a valid UUID that ends in `index`. */
export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const WORKSPACE_ID = createId(9001);
const ACCOUNT_ID = createId(9002);

export const OWNER: Member = {
  id: createId(9003),
  workspaceId: WORKSPACE_ID,
  accountId: ACCOUNT_ID,
  role: 'owner',
  invitedEmail: 'maya@northgate.example',
  displayName: 'Maya Chen',
  joinedAt: CREATED_AT,
};

export const OWNER_PROFILE: Profile = {
  account: { id: ACCOUNT_ID, email: OWNER.invitedEmail, displayName: OWNER.displayName },
  member: OWNER,
  workspace: {
    id: WORKSPACE_ID,
    name: 'Northgate Imaging',
    timeZone: 'America/Los_Angeles',
    faxNumber: '+14155550100',
    appId: 'northgate-app',
    userId: 'northgate-frontdesk',
    ownerId: ACCOUNT_ID,
    createdAt: CREATED_AT,
    isCredentialRefused: false,
    lastCheckedAt: CREATED_AT,
  },
  subscription: {
    accountId: ACCOUNT_ID,
    state: 'active',
    trialEndsAt: null,
    periodEndsAt: '2099-01-05T09:00:00Z',
    isCancelled: false,
    productId: 'faxroom.team.monthly',
  },
  invitations: [],
  isPushAvailable: true,
};

export const SETTINGS: Settings = {
  workspaceId: WORKSPACE_ID,
  downloadsEnabled: false,
  downloadFormat: 'pdf',
  swipeActions: ['fax', 'call', 'text', 'archive'],
  coverSheetText: 'Hello {sender}, thank you for your fax of {date}.',
  smsTemplate: 'Got it, {org}',
  favouriteCountries: [],
  contactsMatching: true,
  notificationsEnabled: true,
};

/** A New fax from Imani Okafor, who is in the fake address book. */
export function createFax(changes: Partial<Fax> = {}): Fax {
  const now = new Date().toISOString();
  return {
    id: createId(1),
    workspaceId: WORKSPACE_ID,
    providerFaxId: 'provider-1',
    direction: 'in',
    remoteNumber: '+14155550142',
    stationId: '',
    pages: 3,
    receivedAt: now,
    status: 'New',
    category: 'NoAction',
    categoryManual: false,
    archived: false,
    hidden: false,
    viewedBy: null,
    updatedAt: now,
    version: 1,
    assigneeId: null,
    pageRotations: [],
    replyPresences: [],
    ...changes,
  };
}

export function createFaxList(faxes: Fax[] = []): FaxList {
  return {
    faxes,
    nextCursor: null,
    syncCursor: '1',
    deletedFaxIds: [],
    isReset: false,
    isWorkspaceChanged: false,
    providerStaleSince: null,
  };
}

/** An empty, subscribed workspace, as its owner sees it. */
export const DEFAULT_ROUTES: StubRoutes = {
  'GET /me': OWNER_PROFILE,
  'GET /members': { members: [OWNER] },
  'GET /settings': SETTINGS,
  'GET /senders': { senders: [] },
  'GET /bulletins': { bulletins: [] },
  'GET /faxes': createFaxList(),
  'GET /fax-counts': {
    new: 0,
    awaitingReply: 0,
    mine: 0,
    spam: 0,
    archived: 0,
    hidden: 0,
    sentInProgress: 0,
    sentFailed: 0,
  },
  'PUT /device': null,
  'DELETE /auth/session': null,
};
