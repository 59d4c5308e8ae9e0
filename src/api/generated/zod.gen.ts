// @ts-nocheck

import * as z from 'zod';

export const zErrorCode = z.enum([
    'malformed',
    'unauthenticated',
    'subscription_required',
    'forbidden',
    'no_workspace',
    'not_found',
    'conflict',
    'already_replied',
    'already_assigned',
    'unconfirmed_send',
    'credentials',
    'protected_number',
    'too_large',
    'invalid',
    'unreadable_document',
    'rate_limited',
    'unavailable',
    'internal'
]);

export const zError = z.object({
    code: zErrorCode,
    message: z.string(),
    field: z.string().optional()
});

export const zSignInRequest = z.object({
    email: z.string().max(254)
});

/**
 * Either the link's token, or the address and its 8-digit code.
 */
export const zSignInVerification = z.object({
    token: z.string().max(200).optional(),
    email: z.string().max(254).optional(),
    code: z.string().max(32).optional()
});

export const zSession = z.object({
    token: z.string()
});

export const zAccount = z.object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string()
});

export const zAccountUpdate = z.object({
    displayName: z.string().min(1).max(60)
});

export const zInvitation = z.object({
    id: z.uuid(),
    workspaceName: z.string(),
    ownerName: z.string()
});

export const zRole = z.enum(['owner', 'member']);

export const zMember = z.object({
    id: z.uuid(),
    workspaceId: z.uuid(),
    accountId: z.uuid().nullable(),
    role: zRole,
    invitedEmail: z.string(),
    displayName: z.string(),
    joinedAt: z.iso.datetime({ offset: true }).nullable()
});

export const zMemberInvitation = z.object({
    email: z.string().max(254)
});

export const zOwnerUpdate = z.object({
    memberId: z.uuid()
});

export const zWorkspace = z.object({
    id: z.uuid(),
    name: z.string(),
    timeZone: z.string(),
    faxNumber: z.string(),
    appId: z.string(),
    userId: z.string(),
    ownerId: z.uuid(),
    createdAt: z.iso.datetime({ offset: true }),
    isCredentialRefused: z.boolean(),
    lastCheckedAt: z.iso.datetime({ offset: true }).nullable(),
    webhookUrl: z.string().optional()
});

export const zCredentials = z.object({
    appId: z.string().min(1).max(200),
    apiKey: z.string().min(1).max(500),
    userId: z.string().min(1).max(200),
    faxNumber: z.string().min(1).max(64)
});

export const zWorkspaceCreation = z.object({
    appId: z.string().min(1).max(200),
    apiKey: z.string().min(1).max(500),
    userId: z.string().min(1).max(200),
    faxNumber: z.string().min(1).max(64),
    name: z.string().min(1).max(80).optional(),
    timeZone: z.string().optional()
});

export const zWorkspaceUpdate = z.object({
    name: z.string().min(1).max(80).optional(),
    timeZone: z.string().optional()
});

export const zDownloadFormat = z.enum(['pdf', 'tiff']);

export const zSwipeAction = z.enum([
    'fax',
    'call',
    'text',
    'archive',
    'hide',
    'spam',
    'assign',
    'mark_new'
]);

/**
 * `swipeActions`, `favouriteCountries`, `contactsMatching` and `notificationsEnabled` are stored per member.
 */
export const zSettings = z.object({
    workspaceId: z.uuid(),
    downloadsEnabled: z.boolean(),
    downloadFormat: zDownloadFormat,
    swipeActions: z.array(zSwipeAction),
    coverSheetText: z.string(),
    smsTemplate: z.string(),
    favouriteCountries: z.array(z.string()),
    contactsMatching: z.boolean(),
    notificationsEnabled: z.boolean()
});

export const zSettingsUpdate = z.object({
    downloadsEnabled: z.boolean().optional(),
    downloadFormat: zDownloadFormat.optional(),
    swipeActions: z.array(zSwipeAction).max(4).optional(),
    coverSheetText: z.string().max(1000).optional(),
    smsTemplate: z.string().max(300).optional(),
    favouriteCountries: z.array(z.string()).max(7).optional(),
    contactsMatching: z.boolean().optional(),
    notificationsEnabled: z.boolean().optional()
});

export const zSubscriptionPhase = z.enum([
    'none',
    'trial',
    'active',
    'expired'
]);

/**
 * The workspace owner's subscription, or the account's own without a workspace.
 */
export const zSubscriptionState = z.object({
    accountId: z.uuid(),
    state: zSubscriptionPhase,
    trialEndsAt: z.iso.datetime({ offset: true }).nullable(),
    periodEndsAt: z.iso.datetime({ offset: true }).nullable(),
    isCancelled: z.boolean(),
    productId: z.string()
});

/**
 * `member` and `workspace` are absent until the account creates or joins a workspace.
 */
export const zProfile = z.object({
    account: zAccount,
    member: zMember.optional(),
    workspace: zWorkspace.optional(),
    subscription: zSubscriptionState,
    invitations: z.array(zInvitation),
    isPushAvailable: z.boolean()
});

export const zDevicePlatform = z.enum(['ios', 'android']);

export const zDeviceRegistration = z.object({
    token: z.string().min(1).max(4096),
    platform: zDevicePlatform
});

export const zFaxDirection = z.enum(['in', 'out']);

export const zFaxStatus = z.enum([
    'New',
    'Viewed',
    'Replied',
    'NewlySent',
    'Transmitting',
    'Completed',
    'Failed'
]);

export const zFaxCategory = z.enum([
    'NoAction',
    'RepliedFax',
    'RepliedPhone',
    'RepliedText',
    'NewlySent',
    'Transmitting',
    'Completed',
    'Spam'
]);

/**
 * Only the `sent` filters list outbound faxes. `all`, `new`, `awaiting_reply` and `mine` leave out archived and hidden faxes, and `sent_failed` archived ones.
 */
export const zFaxFilter = z.enum([
    'all',
    'new',
    'awaiting_reply',
    'mine',
    'spam',
    'archived',
    'hidden',
    'sent',
    'sent_in_progress',
    'sent_completed',
    'sent_failed'
]);

export const zReplyMethod = z.enum([
    'fax',
    'phone',
    'text'
]);

/**
 * Clockwise degrees: 0, 90, 180 or 270.
 */
export const zRotation = z.int();

export const zPageRotation = z.object({
    pageNumber: z.int(),
    degrees: z.int()
});

export const zRotationUpdate = z.object({
    degrees: zRotation
});

export const zReplyPresence = z.object({
    memberId: z.uuid(),
    expiresAt: z.iso.datetime({ offset: true })
});

export const zSearchMatch = z.object({
    pageNumber: z.int().nullable(),
    excerpt: z.string(),
    matchedWords: z.array(z.string())
});

/**
 * Present on a fax whose direction is `out`.
 */
export const zOutboundFax = z.object({
    toNumber: z.string(),
    coverText: z.string().nullable(),
    attachmentNames: z.array(z.string()),
    providerJobId: z.string().nullable(),
    error: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    recipientName: z.string(),
    recipientOrganisation: z.string(),
    sentBy: z.uuid(),
    sentByName: z.string(),
    replyToFaxIds: z.array(z.uuid()),
    bulkBatchId: z.uuid().nullable(),
    isUnconfirmed: z.boolean(),
    isCancelRequested: z.boolean(),
    idempotencyKey: z.uuid().nullable()
});

/**
 * Each count stops at 100.
 */
export const zFaxCounts = z.object({
    new: z.int(),
    awaitingReply: z.int(),
    mine: z.int(),
    spam: z.int(),
    archived: z.int(),
    hidden: z.int(),
    sentInProgress: z.int(),
    sentFailed: z.int()
});

/**
 * `status` is `Viewed`, which applies only to a New fax, or `New`, which applies only to a Viewed one. `category` sets a manual category; `Spam` also hides the fax, and leaving `Spam` shows it. `categoryManual: false` returns to the category of the last reply, or `NoAction`. An outbound fax's category cannot be changed.
 */
export const zFaxUpdate = z.object({
    status: zFaxStatus.optional(),
    category: zFaxCategory.optional(),
    categoryManual: z.boolean().optional(),
    archived: z.boolean().optional(),
    hidden: z.boolean().optional(),
    organisation: z.string().max(200).optional()
});

export const zAssigneeUpdate = z.object({
    assigneeId: z.uuid().nullable(),
    expectedAssigneeId: z.uuid().nullable()
});

export const zReplyEvent = z.object({
    id: z.uuid(),
    faxId: z.uuid(),
    method: zReplyMethod,
    byMember: z.uuid(),
    byMemberName: z.string(),
    at: z.iso.datetime({ offset: true }),
    outboundFaxId: z.uuid().nullable(),
    bulkBatchId: z.uuid().nullable(),
    isFailed: z.boolean()
});

export const zFax = z.object({
    id: z.uuid(),
    workspaceId: z.uuid(),
    providerFaxId: z.string(),
    direction: zFaxDirection,
    remoteNumber: z.string(),
    stationId: z.string(),
    pages: z.int(),
    receivedAt: z.iso.datetime({ offset: true }),
    status: zFaxStatus,
    category: zFaxCategory,
    categoryManual: z.boolean(),
    archived: z.boolean(),
    hidden: z.boolean(),
    viewedBy: z.uuid().nullable(),
    updatedAt: z.iso.datetime({ offset: true }),
    version: z.int(),
    assigneeId: z.uuid().nullable(),
    pageRotations: z.array(zPageRotation),
    replyPresences: z.array(zReplyPresence),
    lastReply: zReplyEvent.optional(),
    outbound: zOutboundFax.optional(),
    match: zSearchMatch.optional()
});

/**
 * A list fills `nextCursor`; a sync fills `deletedFaxIds`, `isReset` and `isWorkspaceChanged`.
 */
export const zFaxList = z.object({
    faxes: z.array(zFax),
    nextCursor: z.string().nullable(),
    syncCursor: z.string(),
    deletedFaxIds: z.array(z.uuid()),
    isReset: z.boolean(),
    isWorkspaceChanged: z.boolean(),
    providerStaleSince: z.iso.datetime({ offset: true }).nullable()
});

/**
 * `method` is `phone` or `text`.
 */
export const zReplyLog = z.object({
    method: zReplyMethod,
    at: z.iso.datetime({ offset: true }).optional()
});

export const zNoteCreation = z.object({
    text: z.string().min(1).max(2000)
});

export const zNote = z.object({
    id: z.uuid(),
    faxId: z.uuid(),
    text: z.string(),
    byMember: z.uuid(),
    at: z.iso.datetime({ offset: true })
});

export const zAuditEventKind = z.enum([
    'received',
    'viewed',
    'marked_new',
    'archived',
    'unarchived',
    'hidden',
    'shown',
    'category_changed',
    'page_rotated',
    'deleted',
    'replied',
    'reply_failed',
    'marked_spam',
    'unmarked_spam',
    'spam_number_added',
    'spam_number_removed',
    'exclusion_added',
    'exclusion_removed',
    'assigned',
    'unassigned',
    'noted',
    'sender_named',
    'sender_removed',
    'send_queued',
    'send_completed',
    'send_failed',
    'send_cancelled',
    'send_retried',
    'forwarded',
    'downloaded',
    'exported'
]);

export const zAuditEventGroup = z.enum([
    'replies',
    'status',
    'spam',
    'team',
    'sending',
    'downloads'
]);

export const zAuditEvent = z.object({
    id: z.uuid(),
    kind: zAuditEventKind,
    at: z.iso.datetime({ offset: true }),
    actorId: z.uuid().nullable(),
    actorName: z.string(),
    faxId: z.uuid().nullable(),
    remoteNumber: z.string(),
    pages: z.int(),
    method: zReplyMethod.optional(),
    category: zFaxCategory.optional(),
    detail: z.string(),
    outboundFaxId: z.uuid().nullable(),
    bulkBatchId: z.uuid().nullable(),
    noteText: z.string().optional()
});

export const zAuditEventList = z.object({
    events: z.array(zAuditEvent),
    nextCursor: z.string().nullable()
});

export const zDeletedFaxLog = z.object({
    id: z.uuid(),
    workspaceId: z.uuid(),
    providerFaxId: z.string(),
    direction: zFaxDirection,
    remoteNumber: z.string(),
    receivedAt: z.iso.datetime({ offset: true }),
    pages: z.int(),
    category: zFaxCategory,
    deletedBy: z.uuid(),
    deletedByName: z.string(),
    deletedAt: z.iso.datetime({ offset: true })
});

export const zSpamNumber = z.object({
    id: z.uuid(),
    workspaceId: z.uuid(),
    number: z.string(),
    addedBy: z.uuid(),
    at: z.iso.datetime({ offset: true }),
    spamFaxCount: z.int()
});

export const zSpamNumberCreation = z.object({
    number: z.string().min(1).max(64),
    organisation: z.string().max(200).optional()
});

export const zExclusionEntry = z.object({
    id: z.uuid(),
    workspaceId: z.uuid(),
    number: z.string().nullable(),
    organisation: z.string().nullable(),
    organisationNumbers: z.array(z.string()),
    spamFaxCount: z.int()
});

/**
 * Either `number` or `organisation`.
 */
export const zExclusionCreation = z.object({
    number: z.string().min(1).max(64).optional(),
    organisation: z.string().min(1).max(200).optional(),
    organisationNumbers: z.array(z.string()).max(1000).optional()
});

export const zSpamRestoration = z.object({
    numbers: z.array(z.string()).min(1).max(1001)
});

export const zSender = z.object({
    number: z.string(),
    name: z.string(),
    organisation: z.string(),
    voiceNumber: z.string().nullable(),
    replyFaxNumber: z.string().nullable()
});

/**
 * `name` or `organisation` must not be empty.
 */
export const zSenderUpdate = z.object({
    name: z.string().max(100),
    organisation: z.string().max(200),
    voiceNumber: z.string().min(1).max(64).optional(),
    replyFaxNumber: z.string().min(1).max(64).optional()
});

export const zMarkKind = z.enum([
    'signature',
    'text',
    'tick'
]);

/**
 * The box is in fractions of the rotated page, from its top left. Text is one left-aligned line of Roboto at 0.8 of the box's height.
 */
export const zMark = z.object({
    kind: zMarkKind,
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
    text: z.string().min(1).max(200).optional(),
    strokes: z.array(z.array(z.number())).min(1).max(200).optional()
});

export const zSourcePage = z.object({
    pageNumber: z.int(),
    rotation: zRotation,
    marks: z.array(zMark).max(100)
});

/**
 * The pages are the cover sheet, then `sourcePages`, then `attachments`. At least one is required.
 */
export const zOutboundFaxForm = z.object({
    toNumber: z.string().min(1).max(64),
    coverText: z.string().max(1000).optional(),
    attachments: z.array(z.string()).max(10).optional(),
    replyToFaxId: z.uuid().optional(),
    seenVersion: z.int().optional(),
    recipientName: z.string().max(200).optional(),
    recipientOrganisation: z.string().max(200).optional(),
    sourceFaxId: z.uuid().optional(),
    sourcePages: z.array(zSourcePage).min(1).max(500).optional()
});

export const zOutboundPreview = z.object({
    id: z.uuid(),
    pages: z.int()
});

export const zOutboundRetry = z.object({
    toNumber: z.string().min(1).max(64).optional(),
    isDuplicateAccepted: z.boolean().optional()
});

/**
 * A fact that the provider did not report is null.
 */
export const zDeliveryConfirmation = z.object({
    faxId: z.uuid(),
    fromName: z.string(),
    fromNumber: z.string(),
    toNumber: z.string(),
    stationId: z.string().nullable(),
    completedAt: z.iso.datetime({ offset: true }).nullable(),
    timeZone: z.string(),
    durationSeconds: z.int().nullable(),
    pages: z.int(),
    providerFaxId: z.string(),
    sentByName: z.string(),
    documentSha256: z.string()
});

export const zRecipient = z.object({
    number: z.string(),
    name: z.string(),
    organisation: z.string(),
    isKnown: z.boolean()
});

export const zBulkRecipient = z.object({
    faxId: z.uuid(),
    toNumber: z.string().min(1).max(64).optional(),
    name: z.string().max(200).optional(),
    organisation: z.string().max(200).optional()
});

export const zBulkReplyCreation = z.object({
    faxIds: z.array(z.uuid()).min(2).max(50),
    coverText: z.string().min(1).max(1000),
    recipients: z.array(zBulkRecipient).max(50).optional(),
    seenVersion: z.int().optional()
});

export const zBulkBatchState = z.enum([
    'queued',
    'sending',
    'done',
    'partial'
]);

export const zBulkBatch = z.object({
    id: z.uuid(),
    createdBy: z.uuid(),
    coverText: z.string(),
    faxIds: z.array(z.uuid()),
    state: zBulkBatchState,
    createdAt: z.iso.datetime({ offset: true }),
    outboundFaxes: z.array(zFax)
});

export const zBulletinKind = z.enum([
    'update',
    'promo',
    'support',
    'guide'
]);

export const zBulletin = z.object({
    id: z.uuid(),
    title: z.string(),
    body: z.string(),
    kind: zBulletinKind,
    publishedAt: z.iso.datetime({ offset: true }),
    isRead: z.boolean()
});

export const zSupportTopic = z.enum(['support', 'sales']);

export const zSupportRegion = z.enum([
    'americas',
    'europe',
    'middle_east_africa',
    'asia_pacific'
]);

export const zSupportMessageCreation = z.object({
    topic: zSupportTopic,
    region: zSupportRegion,
    body: z.string().min(1).max(4000)
});

export const zSupportMessage = z.object({
    id: z.uuid(),
    accountId: z.uuid(),
    topic: zSupportTopic,
    region: zSupportRegion,
    body: z.string(),
    sentAt: z.iso.datetime({ offset: true }),
    delivered: z.boolean(),
    isFailed: z.boolean()
});

export const zBillingEvent = z.object({
    accountId: z.uuid(),
    productId: z.string().min(1).max(200),
    periodEndsAt: z.iso.datetime({ offset: true }),
    isCancelled: z.boolean(),
    occurredAt: z.iso.datetime({ offset: true })
});

export const zMemberList = z.object({
    members: z.array(zMember)
});

export const zReplyEventList = z.object({
    replyEvents: z.array(zReplyEvent)
});

export const zSpamNumberList = z.object({
    spamNumbers: z.array(zSpamNumber)
});

export const zExclusionList = z.object({
    entries: z.array(zExclusionEntry)
});

export const zSenderList = z.object({
    senders: z.array(zSender)
});

export const zRecipientList = z.object({
    recipients: z.array(zRecipient)
});

export const zBulletinList = z.object({
    bulletins: z.array(zBulletin)
});

export const zSupportMessageList = z.object({
    messages: z.array(zSupportMessage)
});

export const zDeletedFaxList = z.object({
    entries: z.array(zDeletedFaxLog),
    nextCursor: z.string().nullable()
});

export const zId = z.uuid();

/**
 * From 1.
 */
export const zPageNumber = z.int();

/**
 * E.164.
 */
export const zNumber = z.string();

/**
 * A repeat with the same key returns the first result.
 */
export const zIdempotencyKey = z.uuid();

/**
 * The previous page's `nextCursor`.
 */
export const zCursor = z.string();

export const zEventGroup = zAuditEventGroup;

export const zActorId = z.uuid();

/**
 * Inclusive.
 */
export const zFrom = z.iso.datetime({ offset: true });

/**
 * Exclusive.
 */
export const zTo = z.iso.datetime({ offset: true });

export const zRequestSignInBody = zSignInRequest;

export const zGetSignInPageQuery = z.object({
    token: z.string()
});

/**
 * HTML.
 */
export const zGetSignInPageResponse = z.string();

export const zVerifySignInBody = zSignInVerification;

/**
 * OK.
 */
export const zVerifySignInResponse = zSession;

/**
 * OK.
 */
export const zSignOutResponse = z.void();

/**
 * OK.
 */
export const zDeleteAccountResponse = z.void();

/**
 * OK.
 */
export const zGetProfileResponse = zProfile;

export const zUpdateAccountBody = zAccountUpdate;

/**
 * OK.
 */
export const zUpdateAccountResponse = zProfile;

export const zRegisterDeviceBody = zDeviceRegistration;

/**
 * OK.
 */
export const zRegisterDeviceResponse = z.void();

export const zCreateWorkspaceBody = zWorkspaceCreation;

/**
 * OK.
 */
export const zCreateWorkspaceResponse = zWorkspace;

/**
 * OK.
 */
export const zCloseWorkspaceResponse = z.void();

export const zUpdateWorkspaceBody = zWorkspaceUpdate;

/**
 * OK.
 */
export const zUpdateWorkspaceResponse = zWorkspace;

export const zUpdateCredentialsBody = zCredentials;

/**
 * OK.
 */
export const zUpdateCredentialsResponse = zWorkspace;

export const zTransferOwnershipBody = zOwnerUpdate;

/**
 * OK.
 */
export const zTransferOwnershipResponse = z.void();

/**
 * OK.
 */
export const zListMembersResponse = zMemberList;

export const zInviteMemberBody = zMemberInvitation;

/**
 * OK.
 */
export const zInviteMemberResponse = zMember;

export const zRemoveMemberPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zRemoveMemberResponse = z.void();

export const zResendInvitationPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zResendInvitationResponse = z.void();

export const zAcceptInvitationPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zAcceptInvitationResponse = zProfile;

export const zDeclineInvitationPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zDeclineInvitationResponse = zProfile;

/**
 * OK.
 */
export const zGetSettingsResponse = zSettings;

export const zUpdateSettingsBody = zSettingsUpdate;

/**
 * OK.
 */
export const zUpdateSettingsResponse = zSettings;

/**
 * OK.
 */
export const zGetSubscriptionResponse = zSubscriptionState;

/**
 * OK.
 */
export const zStartTrialResponse = zSubscriptionState;

/**
 * OK.
 */
export const zCancelSubscriptionResponse = zSubscriptionState;

export const zReceiveBillingEventBody = zBillingEvent;

/**
 * OK.
 */
export const zReceiveBillingEventResponse = z.void();

export const zListFaxesQuery = z.object({
    filter: zFaxFilter.optional(),
    query: z.string().max(200).optional(),
    numbers: z.array(z.string()).max(100).optional(),
    remoteNumber: z.string().optional(),
    cursor: z.string().optional(),
    since: z.string().optional(),
    timeoutSeconds: z.int().gte(0).lte(10).optional()
});

/**
 * OK.
 */
export const zListFaxesResponse = zFaxList;

/**
 * OK.
 */
export const zGetFaxCountsResponse = zFaxCounts;

export const zReceiveProviderWebhookPath = z.object({
    secret: z.string()
});

/**
 * OK.
 */
export const zReceiveProviderWebhookResponse = z.record(z.string(), z.unknown());

export const zDeleteFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zDeleteFaxResponse = z.void();

export const zGetFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zGetFaxResponse = zFax;

export const zUpdateFaxBody = zFaxUpdate;

export const zUpdateFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zUpdateFaxResponse = zFax;

export const zGetFaxPagePath = z.object({
    id: z.uuid(),
    pageNumber: z.int()
});

/**
 * PNG.
 */
export const zGetFaxPageResponse = z.string();

export const zRotateFaxPageBody = zRotationUpdate;

export const zRotateFaxPagePath = z.object({
    id: z.uuid(),
    pageNumber: z.int()
});

/**
 * OK.
 */
export const zRotateFaxPageResponse = zFax;

export const zGetFaxThumbnailPath = z.object({
    id: z.uuid()
});

/**
 * PNG.
 */
export const zGetFaxThumbnailResponse = z.string();

export const zDownloadFaxPath = z.object({
    id: z.uuid()
});

/**
 * PDF or TIFF.
 */
export const zDownloadFaxResponse = z.string();

export const zGetFaxTimelinePath = z.object({
    id: z.uuid()
});

export const zGetFaxTimelineQuery = z.object({
    cursor: z.string().optional()
});

/**
 * OK.
 */
export const zGetFaxTimelineResponse = zAuditEventList;

export const zListRepliesPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zListRepliesResponse = zReplyEventList;

export const zLogReplyBody = zReplyLog;

export const zLogReplyHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

export const zLogReplyPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zLogReplyResponse = zReplyEvent;

export const zCreateNoteBody = zNoteCreation;

export const zCreateNoteHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

export const zCreateNotePath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zCreateNoteResponse = zNote;

export const zAssignFaxBody = zAssigneeUpdate;

export const zAssignFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zAssignFaxResponse = zFax;

export const zEndReplyPresencePath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zEndReplyPresenceResponse = z.void();

export const zStartReplyPresencePath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zStartReplyPresenceResponse = z.void();

export const zSendFaxBody = zOutboundFaxForm;

export const zSendFaxHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

/**
 * OK.
 */
export const zSendFaxResponse = zFax;

export const zCancelOutboundFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zCancelOutboundFaxResponse = zFax;

export const zRetryOutboundFaxBody = zOutboundRetry;

export const zRetryOutboundFaxHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

export const zRetryOutboundFaxPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zRetryOutboundFaxResponse = zFax;

export const zGetDeliveryConfirmationPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zGetDeliveryConfirmationResponse = zDeliveryConfirmation;

export const zDownloadDeliveryConfirmationPath = z.object({
    id: z.uuid()
});

/**
 * PDF.
 */
export const zDownloadDeliveryConfirmationResponse = z.string();

export const zCreateOutboundPreviewBody = zOutboundFaxForm;

/**
 * OK.
 */
export const zCreateOutboundPreviewResponse = zOutboundPreview;

export const zGetOutboundPreviewPagePath = z.object({
    id: z.uuid(),
    pageNumber: z.int()
});

/**
 * PNG.
 */
export const zGetOutboundPreviewPageResponse = z.string();

export const zCreateBulkReplyBody = zBulkReplyCreation;

export const zCreateBulkReplyHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

/**
 * OK.
 */
export const zCreateBulkReplyResponse = zBulkBatch;

export const zGetBulkReplyPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zGetBulkReplyResponse = zBulkBatch;

/**
 * OK.
 */
export const zListRecentRecipientsResponse = zRecipientList;

export const zGetRecipientPath = z.object({
    number: z.string()
});

/**
 * OK.
 */
export const zGetRecipientResponse = zRecipient;

/**
 * OK.
 */
export const zListSendersResponse = zSenderList;

export const zDeleteSenderPath = z.object({
    number: z.string()
});

/**
 * OK.
 */
export const zDeleteSenderResponse = z.void();

export const zSaveSenderBody = zSenderUpdate;

export const zSaveSenderPath = z.object({
    number: z.string()
});

/**
 * OK.
 */
export const zSaveSenderResponse = zSender;

/**
 * OK.
 */
export const zListSpamNumbersResponse = zSpamNumberList;

export const zAddSpamNumberBody = zSpamNumberCreation;

/**
 * OK.
 */
export const zAddSpamNumberResponse = zSpamNumber;

export const zRemoveSpamNumberPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zRemoveSpamNumberResponse = z.void();

/**
 * OK.
 */
export const zListExclusionsResponse = zExclusionList;

export const zAddExclusionBody = zExclusionCreation;

/**
 * OK.
 */
export const zAddExclusionResponse = zExclusionEntry;

export const zRemoveExclusionPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zRemoveExclusionResponse = z.void();

export const zRestoreSpamFaxesBody = zSpamRestoration;

/**
 * OK.
 */
export const zRestoreSpamFaxesResponse = z.void();

export const zListActivityQuery = z.object({
    group: zAuditEventGroup.optional(),
    actorId: z.uuid().optional(),
    from: z.iso.datetime({ offset: true }).optional(),
    to: z.iso.datetime({ offset: true }).optional(),
    cursor: z.string().optional()
});

/**
 * OK.
 */
export const zListActivityResponse = zAuditEventList;

export const zExportActivityQuery = z.object({
    group: zAuditEventGroup.optional(),
    actorId: z.uuid().optional(),
    from: z.iso.datetime({ offset: true }).optional(),
    to: z.iso.datetime({ offset: true }).optional()
});

/**
 * CSV.
 */
export const zExportActivityResponse = z.string();

export const zListDeletedFaxesQuery = z.object({
    actorId: z.uuid().optional(),
    from: z.iso.datetime({ offset: true }).optional(),
    to: z.iso.datetime({ offset: true }).optional(),
    cursor: z.string().optional()
});

/**
 * OK.
 */
export const zListDeletedFaxesResponse = zDeletedFaxList;

export const zExportDeletedFaxesQuery = z.object({
    actorId: z.uuid().optional(),
    from: z.iso.datetime({ offset: true }).optional(),
    to: z.iso.datetime({ offset: true }).optional()
});

/**
 * CSV.
 */
export const zExportDeletedFaxesResponse = z.string();

/**
 * OK.
 */
export const zListBulletinsResponse = zBulletinList;

export const zMarkBulletinReadPath = z.object({
    id: z.uuid()
});

/**
 * OK.
 */
export const zMarkBulletinReadResponse = z.void();

/**
 * OK.
 */
export const zListSupportMessagesResponse = zSupportMessageList;

export const zSendSupportMessageBody = zSupportMessageCreation;

export const zSendSupportMessageHeaders = z.object({
    'Idempotency-Key': z.uuid()
});

/**
 * OK.
 */
export const zSendSupportMessageResponse = zSupportMessage;
