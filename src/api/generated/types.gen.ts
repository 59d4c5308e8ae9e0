// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type ErrorCode = 'malformed' | 'unauthenticated' | 'subscription_required' | 'forbidden' | 'no_workspace' | 'not_found' | 'conflict' | 'already_replied' | 'already_assigned' | 'unconfirmed_send' | 'credentials' | 'protected_number' | 'too_large' | 'invalid' | 'unreadable_document' | 'rate_limited' | 'unavailable' | 'internal';

export type Error = {
    code: ErrorCode;
    /**
     * Written for the user.
     */
    message: string;
    /**
     * The request field at fault.
     */
    field?: string;
};

export type SignInRequest = {
    email: string;
};

/**
 * Either the link's token, or the address and its 8-digit code.
 */
export type SignInVerification = {
    token?: string;
    email?: string;
    code?: string;
};

export type Session = {
    /**
     * Bearer token.
     */
    token: string;
};

export type Account = {
    id: string;
    email: string;
    displayName: string;
};

export type AccountUpdate = {
    displayName: string;
};

export type Invitation = {
    id: string;
    workspaceName: string;
    ownerName: string;
};

/**
 * `member` and `workspace` are absent until the account creates or joins a workspace.
 */
export type Profile = {
    account: Account;
    member?: Member;
    workspace?: Workspace;
    subscription: SubscriptionState;
    invitations: Array<Invitation>;
    /**
     * Whether the server has a push gateway.
     */
    isPushAvailable: boolean;
};

export type Role = 'owner' | 'member';

export type Member = {
    id: string;
    workspaceId: string;
    accountId: string | null;
    role: Role;
    invitedEmail: string;
    /**
     * Empty while the invitation is pending.
     */
    displayName: string;
    /**
     * Null while the invitation is pending.
     */
    joinedAt: string | null;
};

export type MemberInvitation = {
    email: string;
};

export type OwnerUpdate = {
    memberId: string;
};

export type Workspace = {
    id: string;
    name: string;
    /**
     * IANA name.
     */
    timeZone: string;
    faxNumber: string;
    appId: string;
    userId: string;
    /**
     * Account ID.
     */
    ownerId: string;
    createdAt: string;
    isCredentialRefused: boolean;
    /**
     * The last successful poll of the provider.
     */
    lastCheckedAt: string | null;
    /**
     * Present for the owner.
     */
    webhookUrl?: string;
};

export type Credentials = {
    appId: string;
    apiKey: string;
    userId: string;
    /**
     * With its country code.
     */
    faxNumber: string;
};

export type WorkspaceCreation = {
    appId: string;
    apiKey: string;
    userId: string;
    /**
     * With its country code.
     */
    faxNumber: string;
    name?: string;
    /**
     * IANA name. Defaults to UTC.
     */
    timeZone?: string;
};

export type WorkspaceUpdate = {
    name?: string;
    timeZone?: string;
};

export type DownloadFormat = 'pdf' | 'tiff';

export type SwipeAction = 'fax' | 'call' | 'text' | 'archive' | 'hide' | 'spam' | 'assign' | 'mark_new';

/**
 * `swipeActions`, `favouriteCountries`, `contactsMatching` and `notificationsEnabled` are stored per member.
 */
export type Settings = {
    workspaceId: string;
    downloadsEnabled: boolean;
    downloadFormat: DownloadFormat;
    swipeActions: Array<SwipeAction>;
    coverSheetText: string;
    smsTemplate: string;
    favouriteCountries: Array<string>;
    contactsMatching: boolean;
    notificationsEnabled: boolean;
};

export type SettingsUpdate = {
    downloadsEnabled?: boolean;
    downloadFormat?: DownloadFormat;
    swipeActions?: Array<SwipeAction>;
    coverSheetText?: string;
    smsTemplate?: string;
    favouriteCountries?: Array<string>;
    contactsMatching?: boolean;
    notificationsEnabled?: boolean;
};

export type SubscriptionPhase = 'none' | 'trial' | 'active' | 'expired';

/**
 * The workspace owner's subscription, or the account's own without a workspace.
 */
export type SubscriptionState = {
    accountId: string;
    state: SubscriptionPhase;
    trialEndsAt: string | null;
    /**
     * The end of the paid period.
     */
    periodEndsAt: string | null;
    /**
     * Access continues until the period ends.
     */
    isCancelled: boolean;
    productId: string;
};

export type DevicePlatform = 'ios' | 'android';

export type DeviceRegistration = {
    token: string;
    platform: DevicePlatform;
};

export type FaxDirection = 'in' | 'out';

export type FaxStatus = 'New' | 'Viewed' | 'Replied' | 'NewlySent' | 'Transmitting' | 'Completed' | 'Failed';

export type FaxCategory = 'NoAction' | 'RepliedFax' | 'RepliedPhone' | 'RepliedText' | 'NewlySent' | 'Transmitting' | 'Completed' | 'Spam';

/**
 * Only the `sent` filters list outbound faxes. `all`, `new`, `awaiting_reply` and `mine` leave out archived and hidden faxes, and `sent_failed` archived ones.
 */
export type FaxFilter = 'all' | 'new' | 'awaiting_reply' | 'mine' | 'spam' | 'archived' | 'hidden' | 'sent' | 'sent_in_progress' | 'sent_completed' | 'sent_failed';

export type ReplyMethod = 'fax' | 'phone' | 'text';

/**
 * Clockwise degrees: 0, 90, 180 or 270.
 */
export type Rotation = number;

export type PageRotation = {
    pageNumber: number;
    degrees: number;
};

export type RotationUpdate = {
    degrees: Rotation;
};

export type ReplyPresence = {
    memberId: string;
    expiresAt: string;
};

export type SearchMatch = {
    /**
     * Null when a note matched.
     */
    pageNumber: number | null;
    excerpt: string;
    /**
     * Spelled as in `excerpt`.
     */
    matchedWords: Array<string>;
};

export type Fax = {
    id: string;
    workspaceId: string;
    /**
     * Empty until the provider accepts an outbound fax.
     */
    providerFaxId: string;
    direction: FaxDirection;
    /**
     * E.164, or empty for an unknown sender.
     */
    remoteNumber: string;
    /**
     * The other machine's own label. Untrusted text.
     */
    stationId: string;
    pages: number;
    /**
     * For an outbound fax, when it was queued.
     */
    receivedAt: string;
    status: FaxStatus;
    category: FaxCategory;
    categoryManual: boolean;
    archived: boolean;
    hidden: boolean;
    /**
     * Member ID.
     */
    viewedBy: string | null;
    updatedAt: string;
    /**
     * The workspace version of the last change. The copy with the higher one is newer.
     */
    version: number;
    /**
     * Member ID.
     */
    assigneeId: string | null;
    /**
     * Page images are unrotated; the client applies these.
     */
    pageRotations: Array<PageRotation>;
    /**
     * Members who have a reply open.
     */
    replyPresences: Array<ReplyPresence>;
    lastReply?: ReplyEvent;
    outbound?: OutboundFax;
    match?: SearchMatch;
};

/**
 * Present on a fax whose direction is `out`.
 */
export type OutboundFax = {
    toNumber: string;
    /**
     * With its placeholders filled.
     */
    coverText: string | null;
    attachmentNames: Array<string>;
    providerJobId: string | null;
    /**
     * Why the fax failed, written for the user.
     */
    error: string | null;
    createdAt: string;
    recipientName: string;
    recipientOrganisation: string;
    /**
     * Member ID.
     */
    sentBy: string;
    sentByName: string;
    replyToFaxIds: Array<string>;
    bulkBatchId: string | null;
    /**
     * The fax failed without proof that the provider did not send it.
     */
    isUnconfirmed: boolean;
    isCancelRequested: boolean;
    /**
     * The key of the request that created the fax. Null in a bulk reply.
     */
    idempotencyKey: string | null;
};

/**
 * A list fills `nextCursor`; a sync fills `deletedFaxIds`, `isReset` and `isWorkspaceChanged`.
 */
export type FaxList = {
    faxes: Array<Fax>;
    /**
     * Null on the last page.
     */
    nextCursor: string | null;
    /**
     * The next value of `since`.
     */
    syncCursor: string;
    deletedFaxIds: Array<string>;
    /**
     * More than 500 faxes changed, or `since` is unknown: reload every list.
     */
    isReset: boolean;
    /**
     * The profile, members, settings, subscription, spam lists or named senders changed.
     */
    isWorkspaceChanged: boolean;
    /**
     * The last successful poll of the provider, or else the workspace's creation, only when it is over 5 minutes old.
     */
    providerStaleSince: string | null;
};

/**
 * Each count stops at 100.
 */
export type FaxCounts = {
    new: number;
    awaitingReply: number;
    mine: number;
    spam: number;
    archived: number;
    hidden: number;
    sentInProgress: number;
    sentFailed: number;
};

/**
 * `status` is `Viewed`, which applies only to a New fax, or `New`, which applies only to a Viewed one. `category` sets a manual category; `Spam` also hides the fax, and leaving `Spam` shows it. `categoryManual: false` returns to the category of the last reply, or `NoAction`. An outbound fax's category cannot be changed.
 */
export type FaxUpdate = {
    status?: FaxStatus;
    category?: FaxCategory;
    categoryManual?: boolean;
    archived?: boolean;
    hidden?: boolean;
    /**
     * The matched contact's organisation, checked against the exclusion list.
     */
    organisation?: string;
};

export type AssigneeUpdate = {
    assigneeId: string | null;
    /**
     * The assignee that the client last saw. If a different member holds the fax, the result is 409 `already_assigned`, unless that member is `assigneeId`. A fax that nobody holds can always be assigned.
     */
    expectedAssigneeId: string | null;
};

export type ReplyEvent = {
    id: string;
    faxId: string;
    method: ReplyMethod;
    byMember: string;
    byMemberName: string;
    at: string;
    outboundFaxId: string | null;
    bulkBatchId: string | null;
    /**
     * The outbound fax failed, so this reply does not stand.
     */
    isFailed: boolean;
};

/**
 * `method` is `phone` or `text`.
 */
export type ReplyLog = {
    method: ReplyMethod;
    /**
     * Defaults to now, which also replaces a time in the future or before the fax's arrival.
     */
    at?: string;
};

export type NoteCreation = {
    text: string;
};

export type Note = {
    id: string;
    faxId: string;
    text: string;
    byMember: string;
    at: string;
};

export type AuditEventKind = 'received' | 'viewed' | 'marked_new' | 'archived' | 'unarchived' | 'hidden' | 'shown' | 'category_changed' | 'page_rotated' | 'deleted' | 'replied' | 'reply_failed' | 'marked_spam' | 'unmarked_spam' | 'spam_number_added' | 'spam_number_removed' | 'exclusion_added' | 'exclusion_removed' | 'assigned' | 'unassigned' | 'noted' | 'sender_named' | 'sender_removed' | 'send_queued' | 'send_completed' | 'send_failed' | 'send_cancelled' | 'send_retried' | 'forwarded' | 'downloaded' | 'exported';

export type AuditEventGroup = 'replies' | 'status' | 'spam' | 'team' | 'sending' | 'downloads';

export type AuditEvent = {
    id: string;
    kind: AuditEventKind;
    at: string;
    /**
     * Member ID. Null when the server acted.
     */
    actorId: string | null;
    actorName: string;
    faxId: string | null;
    remoteNumber: string;
    pages: number;
    method?: ReplyMethod;
    category?: FaxCategory;
    /**
     * By kind: the failure reason, assignee's name, destination number, file format, organisation, sender's name or page number.
     */
    detail: string;
    outboundFaxId: string | null;
    bulkBatchId: string | null;
    /**
     * Only in a fax's timeline.
     */
    noteText?: string;
};

export type AuditEventList = {
    events: Array<AuditEvent>;
    /**
     * Null on the last page.
     */
    nextCursor: string | null;
};

export type DeletedFaxLog = {
    id: string;
    workspaceId: string;
    providerFaxId: string;
    direction: FaxDirection;
    remoteNumber: string;
    receivedAt: string;
    pages: number;
    category: FaxCategory;
    /**
     * Member ID.
     */
    deletedBy: string;
    deletedByName: string;
    deletedAt: string;
};

export type SpamNumber = {
    id: string;
    workspaceId: string;
    number: string;
    /**
     * Member ID.
     */
    addedBy: string;
    at: string;
    /**
     * Faxes from this number in Spam. Stops at 100.
     */
    spamFaxCount: number;
};

export type SpamNumberCreation = {
    /**
     * E.164, or as typed in the workspace's country.
     */
    number: string;
    /**
     * The matched contact's organisation, checked against the exclusion list.
     */
    organisation?: string;
};

export type ExclusionEntry = {
    id: string;
    workspaceId: string;
    number: string | null;
    organisation: string | null;
    organisationNumbers: Array<string>;
    /**
     * Faxes from these numbers in Spam. Stops at 100.
     */
    spamFaxCount: number;
};

/**
 * Either `number` or `organisation`.
 */
export type ExclusionCreation = {
    /**
     * E.164, or as typed in the workspace's country.
     */
    number?: string;
    organisation?: string;
    /**
     * The organisation's numbers in the owner's contacts.
     */
    organisationNumbers?: Array<string>;
};

export type SpamRestoration = {
    numbers: Array<string>;
};

export type Sender = {
    number: string;
    name: string;
    organisation: string;
    voiceNumber: string | null;
    replyFaxNumber: string | null;
};

/**
 * `name` or `organisation` must not be empty.
 */
export type SenderUpdate = {
    name: string;
    organisation: string;
    /**
     * E.164, or as typed in the workspace's country.
     */
    voiceNumber?: string;
    /**
     * E.164, or as typed in the workspace's country.
     */
    replyFaxNumber?: string;
};

export type MarkKind = 'signature' | 'text' | 'tick';

/**
 * The box is in fractions of the rotated page, from its top left. Text is one left-aligned line of Roboto at 0.8 of the box's height.
 */
export type Mark = {
    kind: MarkKind;
    x: number;
    y: number;
    width: number;
    height: number;
    text?: string;
    /**
     * Each stroke is x0, y0, x1, y1… in fractions of the box.
     */
    strokes?: Array<Array<number>>;
};

export type SourcePage = {
    pageNumber: number;
    rotation: Rotation;
    marks: Array<Mark>;
};

/**
 * The pages are the cover sheet, then `sourcePages`, then `attachments`. At least one is required.
 */
export type OutboundFaxForm = {
    /**
     * E.164, or as typed in the workspace's country.
     */
    toNumber: string;
    /**
     * Absent or empty for no cover sheet. Placeholders are filled by the server.
     */
    coverText?: string;
    /**
     * PDF, TIFF, JPEG, PNG, GIF or WebP files, 20 MB in total.
     */
    attachments?: Array<Blob | File>;
    replyToFaxId?: string;
    /**
     * The highest `version` of the answered faxes when the user confirmed the reply. A teammate's later reply is 409 `already_replied`.
     */
    seenVersion?: number;
    recipientName?: string;
    recipientOrganisation?: string;
    /**
     * The fax that `sourcePages` refers to. Without `replyToFaxId`, the request forwards it.
     */
    sourceFaxId?: string;
    /**
     * One part that holds the JSON array.
     */
    sourcePages?: Array<SourcePage>;
};

export type OutboundPreview = {
    id: string;
    pages: number;
};

export type OutboundRetry = {
    /**
     * E.164, or as typed in the workspace's country.
     */
    toNumber?: string;
    /**
     * Required to retry an unconfirmed fax; otherwise that is 409 `unconfirmed_send`.
     */
    isDuplicateAccepted?: boolean;
};

/**
 * A fact that the provider did not report is null.
 */
export type DeliveryConfirmation = {
    faxId: string;
    fromName: string;
    fromNumber: string;
    toNumber: string;
    stationId: string | null;
    completedAt: string | null;
    timeZone: string;
    durationSeconds: number | null;
    pages: number;
    providerFaxId: string;
    sentByName: string;
    documentSha256: string;
};

export type Recipient = {
    number: string;
    name: string;
    organisation: string;
    /**
     * The team has exchanged a fax with this number, or saved it for a sender.
     */
    isKnown: boolean;
};

export type BulkRecipient = {
    faxId: string;
    /**
     * Replaces the fax's sender number. Required for an unknown sender. Faxes from one sender cannot have different values.
     */
    toNumber?: string;
    name?: string;
    organisation?: string;
};

export type BulkReplyCreation = {
    faxIds: Array<string>;
    coverText: string;
    recipients?: Array<BulkRecipient>;
    /**
     * The highest `version` of the answered faxes when the user confirmed the reply. A teammate's later reply is 409 `already_replied`.
     */
    seenVersion?: number;
};

export type BulkBatchState = 'queued' | 'sending' | 'done' | 'partial';

export type BulkBatch = {
    id: string;
    createdBy: string;
    coverText: string;
    faxIds: Array<string>;
    state: BulkBatchState;
    createdAt: string;
    /**
     * One for each unique sender, without those that were deleted since.
     */
    outboundFaxes: Array<Fax>;
};

export type BulletinKind = 'update' | 'promo' | 'support' | 'guide';

export type Bulletin = {
    id: string;
    title: string;
    /**
     * Plain text. A blank line separates paragraphs.
     */
    body: string;
    kind: BulletinKind;
    publishedAt: string;
    isRead: boolean;
};

export type SupportTopic = 'support' | 'sales';

export type SupportRegion = 'americas' | 'europe' | 'middle_east_africa' | 'asia_pacific';

export type SupportMessageCreation = {
    topic: SupportTopic;
    region: SupportRegion;
    body: string;
};

export type SupportMessage = {
    id: string;
    accountId: string;
    topic: SupportTopic;
    region: SupportRegion;
    body: string;
    sentAt: string;
    delivered: boolean;
    /**
     * The server gave up forwarding the message.
     */
    isFailed: boolean;
};

export type BillingEvent = {
    accountId: string;
    productId: string;
    periodEndsAt: string;
    isCancelled: boolean;
    /**
     * An event that is no newer than the last applied one is ignored.
     */
    occurredAt: string;
};

export type MemberList = {
    members: Array<Member>;
};

export type ReplyEventList = {
    replyEvents: Array<ReplyEvent>;
};

export type SpamNumberList = {
    spamNumbers: Array<SpamNumber>;
};

export type ExclusionList = {
    entries: Array<ExclusionEntry>;
};

export type SenderList = {
    senders: Array<Sender>;
};

export type RecipientList = {
    recipients: Array<Recipient>;
};

export type BulletinList = {
    bulletins: Array<Bulletin>;
};

export type SupportMessageList = {
    messages: Array<SupportMessage>;
};

export type DeletedFaxList = {
    entries: Array<DeletedFaxLog>;
    /**
     * Null on the last page.
     */
    nextCursor: string | null;
};

export type Id = string;

/**
 * From 1.
 */
export type PageNumber = number;

/**
 * E.164.
 */
export type Number = string;

/**
 * A repeat with the same key returns the first result.
 */
export type IdempotencyKey = string;

/**
 * The previous page's `nextCursor`.
 */
export type Cursor = string;

export type EventGroup = AuditEventGroup;

export type ActorId = string;

/**
 * Inclusive.
 */
export type From = string;

/**
 * Exclusive.
 */
export type To = string;

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/healthz';
};

export type GetHealthErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * OK.
     */
    200: unknown;
};

export type RequestSignInData = {
    body: SignInRequest;
    path?: never;
    query?: never;
    url: '/auth/email';
};

export type RequestSignInErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RequestSignInError = RequestSignInErrors[keyof RequestSignInErrors];

export type RequestSignInResponses = {
    /**
     * OK.
     */
    202: unknown;
};

export type GetSignInPageData = {
    body?: never;
    path?: never;
    query: {
        token: string;
    };
    url: '/auth/link';
};

export type GetSignInPageErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetSignInPageError = GetSignInPageErrors[keyof GetSignInPageErrors];

export type GetSignInPageResponses = {
    /**
     * HTML.
     */
    200: string;
};

export type GetSignInPageResponse = GetSignInPageResponses[keyof GetSignInPageResponses];

export type VerifySignInData = {
    body: SignInVerification;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifySignInErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type VerifySignInError = VerifySignInErrors[keyof VerifySignInErrors];

export type VerifySignInResponses = {
    /**
     * OK.
     */
    200: Session;
};

export type VerifySignInResponse = VerifySignInResponses[keyof VerifySignInResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/session';
};

export type SignOutErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * OK.
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * OK.
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetProfileErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * OK.
     */
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type UpdateAccountData = {
    body: AccountUpdate;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateAccountErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type UpdateAccountError = UpdateAccountErrors[keyof UpdateAccountErrors];

export type UpdateAccountResponses = {
    /**
     * OK.
     */
    200: Profile;
};

export type UpdateAccountResponse = UpdateAccountResponses[keyof UpdateAccountResponses];

export type RegisterDeviceData = {
    body: DeviceRegistration;
    path?: never;
    query?: never;
    url: '/device';
};

export type RegisterDeviceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RegisterDeviceError = RegisterDeviceErrors[keyof RegisterDeviceErrors];

export type RegisterDeviceResponses = {
    /**
     * OK.
     */
    204: void;
};

export type RegisterDeviceResponse = RegisterDeviceResponses[keyof RegisterDeviceResponses];

export type CreateWorkspaceData = {
    body: WorkspaceCreation;
    path?: never;
    query?: never;
    url: '/workspaces';
};

export type CreateWorkspaceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CreateWorkspaceError = CreateWorkspaceErrors[keyof CreateWorkspaceErrors];

export type CreateWorkspaceResponses = {
    /**
     * OK.
     */
    201: Workspace;
};

export type CreateWorkspaceResponse = CreateWorkspaceResponses[keyof CreateWorkspaceResponses];

export type CloseWorkspaceData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/workspace';
};

export type CloseWorkspaceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CloseWorkspaceError = CloseWorkspaceErrors[keyof CloseWorkspaceErrors];

export type CloseWorkspaceResponses = {
    /**
     * OK.
     */
    204: void;
};

export type CloseWorkspaceResponse = CloseWorkspaceResponses[keyof CloseWorkspaceResponses];

export type UpdateWorkspaceData = {
    body: WorkspaceUpdate;
    path?: never;
    query?: never;
    url: '/workspace';
};

export type UpdateWorkspaceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type UpdateWorkspaceError = UpdateWorkspaceErrors[keyof UpdateWorkspaceErrors];

export type UpdateWorkspaceResponses = {
    /**
     * OK.
     */
    200: Workspace;
};

export type UpdateWorkspaceResponse = UpdateWorkspaceResponses[keyof UpdateWorkspaceResponses];

export type UpdateCredentialsData = {
    body: Credentials;
    path?: never;
    query?: never;
    url: '/workspace/credentials';
};

export type UpdateCredentialsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type UpdateCredentialsError = UpdateCredentialsErrors[keyof UpdateCredentialsErrors];

export type UpdateCredentialsResponses = {
    /**
     * OK.
     */
    200: Workspace;
};

export type UpdateCredentialsResponse = UpdateCredentialsResponses[keyof UpdateCredentialsResponses];

export type TransferOwnershipData = {
    body: OwnerUpdate;
    path?: never;
    query?: never;
    url: '/workspace/owner';
};

export type TransferOwnershipErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type TransferOwnershipError = TransferOwnershipErrors[keyof TransferOwnershipErrors];

export type TransferOwnershipResponses = {
    /**
     * OK.
     */
    204: void;
};

export type TransferOwnershipResponse = TransferOwnershipResponses[keyof TransferOwnershipResponses];

export type ListMembersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/members';
};

export type ListMembersErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListMembersError = ListMembersErrors[keyof ListMembersErrors];

export type ListMembersResponses = {
    /**
     * OK.
     */
    200: MemberList;
};

export type ListMembersResponse = ListMembersResponses[keyof ListMembersResponses];

export type InviteMemberData = {
    body: MemberInvitation;
    path?: never;
    query?: never;
    url: '/members';
};

export type InviteMemberErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type InviteMemberError = InviteMemberErrors[keyof InviteMemberErrors];

export type InviteMemberResponses = {
    /**
     * OK.
     */
    201: Member;
};

export type InviteMemberResponse = InviteMemberResponses[keyof InviteMemberResponses];

export type RemoveMemberData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/members/{id}';
};

export type RemoveMemberErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RemoveMemberError = RemoveMemberErrors[keyof RemoveMemberErrors];

export type RemoveMemberResponses = {
    /**
     * OK.
     */
    204: void;
};

export type RemoveMemberResponse = RemoveMemberResponses[keyof RemoveMemberResponses];

export type ResendInvitationData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/members/{id}/resend';
};

export type ResendInvitationErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ResendInvitationError = ResendInvitationErrors[keyof ResendInvitationErrors];

export type ResendInvitationResponses = {
    /**
     * OK.
     */
    204: void;
};

export type ResendInvitationResponse = ResendInvitationResponses[keyof ResendInvitationResponses];

export type AcceptInvitationData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/invitations/{id}/accept';
};

export type AcceptInvitationErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type AcceptInvitationError = AcceptInvitationErrors[keyof AcceptInvitationErrors];

export type AcceptInvitationResponses = {
    /**
     * OK.
     */
    200: Profile;
};

export type AcceptInvitationResponse = AcceptInvitationResponses[keyof AcceptInvitationResponses];

export type DeclineInvitationData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/invitations/{id}/decline';
};

export type DeclineInvitationErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DeclineInvitationError = DeclineInvitationErrors[keyof DeclineInvitationErrors];

export type DeclineInvitationResponses = {
    /**
     * OK.
     */
    200: Profile;
};

export type DeclineInvitationResponse = DeclineInvitationResponses[keyof DeclineInvitationResponses];

export type GetSettingsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/settings';
};

export type GetSettingsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetSettingsError = GetSettingsErrors[keyof GetSettingsErrors];

export type GetSettingsResponses = {
    /**
     * OK.
     */
    200: Settings;
};

export type GetSettingsResponse = GetSettingsResponses[keyof GetSettingsResponses];

export type UpdateSettingsData = {
    body: SettingsUpdate;
    path?: never;
    query?: never;
    url: '/settings';
};

export type UpdateSettingsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type UpdateSettingsError = UpdateSettingsErrors[keyof UpdateSettingsErrors];

export type UpdateSettingsResponses = {
    /**
     * OK.
     */
    200: Settings;
};

export type UpdateSettingsResponse = UpdateSettingsResponses[keyof UpdateSettingsResponses];

export type GetSubscriptionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/subscription';
};

export type GetSubscriptionErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetSubscriptionError = GetSubscriptionErrors[keyof GetSubscriptionErrors];

export type GetSubscriptionResponses = {
    /**
     * OK.
     */
    200: SubscriptionState;
};

export type GetSubscriptionResponse = GetSubscriptionResponses[keyof GetSubscriptionResponses];

export type StartTrialData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/subscription/trial';
};

export type StartTrialErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type StartTrialError = StartTrialErrors[keyof StartTrialErrors];

export type StartTrialResponses = {
    /**
     * OK.
     */
    200: SubscriptionState;
};

export type StartTrialResponse = StartTrialResponses[keyof StartTrialResponses];

export type CancelSubscriptionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/subscription/cancel';
};

export type CancelSubscriptionErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CancelSubscriptionError = CancelSubscriptionErrors[keyof CancelSubscriptionErrors];

export type CancelSubscriptionResponses = {
    /**
     * OK.
     */
    200: SubscriptionState;
};

export type CancelSubscriptionResponse = CancelSubscriptionResponses[keyof CancelSubscriptionResponses];

export type ReceiveBillingEventData = {
    body: BillingEvent;
    path?: never;
    query?: never;
    url: '/billing/events';
};

export type ReceiveBillingEventErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ReceiveBillingEventError = ReceiveBillingEventErrors[keyof ReceiveBillingEventErrors];

export type ReceiveBillingEventResponses = {
    /**
     * OK.
     */
    204: void;
};

export type ReceiveBillingEventResponse = ReceiveBillingEventResponses[keyof ReceiveBillingEventResponses];

export type ListFaxesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Defaults to `all`. With `query`, `all` is every inbound fax, and the default is every fax.
         */
        filter?: FaxFilter;
        /**
         * Words or a number. Each word matches as a prefix.
         */
        query?: string;
        /**
         * E.164 numbers that also match `query`: the device contacts with that name.
         */
        numbers?: Array<string>;
        /**
         * Only this sender's inbound faxes, archived and hidden ones included.
         */
        remoteNumber?: string;
        /**
         * The previous page's `nextCursor`.
         */
        cursor?: string;
        /**
         * A `syncCursor`. Returns the faxes that changed after it, in both directions.
         */
        since?: string;
        /**
         * How long a sync may wait for a change. Defaults to 0.
         */
        timeoutSeconds?: number;
    };
    url: '/faxes';
};

export type ListFaxesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListFaxesError = ListFaxesErrors[keyof ListFaxesErrors];

export type ListFaxesResponses = {
    /**
     * OK.
     */
    200: FaxList;
};

export type ListFaxesResponse = ListFaxesResponses[keyof ListFaxesResponses];

export type GetFaxCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/fax-counts';
};

export type GetFaxCountsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetFaxCountsError = GetFaxCountsErrors[keyof GetFaxCountsErrors];

export type GetFaxCountsResponses = {
    /**
     * OK.
     */
    200: FaxCounts;
};

export type GetFaxCountsResponse = GetFaxCountsResponses[keyof GetFaxCountsResponses];

export type RequestProviderPollData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/provider-polls';
};

export type RequestProviderPollErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RequestProviderPollError = RequestProviderPollErrors[keyof RequestProviderPollErrors];

export type RequestProviderPollResponses = {
    /**
     * OK.
     */
    202: unknown;
};

export type ReceiveProviderWebhookData = {
    body?: never;
    path: {
        secret: string;
    };
    query?: never;
    url: '/provider-webhooks/{secret}';
};

export type ReceiveProviderWebhookErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ReceiveProviderWebhookError = ReceiveProviderWebhookErrors[keyof ReceiveProviderWebhookErrors];

export type ReceiveProviderWebhookResponses = {
    /**
     * OK.
     */
    200: {
        [key: string]: unknown;
    };
};

export type ReceiveProviderWebhookResponse = ReceiveProviderWebhookResponses[keyof ReceiveProviderWebhookResponses];

export type DeleteFaxData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}';
};

export type DeleteFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DeleteFaxError = DeleteFaxErrors[keyof DeleteFaxErrors];

export type DeleteFaxResponses = {
    /**
     * OK.
     */
    204: void;
};

export type DeleteFaxResponse = DeleteFaxResponses[keyof DeleteFaxResponses];

export type GetFaxData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}';
};

export type GetFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetFaxError = GetFaxErrors[keyof GetFaxErrors];

export type GetFaxResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type GetFaxResponse = GetFaxResponses[keyof GetFaxResponses];

export type UpdateFaxData = {
    body: FaxUpdate;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}';
};

export type UpdateFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type UpdateFaxError = UpdateFaxErrors[keyof UpdateFaxErrors];

export type UpdateFaxResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type UpdateFaxResponse = UpdateFaxResponses[keyof UpdateFaxResponses];

export type GetFaxPageData = {
    body?: never;
    path: {
        id: string;
        /**
         * From 1.
         */
        pageNumber: number;
    };
    query?: never;
    url: '/faxes/{id}/pages/{pageNumber}';
};

export type GetFaxPageErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetFaxPageError = GetFaxPageErrors[keyof GetFaxPageErrors];

export type GetFaxPageResponses = {
    /**
     * PNG.
     */
    200: Blob | File;
};

export type GetFaxPageResponse = GetFaxPageResponses[keyof GetFaxPageResponses];

export type RotateFaxPageData = {
    body: RotationUpdate;
    path: {
        id: string;
        /**
         * From 1.
         */
        pageNumber: number;
    };
    query?: never;
    url: '/faxes/{id}/pages/{pageNumber}/rotation';
};

export type RotateFaxPageErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RotateFaxPageError = RotateFaxPageErrors[keyof RotateFaxPageErrors];

export type RotateFaxPageResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type RotateFaxPageResponse = RotateFaxPageResponses[keyof RotateFaxPageResponses];

export type GetFaxThumbnailData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/thumbnail';
};

export type GetFaxThumbnailErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetFaxThumbnailError = GetFaxThumbnailErrors[keyof GetFaxThumbnailErrors];

export type GetFaxThumbnailResponses = {
    /**
     * PNG.
     */
    200: Blob | File;
};

export type GetFaxThumbnailResponse = GetFaxThumbnailResponses[keyof GetFaxThumbnailResponses];

export type DownloadFaxData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/download';
};

export type DownloadFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DownloadFaxError = DownloadFaxErrors[keyof DownloadFaxErrors];

export type DownloadFaxResponses = {
    /**
     * PDF or TIFF.
     */
    200: Blob | File;
};

export type DownloadFaxResponse = DownloadFaxResponses[keyof DownloadFaxResponses];

export type GetFaxTimelineData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * The previous page's `nextCursor`.
         */
        cursor?: string;
    };
    url: '/faxes/{id}/timeline';
};

export type GetFaxTimelineErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetFaxTimelineError = GetFaxTimelineErrors[keyof GetFaxTimelineErrors];

export type GetFaxTimelineResponses = {
    /**
     * OK.
     */
    200: AuditEventList;
};

export type GetFaxTimelineResponse = GetFaxTimelineResponses[keyof GetFaxTimelineResponses];

export type ListRepliesData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/replies';
};

export type ListRepliesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListRepliesError = ListRepliesErrors[keyof ListRepliesErrors];

export type ListRepliesResponses = {
    /**
     * OK.
     */
    200: ReplyEventList;
};

export type ListRepliesResponse = ListRepliesResponses[keyof ListRepliesResponses];

export type LogReplyData = {
    body: ReplyLog;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/replies';
};

export type LogReplyErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type LogReplyError = LogReplyErrors[keyof LogReplyErrors];

export type LogReplyResponses = {
    /**
     * OK.
     */
    201: ReplyEvent;
};

export type LogReplyResponse = LogReplyResponses[keyof LogReplyResponses];

export type CreateNoteData = {
    body: NoteCreation;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/notes';
};

export type CreateNoteErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CreateNoteError = CreateNoteErrors[keyof CreateNoteErrors];

export type CreateNoteResponses = {
    /**
     * OK.
     */
    201: Note;
};

export type CreateNoteResponse = CreateNoteResponses[keyof CreateNoteResponses];

export type AssignFaxData = {
    body: AssigneeUpdate;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/assignee';
};

export type AssignFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type AssignFaxError = AssignFaxErrors[keyof AssignFaxErrors];

export type AssignFaxResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type AssignFaxResponse = AssignFaxResponses[keyof AssignFaxResponses];

export type EndReplyPresenceData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/reply-presence';
};

export type EndReplyPresenceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type EndReplyPresenceError = EndReplyPresenceErrors[keyof EndReplyPresenceErrors];

export type EndReplyPresenceResponses = {
    /**
     * OK.
     */
    204: void;
};

export type EndReplyPresenceResponse = EndReplyPresenceResponses[keyof EndReplyPresenceResponses];

export type StartReplyPresenceData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/faxes/{id}/reply-presence';
};

export type StartReplyPresenceErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type StartReplyPresenceError = StartReplyPresenceErrors[keyof StartReplyPresenceErrors];

export type StartReplyPresenceResponses = {
    /**
     * OK.
     */
    204: void;
};

export type StartReplyPresenceResponse = StartReplyPresenceResponses[keyof StartReplyPresenceResponses];

export type SendFaxData = {
    body: OutboundFaxForm;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/outbound-faxes';
};

export type SendFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type SendFaxError = SendFaxErrors[keyof SendFaxErrors];

export type SendFaxResponses = {
    /**
     * OK.
     */
    201: Fax;
};

export type SendFaxResponse = SendFaxResponses[keyof SendFaxResponses];

export type CancelOutboundFaxData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/outbound-faxes/{id}/cancel';
};

export type CancelOutboundFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CancelOutboundFaxError = CancelOutboundFaxErrors[keyof CancelOutboundFaxErrors];

export type CancelOutboundFaxResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type CancelOutboundFaxResponse = CancelOutboundFaxResponses[keyof CancelOutboundFaxResponses];

export type RetryOutboundFaxData = {
    body: OutboundRetry;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/outbound-faxes/{id}/retry';
};

export type RetryOutboundFaxErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RetryOutboundFaxError = RetryOutboundFaxErrors[keyof RetryOutboundFaxErrors];

export type RetryOutboundFaxResponses = {
    /**
     * OK.
     */
    200: Fax;
};

export type RetryOutboundFaxResponse = RetryOutboundFaxResponses[keyof RetryOutboundFaxResponses];

export type GetDeliveryConfirmationData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/outbound-faxes/{id}/confirmation';
};

export type GetDeliveryConfirmationErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetDeliveryConfirmationError = GetDeliveryConfirmationErrors[keyof GetDeliveryConfirmationErrors];

export type GetDeliveryConfirmationResponses = {
    /**
     * OK.
     */
    200: DeliveryConfirmation;
};

export type GetDeliveryConfirmationResponse = GetDeliveryConfirmationResponses[keyof GetDeliveryConfirmationResponses];

export type DownloadDeliveryConfirmationData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/outbound-faxes/{id}/confirmation/download';
};

export type DownloadDeliveryConfirmationErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DownloadDeliveryConfirmationError = DownloadDeliveryConfirmationErrors[keyof DownloadDeliveryConfirmationErrors];

export type DownloadDeliveryConfirmationResponses = {
    /**
     * PDF.
     */
    200: Blob | File;
};

export type DownloadDeliveryConfirmationResponse = DownloadDeliveryConfirmationResponses[keyof DownloadDeliveryConfirmationResponses];

export type CreateOutboundPreviewData = {
    body: OutboundFaxForm;
    path?: never;
    query?: never;
    url: '/outbound-previews';
};

export type CreateOutboundPreviewErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CreateOutboundPreviewError = CreateOutboundPreviewErrors[keyof CreateOutboundPreviewErrors];

export type CreateOutboundPreviewResponses = {
    /**
     * OK.
     */
    201: OutboundPreview;
};

export type CreateOutboundPreviewResponse = CreateOutboundPreviewResponses[keyof CreateOutboundPreviewResponses];

export type GetOutboundPreviewPageData = {
    body?: never;
    path: {
        id: string;
        /**
         * From 1.
         */
        pageNumber: number;
    };
    query?: never;
    url: '/outbound-previews/{id}/pages/{pageNumber}';
};

export type GetOutboundPreviewPageErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetOutboundPreviewPageError = GetOutboundPreviewPageErrors[keyof GetOutboundPreviewPageErrors];

export type GetOutboundPreviewPageResponses = {
    /**
     * PNG.
     */
    200: Blob | File;
};

export type GetOutboundPreviewPageResponse = GetOutboundPreviewPageResponses[keyof GetOutboundPreviewPageResponses];

export type CreateBulkReplyData = {
    body: BulkReplyCreation;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/bulk-replies';
};

export type CreateBulkReplyErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type CreateBulkReplyError = CreateBulkReplyErrors[keyof CreateBulkReplyErrors];

export type CreateBulkReplyResponses = {
    /**
     * OK.
     */
    201: BulkBatch;
};

export type CreateBulkReplyResponse = CreateBulkReplyResponses[keyof CreateBulkReplyResponses];

export type GetBulkReplyData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/bulk-replies/{id}';
};

export type GetBulkReplyErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetBulkReplyError = GetBulkReplyErrors[keyof GetBulkReplyErrors];

export type GetBulkReplyResponses = {
    /**
     * OK.
     */
    200: BulkBatch;
};

export type GetBulkReplyResponse = GetBulkReplyResponses[keyof GetBulkReplyResponses];

export type ListRecentRecipientsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/recipients';
};

export type ListRecentRecipientsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListRecentRecipientsError = ListRecentRecipientsErrors[keyof ListRecentRecipientsErrors];

export type ListRecentRecipientsResponses = {
    /**
     * OK.
     */
    200: RecipientList;
};

export type ListRecentRecipientsResponse = ListRecentRecipientsResponses[keyof ListRecentRecipientsResponses];

export type GetRecipientData = {
    body?: never;
    path: {
        /**
         * E.164.
         */
        number: string;
    };
    query?: never;
    url: '/recipients/{number}';
};

export type GetRecipientErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type GetRecipientError = GetRecipientErrors[keyof GetRecipientErrors];

export type GetRecipientResponses = {
    /**
     * OK.
     */
    200: Recipient;
};

export type GetRecipientResponse = GetRecipientResponses[keyof GetRecipientResponses];

export type ListSendersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/senders';
};

export type ListSendersErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListSendersError = ListSendersErrors[keyof ListSendersErrors];

export type ListSendersResponses = {
    /**
     * OK.
     */
    200: SenderList;
};

export type ListSendersResponse = ListSendersResponses[keyof ListSendersResponses];

export type DeleteSenderData = {
    body?: never;
    path: {
        /**
         * E.164.
         */
        number: string;
    };
    query?: never;
    url: '/senders/{number}';
};

export type DeleteSenderErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type DeleteSenderError = DeleteSenderErrors[keyof DeleteSenderErrors];

export type DeleteSenderResponses = {
    /**
     * OK.
     */
    204: void;
};

export type DeleteSenderResponse = DeleteSenderResponses[keyof DeleteSenderResponses];

export type SaveSenderData = {
    body: SenderUpdate;
    path: {
        /**
         * E.164.
         */
        number: string;
    };
    query?: never;
    url: '/senders/{number}';
};

export type SaveSenderErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type SaveSenderError = SaveSenderErrors[keyof SaveSenderErrors];

export type SaveSenderResponses = {
    /**
     * OK.
     */
    200: Sender;
};

export type SaveSenderResponse = SaveSenderResponses[keyof SaveSenderResponses];

export type ListSpamNumbersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/spam-numbers';
};

export type ListSpamNumbersErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListSpamNumbersError = ListSpamNumbersErrors[keyof ListSpamNumbersErrors];

export type ListSpamNumbersResponses = {
    /**
     * OK.
     */
    200: SpamNumberList;
};

export type ListSpamNumbersResponse = ListSpamNumbersResponses[keyof ListSpamNumbersResponses];

export type AddSpamNumberData = {
    body: SpamNumberCreation;
    path?: never;
    query?: never;
    url: '/spam-numbers';
};

export type AddSpamNumberErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type AddSpamNumberError = AddSpamNumberErrors[keyof AddSpamNumberErrors];

export type AddSpamNumberResponses = {
    /**
     * OK.
     */
    201: SpamNumber;
};

export type AddSpamNumberResponse = AddSpamNumberResponses[keyof AddSpamNumberResponses];

export type RemoveSpamNumberData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/spam-numbers/{id}';
};

export type RemoveSpamNumberErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RemoveSpamNumberError = RemoveSpamNumberErrors[keyof RemoveSpamNumberErrors];

export type RemoveSpamNumberResponses = {
    /**
     * OK.
     */
    204: void;
};

export type RemoveSpamNumberResponse = RemoveSpamNumberResponses[keyof RemoveSpamNumberResponses];

export type ListExclusionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/exclusions';
};

export type ListExclusionsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListExclusionsError = ListExclusionsErrors[keyof ListExclusionsErrors];

export type ListExclusionsResponses = {
    /**
     * OK.
     */
    200: ExclusionList;
};

export type ListExclusionsResponse = ListExclusionsResponses[keyof ListExclusionsResponses];

export type AddExclusionData = {
    body: ExclusionCreation;
    path?: never;
    query?: never;
    url: '/exclusions';
};

export type AddExclusionErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type AddExclusionError = AddExclusionErrors[keyof AddExclusionErrors];

export type AddExclusionResponses = {
    /**
     * OK.
     */
    201: ExclusionEntry;
};

export type AddExclusionResponse = AddExclusionResponses[keyof AddExclusionResponses];

export type RemoveExclusionData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/exclusions/{id}';
};

export type RemoveExclusionErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RemoveExclusionError = RemoveExclusionErrors[keyof RemoveExclusionErrors];

export type RemoveExclusionResponses = {
    /**
     * OK.
     */
    204: void;
};

export type RemoveExclusionResponse = RemoveExclusionResponses[keyof RemoveExclusionResponses];

export type RestoreSpamFaxesData = {
    body: SpamRestoration;
    path?: never;
    query?: never;
    url: '/spam-restorations';
};

export type RestoreSpamFaxesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type RestoreSpamFaxesError = RestoreSpamFaxesErrors[keyof RestoreSpamFaxesErrors];

export type RestoreSpamFaxesResponses = {
    /**
     * OK.
     */
    204: void;
};

export type RestoreSpamFaxesResponse = RestoreSpamFaxesResponses[keyof RestoreSpamFaxesResponses];

export type ListActivityData = {
    body?: never;
    path?: never;
    query?: {
        group?: AuditEventGroup;
        actorId?: string;
        /**
         * Inclusive.
         */
        from?: string;
        /**
         * Exclusive.
         */
        to?: string;
        /**
         * The previous page's `nextCursor`.
         */
        cursor?: string;
    };
    url: '/activity';
};

export type ListActivityErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListActivityError = ListActivityErrors[keyof ListActivityErrors];

export type ListActivityResponses = {
    /**
     * OK.
     */
    200: AuditEventList;
};

export type ListActivityResponse = ListActivityResponses[keyof ListActivityResponses];

export type ExportActivityData = {
    body?: never;
    path?: never;
    query?: {
        group?: AuditEventGroup;
        actorId?: string;
        /**
         * Inclusive.
         */
        from?: string;
        /**
         * Exclusive.
         */
        to?: string;
    };
    url: '/activity/export';
};

export type ExportActivityErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ExportActivityError = ExportActivityErrors[keyof ExportActivityErrors];

export type ExportActivityResponses = {
    /**
     * CSV.
     */
    200: Blob | File;
};

export type ExportActivityResponse = ExportActivityResponses[keyof ExportActivityResponses];

export type ListDeletedFaxesData = {
    body?: never;
    path?: never;
    query?: {
        actorId?: string;
        /**
         * Inclusive.
         */
        from?: string;
        /**
         * Exclusive.
         */
        to?: string;
        /**
         * The previous page's `nextCursor`.
         */
        cursor?: string;
    };
    url: '/deleted-faxes';
};

export type ListDeletedFaxesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListDeletedFaxesError = ListDeletedFaxesErrors[keyof ListDeletedFaxesErrors];

export type ListDeletedFaxesResponses = {
    /**
     * OK.
     */
    200: DeletedFaxList;
};

export type ListDeletedFaxesResponse = ListDeletedFaxesResponses[keyof ListDeletedFaxesResponses];

export type ExportDeletedFaxesData = {
    body?: never;
    path?: never;
    query?: {
        actorId?: string;
        /**
         * Inclusive.
         */
        from?: string;
        /**
         * Exclusive.
         */
        to?: string;
    };
    url: '/deleted-faxes/export';
};

export type ExportDeletedFaxesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ExportDeletedFaxesError = ExportDeletedFaxesErrors[keyof ExportDeletedFaxesErrors];

export type ExportDeletedFaxesResponses = {
    /**
     * CSV.
     */
    200: Blob | File;
};

export type ExportDeletedFaxesResponse = ExportDeletedFaxesResponses[keyof ExportDeletedFaxesResponses];

export type ListBulletinsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/bulletins';
};

export type ListBulletinsErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListBulletinsError = ListBulletinsErrors[keyof ListBulletinsErrors];

export type ListBulletinsResponses = {
    /**
     * OK.
     */
    200: BulletinList;
};

export type ListBulletinsResponse = ListBulletinsResponses[keyof ListBulletinsResponses];

export type MarkBulletinReadData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/bulletins/{id}/read';
};

export type MarkBulletinReadErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type MarkBulletinReadError = MarkBulletinReadErrors[keyof MarkBulletinReadErrors];

export type MarkBulletinReadResponses = {
    /**
     * OK.
     */
    204: void;
};

export type MarkBulletinReadResponse = MarkBulletinReadResponses[keyof MarkBulletinReadResponses];

export type ListSupportMessagesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/support';
};

export type ListSupportMessagesErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type ListSupportMessagesError = ListSupportMessagesErrors[keyof ListSupportMessagesErrors];

export type ListSupportMessagesResponses = {
    /**
     * OK.
     */
    200: SupportMessageList;
};

export type ListSupportMessagesResponse = ListSupportMessagesResponses[keyof ListSupportMessagesResponses];

export type SendSupportMessageData = {
    body: SupportMessageCreation;
    headers: {
        /**
         * A repeat with the same key returns the first result.
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/support';
};

export type SendSupportMessageErrors = {
    /**
     * A refusal or failure.
     */
    default: Error;
};

export type SendSupportMessageError = SendSupportMessageErrors[keyof SendSupportMessageErrors];

export type SendSupportMessageResponses = {
    /**
     * OK.
     */
    201: SupportMessage;
};

export type SendSupportMessageResponse = SendSupportMessageResponses[keyof SendSupportMessageResponses];
