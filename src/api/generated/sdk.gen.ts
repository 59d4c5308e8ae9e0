// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptInvitationData, AcceptInvitationErrors, AcceptInvitationResponses, AddExclusionData, AddExclusionErrors, AddExclusionResponses, AddSpamNumberData, AddSpamNumberErrors, AddSpamNumberResponses, AssignFaxData, AssignFaxErrors, AssignFaxResponses, CancelOutboundFaxData, CancelOutboundFaxErrors, CancelOutboundFaxResponses, CancelSubscriptionData, CancelSubscriptionErrors, CancelSubscriptionResponses, CloseWorkspaceData, CloseWorkspaceErrors, CloseWorkspaceResponses, CreateBulkReplyData, CreateBulkReplyErrors, CreateBulkReplyResponses, CreateNoteData, CreateNoteErrors, CreateNoteResponses, CreateOutboundPreviewData, CreateOutboundPreviewErrors, CreateOutboundPreviewResponses, CreateWorkspaceData, CreateWorkspaceErrors, CreateWorkspaceResponses, DeclineInvitationData, DeclineInvitationErrors, DeclineInvitationResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteFaxData, DeleteFaxErrors, DeleteFaxResponses, DeleteSenderData, DeleteSenderErrors, DeleteSenderResponses, DownloadDeliveryConfirmationData, DownloadDeliveryConfirmationErrors, DownloadDeliveryConfirmationResponses, DownloadFaxData, DownloadFaxErrors, DownloadFaxResponses, EndReplyPresenceData, EndReplyPresenceErrors, EndReplyPresenceResponses, ExportActivityData, ExportActivityErrors, ExportActivityResponses, ExportDeletedFaxesData, ExportDeletedFaxesErrors, ExportDeletedFaxesResponses, GetBulkReplyData, GetBulkReplyErrors, GetBulkReplyResponses, GetDeliveryConfirmationData, GetDeliveryConfirmationErrors, GetDeliveryConfirmationResponses, GetFaxCountsData, GetFaxCountsErrors, GetFaxCountsResponses, GetFaxData, GetFaxErrors, GetFaxPageData, GetFaxPageErrors, GetFaxPageResponses, GetFaxResponses, GetFaxThumbnailData, GetFaxThumbnailErrors, GetFaxThumbnailResponses, GetFaxTimelineData, GetFaxTimelineErrors, GetFaxTimelineResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetOutboundPreviewPageData, GetOutboundPreviewPageErrors, GetOutboundPreviewPageResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetRecipientData, GetRecipientErrors, GetRecipientResponses, GetSettingsData, GetSettingsErrors, GetSettingsResponses, GetSignInPageData, GetSignInPageErrors, GetSignInPageResponses, GetSubscriptionData, GetSubscriptionErrors, GetSubscriptionResponses, InviteMemberData, InviteMemberErrors, InviteMemberResponses, ListActivityData, ListActivityErrors, ListActivityResponses, ListBulletinsData, ListBulletinsErrors, ListBulletinsResponses, ListDeletedFaxesData, ListDeletedFaxesErrors, ListDeletedFaxesResponses, ListExclusionsData, ListExclusionsErrors, ListExclusionsResponses, ListFaxesData, ListFaxesErrors, ListFaxesResponses, ListMembersData, ListMembersErrors, ListMembersResponses, ListRecentRecipientsData, ListRecentRecipientsErrors, ListRecentRecipientsResponses, ListRepliesData, ListRepliesErrors, ListRepliesResponses, ListSendersData, ListSendersErrors, ListSendersResponses, ListSpamNumbersData, ListSpamNumbersErrors, ListSpamNumbersResponses, ListSupportMessagesData, ListSupportMessagesErrors, ListSupportMessagesResponses, LogReplyData, LogReplyErrors, LogReplyResponses, MarkBulletinReadData, MarkBulletinReadErrors, MarkBulletinReadResponses, ReceiveBillingEventData, ReceiveBillingEventErrors, ReceiveBillingEventResponses, ReceiveProviderWebhookData, ReceiveProviderWebhookErrors, ReceiveProviderWebhookResponses, RegisterDeviceData, RegisterDeviceErrors, RegisterDeviceResponses, RemoveExclusionData, RemoveExclusionErrors, RemoveExclusionResponses, RemoveMemberData, RemoveMemberErrors, RemoveMemberResponses, RemoveSpamNumberData, RemoveSpamNumberErrors, RemoveSpamNumberResponses, RequestProviderPollData, RequestProviderPollErrors, RequestProviderPollResponses, RequestSignInData, RequestSignInErrors, RequestSignInResponses, ResendInvitationData, ResendInvitationErrors, ResendInvitationResponses, RestoreSpamFaxesData, RestoreSpamFaxesErrors, RestoreSpamFaxesResponses, RetryOutboundFaxData, RetryOutboundFaxErrors, RetryOutboundFaxResponses, RotateFaxPageData, RotateFaxPageErrors, RotateFaxPageResponses, SaveSenderData, SaveSenderErrors, SaveSenderResponses, SendFaxData, SendFaxErrors, SendFaxResponses, SendSupportMessageData, SendSupportMessageErrors, SendSupportMessageResponses, SignOutData, SignOutErrors, SignOutResponses, StartReplyPresenceData, StartReplyPresenceErrors, StartReplyPresenceResponses, StartTrialData, StartTrialErrors, StartTrialResponses, TransferOwnershipData, TransferOwnershipErrors, TransferOwnershipResponses, UpdateAccountData, UpdateAccountErrors, UpdateAccountResponses, UpdateCredentialsData, UpdateCredentialsErrors, UpdateCredentialsResponses, UpdateFaxData, UpdateFaxErrors, UpdateFaxResponses, UpdateSettingsData, UpdateSettingsErrors, UpdateSettingsResponses, UpdateWorkspaceData, UpdateWorkspaceErrors, UpdateWorkspaceResponses, VerifySignInData, VerifySignInErrors, VerifySignInResponses } from './types.gen';
import { zAcceptInvitationResponse, zAddExclusionResponse, zAddSpamNumberResponse, zAssignFaxResponse, zCancelOutboundFaxResponse, zCancelSubscriptionResponse, zCloseWorkspaceResponse, zCreateBulkReplyResponse, zCreateNoteResponse, zCreateOutboundPreviewResponse, zCreateWorkspaceResponse, zDeclineInvitationResponse, zDeleteAccountResponse, zDeleteFaxResponse, zDeleteSenderResponse, zDownloadDeliveryConfirmationResponse, zDownloadFaxResponse, zEndReplyPresenceResponse, zExportActivityResponse, zExportDeletedFaxesResponse, zGetBulkReplyResponse, zGetDeliveryConfirmationResponse, zGetFaxCountsResponse, zGetFaxPageResponse, zGetFaxResponse, zGetFaxThumbnailResponse, zGetFaxTimelineResponse, zGetOutboundPreviewPageResponse, zGetProfileResponse, zGetRecipientResponse, zGetSettingsResponse, zGetSignInPageResponse, zGetSubscriptionResponse, zInviteMemberResponse, zListActivityResponse, zListBulletinsResponse, zListDeletedFaxesResponse, zListExclusionsResponse, zListFaxesResponse, zListMembersResponse, zListRecentRecipientsResponse, zListRepliesResponse, zListSendersResponse, zListSpamNumbersResponse, zListSupportMessagesResponse, zLogReplyResponse, zMarkBulletinReadResponse, zReceiveBillingEventResponse, zReceiveProviderWebhookResponse, zRegisterDeviceResponse, zRemoveExclusionResponse, zRemoveMemberResponse, zRemoveSpamNumberResponse, zResendInvitationResponse, zRestoreSpamFaxesResponse, zRetryOutboundFaxResponse, zRotateFaxPageResponse, zSaveSenderResponse, zSendFaxResponse, zSendSupportMessageResponse, zSignOutResponse, zStartReplyPresenceResponse, zStartTrialResponse, zTransferOwnershipResponse, zUpdateAccountResponse, zUpdateCredentialsResponse, zUpdateFaxResponse, zUpdateSettingsResponse, zUpdateWorkspaceResponse, zVerifySignInResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Report readiness
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) => (options?.client ?? client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({ url: '/healthz', ...options });

/**
 * E-mail a sign-in link and code
 */
export const requestSignIn = <ThrowOnError extends boolean = true>(options: Options<RequestSignInData, ThrowOnError>) => (options.client ?? client).post<RequestSignInResponses, RequestSignInErrors, ThrowOnError>({
    url: '/auth/email',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Serve the page that opens the app; consumes nothing
 */
export const getSignInPage = <ThrowOnError extends boolean = true>(options: Options<GetSignInPageData, ThrowOnError>) => (options.client ?? client).get<GetSignInPageResponses, GetSignInPageErrors, ThrowOnError>({
    responseType: 'text',
    responseValidator: async (data) => await zGetSignInPageResponse.parseAsync(data),
    url: '/auth/link',
    ...options
});

/**
 * Exchange a link or code for a session
 */
export const verifySignIn = <ThrowOnError extends boolean = true>(options: Options<VerifySignInData, ThrowOnError>) => (options.client ?? client).post<VerifySignInResponses, VerifySignInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zVerifySignInResponse.parseAsync(data),
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke this session
 */
export const signOut = <ThrowOnError extends boolean = true>(options?: Options<SignOutData, ThrowOnError>) => (options?.client ?? client).delete<SignOutResponses, SignOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/session',
    ...options
});

/**
 * Delete the account; an owner first transfers or closes the workspace
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Get the account with its workspace, subscription and invitations
 */
export const getProfile = <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => (options?.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProfileResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Change the display name
 */
export const updateAccount = <ThrowOnError extends boolean = true>(options: Options<UpdateAccountData, ThrowOnError>) => (options.client ?? client).patch<UpdateAccountResponses, UpdateAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Register this session's push token
 */
export const registerDevice = <ThrowOnError extends boolean = true>(options: Options<RegisterDeviceData, ThrowOnError>) => (options.client ?? client).put<RegisterDeviceResponses, RegisterDeviceErrors, ThrowOnError>({
    responseValidator: async (data) => await zRegisterDeviceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/device',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Test the credentials and create a workspace
 */
export const createWorkspace = <ThrowOnError extends boolean = true>(options: Options<CreateWorkspaceData, ThrowOnError>) => (options.client ?? client).post<CreateWorkspaceResponses, CreateWorkspaceErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateWorkspaceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/workspaces',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Close the workspace and erase its faxes (owner)
 */
export const closeWorkspace = <ThrowOnError extends boolean = true>(options?: Options<CloseWorkspaceData, ThrowOnError>) => (options?.client ?? client).delete<CloseWorkspaceResponses, CloseWorkspaceErrors, ThrowOnError>({
    responseValidator: async (data) => await zCloseWorkspaceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/workspace',
    ...options
});

/**
 * Change the name or time zone (owner)
 */
export const updateWorkspace = <ThrowOnError extends boolean = true>(options: Options<UpdateWorkspaceData, ThrowOnError>) => (options.client ?? client).patch<UpdateWorkspaceResponses, UpdateWorkspaceErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateWorkspaceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/workspace',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Test and replace the credentials (owner)
 */
export const updateCredentials = <ThrowOnError extends boolean = true>(options: Options<UpdateCredentialsData, ThrowOnError>) => (options.client ?? client).put<UpdateCredentialsResponses, UpdateCredentialsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateCredentialsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/workspace/credentials',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Make another member the owner (owner)
 */
export const transferOwnership = <ThrowOnError extends boolean = true>(options: Options<TransferOwnershipData, ThrowOnError>) => (options.client ?? client).put<TransferOwnershipResponses, TransferOwnershipErrors, ThrowOnError>({
    responseValidator: async (data) => await zTransferOwnershipResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/workspace/owner',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List members and pending invitations
 */
export const listMembers = <ThrowOnError extends boolean = true>(options?: Options<ListMembersData, ThrowOnError>) => (options?.client ?? client).get<ListMembersResponses, ListMembersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListMembersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members',
    ...options
});

/**
 * Invite an address (owner)
 */
export const inviteMember = <ThrowOnError extends boolean = true>(options: Options<InviteMemberData, ThrowOnError>) => (options.client ?? client).post<InviteMemberResponses, InviteMemberErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zInviteMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove a member or revoke an invitation (owner), or leave
 */
export const removeMember = <ThrowOnError extends boolean = true>(options: Options<RemoveMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveMemberResponses, RemoveMemberErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/{id}',
    ...options
});

/**
 * Send an invitation again (owner)
 */
export const resendInvitation = <ThrowOnError extends boolean = true>(options: Options<ResendInvitationData, ThrowOnError>) => (options.client ?? client).post<ResendInvitationResponses, ResendInvitationErrors, ThrowOnError>({
    responseValidator: async (data) => await zResendInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/members/{id}/resend',
    ...options
});

/**
 * Join the inviting workspace
 */
export const acceptInvitation = <ThrowOnError extends boolean = true>(options: Options<AcceptInvitationData, ThrowOnError>) => (options.client ?? client).post<AcceptInvitationResponses, AcceptInvitationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAcceptInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{id}/accept',
    ...options
});

/**
 * Decline an invitation
 */
export const declineInvitation = <ThrowOnError extends boolean = true>(options: Options<DeclineInvitationData, ThrowOnError>) => (options.client ?? client).post<DeclineInvitationResponses, DeclineInvitationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDeclineInvitationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{id}/decline',
    ...options
});

/**
 * Get the workspace's and this member's settings
 */
export const getSettings = <ThrowOnError extends boolean = true>(options?: Options<GetSettingsData, ThrowOnError>) => (options?.client ?? client).get<GetSettingsResponses, GetSettingsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetSettingsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/settings',
    ...options
});

/**
 * Change settings; downloads and templates need the owner
 */
export const updateSettings = <ThrowOnError extends boolean = true>(options: Options<UpdateSettingsData, ThrowOnError>) => (options.client ?? client).patch<UpdateSettingsResponses, UpdateSettingsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateSettingsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/settings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get the subscription
 */
export const getSubscription = <ThrowOnError extends boolean = true>(options?: Options<GetSubscriptionData, ThrowOnError>) => (options?.client ?? client).get<GetSubscriptionResponses, GetSubscriptionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetSubscriptionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/subscription',
    ...options
});

/**
 * Start the account's one 30-day trial (owner)
 */
export const startTrial = <ThrowOnError extends boolean = true>(options?: Options<StartTrialData, ThrowOnError>) => (options?.client ?? client).post<StartTrialResponses, StartTrialErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zStartTrialResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/subscription/trial',
    ...options
});

/**
 * Cancel at the end of the period (owner)
 */
export const cancelSubscription = <ThrowOnError extends boolean = true>(options?: Options<CancelSubscriptionData, ThrowOnError>) => (options?.client ?? client).post<CancelSubscriptionResponses, CancelSubscriptionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCancelSubscriptionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/subscription/cancel',
    ...options
});

/**
 * Apply a signed event from store billing
 *
 * The `X-Signature` header is the hex HMAC-SHA256 of the body under `BILLING_WEBHOOK_SECRET`.
 */
export const receiveBillingEvent = <ThrowOnError extends boolean = true>(options: Options<ReceiveBillingEventData, ThrowOnError>) => (options.client ?? client).post<ReceiveBillingEventResponses, ReceiveBillingEventErrors, ThrowOnError>({
    responseValidator: async (data) => await zReceiveBillingEventResponse.parseAsync(data),
    url: '/billing/events',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List, search or sync faxes
 */
export const listFaxes = <ThrowOnError extends boolean = true>(options?: Options<ListFaxesData, ThrowOnError>) => (options?.client ?? client).get<ListFaxesResponses, ListFaxesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFaxesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes',
    ...options
});

/**
 * Count the faxes of each filter
 */
export const getFaxCounts = <ThrowOnError extends boolean = true>(options?: Options<GetFaxCountsData, ThrowOnError>) => (options?.client ?? client).get<GetFaxCountsResponses, GetFaxCountsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetFaxCountsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/fax-counts',
    ...options
});

/**
 * Poll the provider now
 */
export const requestProviderPoll = <ThrowOnError extends boolean = true>(options?: Options<RequestProviderPollData, ThrowOnError>) => (options?.client ?? client).post<RequestProviderPollResponses, RequestProviderPollErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/provider-polls',
    ...options
});

/**
 * Poll the provider now; the body is ignored
 */
export const receiveProviderWebhook = <ThrowOnError extends boolean = true>(options: Options<ReceiveProviderWebhookData, ThrowOnError>) => (options.client ?? client).post<ReceiveProviderWebhookResponses, ReceiveProviderWebhookErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReceiveProviderWebhookResponse.parseAsync(data),
    url: '/provider-webhooks/{secret}',
    ...options
});

/**
 * Log the fax, then delete it here and at the provider; 409 while it is being sent
 */
export const deleteFax = <ThrowOnError extends boolean = true>(options: Options<DeleteFaxData, ThrowOnError>) => (options.client ?? client).delete<DeleteFaxResponses, DeleteFaxErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}',
    ...options
});

/**
 * Get a fax
 */
export const getFax = <ThrowOnError extends boolean = true>(options: Options<GetFaxData, ThrowOnError>) => (options.client ?? client).get<GetFaxResponses, GetFaxErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}',
    ...options
});

/**
 * Change the status, category or flags
 */
export const updateFax = <ThrowOnError extends boolean = true>(options: Options<UpdateFaxData, ThrowOnError>) => (options.client ?? client).patch<UpdateFaxResponses, UpdateFaxErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get a page image with square pixels
 */
export const getFaxPage = <ThrowOnError extends boolean = true>(options: Options<GetFaxPageData, ThrowOnError>) => (options.client ?? client).get<GetFaxPageResponses, GetFaxPageErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetFaxPageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/pages/{pageNumber}',
    ...options
});

/**
 * Rotate a page for the whole team
 */
export const rotateFaxPage = <ThrowOnError extends boolean = true>(options: Options<RotateFaxPageData, ThrowOnError>) => (options.client ?? client).put<RotateFaxPageResponses, RotateFaxPageErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRotateFaxPageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/pages/{pageNumber}/rotation',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get a small image of the first page
 */
export const getFaxThumbnail = <ThrowOnError extends boolean = true>(options: Options<GetFaxThumbnailData, ThrowOnError>) => (options.client ?? client).get<GetFaxThumbnailResponses, GetFaxThumbnailErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetFaxThumbnailResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/thumbnail',
    ...options
});

/**
 * Download in the workspace's format; 403 while downloads are off
 */
export const downloadFax = <ThrowOnError extends boolean = true>(options: Options<DownloadFaxData, ThrowOnError>) => (options.client ?? client).get<DownloadFaxResponses, DownloadFaxErrors, ThrowOnError>({
    responseValidator: async (data) => await zDownloadFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/download',
    ...options
});

/**
 * List a fax's events and notes, newest first
 */
export const getFaxTimeline = <ThrowOnError extends boolean = true>(options: Options<GetFaxTimelineData, ThrowOnError>) => (options.client ?? client).get<GetFaxTimelineResponses, GetFaxTimelineErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetFaxTimelineResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/timeline',
    ...options
});

/**
 * List a fax's replies, newest first
 */
export const listReplies = <ThrowOnError extends boolean = true>(options: Options<ListRepliesData, ThrowOnError>) => (options.client ?? client).get<ListRepliesResponses, ListRepliesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRepliesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/replies',
    ...options
});

/**
 * Log a reply by phone or text
 */
export const logReply = <ThrowOnError extends boolean = true>(options: Options<LogReplyData, ThrowOnError>) => (options.client ?? client).post<LogReplyResponses, LogReplyErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zLogReplyResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/replies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Add a note for the team
 */
export const createNote = <ThrowOnError extends boolean = true>(options: Options<CreateNoteData, ThrowOnError>) => (options.client ?? client).post<CreateNoteResponses, CreateNoteErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateNoteResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/notes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Assign or unassign a fax
 */
export const assignFax = <ThrowOnError extends boolean = true>(options: Options<AssignFaxData, ThrowOnError>) => (options.client ?? client).put<AssignFaxResponses, AssignFaxErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAssignFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/assignee',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Stop showing this member as replying
 */
export const endReplyPresence = <ThrowOnError extends boolean = true>(options: Options<EndReplyPresenceData, ThrowOnError>) => (options.client ?? client).delete<EndReplyPresenceResponses, EndReplyPresenceErrors, ThrowOnError>({
    responseValidator: async (data) => await zEndReplyPresenceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/reply-presence',
    ...options
});

/**
 * Show this member as replying for the next 45 seconds
 */
export const startReplyPresence = <ThrowOnError extends boolean = true>(options: Options<StartReplyPresenceData, ThrowOnError>) => (options.client ?? client).put<StartReplyPresenceResponses, StartReplyPresenceErrors, ThrowOnError>({
    responseValidator: async (data) => await zStartReplyPresenceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/faxes/{id}/reply-presence',
    ...options
});

/**
 * Queue a fax
 */
export const sendFax = <ThrowOnError extends boolean = true>(options: Options<SendFaxData, ThrowOnError>) => (options.client ?? client).post<SendFaxResponses, SendFaxErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zSendFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-faxes',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Cancel a fax in progress
 */
export const cancelOutboundFax = <ThrowOnError extends boolean = true>(options: Options<CancelOutboundFaxData, ThrowOnError>) => (options.client ?? client).post<CancelOutboundFaxResponses, CancelOutboundFaxErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCancelOutboundFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-faxes/{id}/cancel',
    ...options
});

/**
 * Send a failed fax again
 */
export const retryOutboundFax = <ThrowOnError extends boolean = true>(options: Options<RetryOutboundFaxData, ThrowOnError>) => (options.client ?? client).post<RetryOutboundFaxResponses, RetryOutboundFaxErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRetryOutboundFaxResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-faxes/{id}/retry',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get a completed fax's delivery confirmation
 */
export const getDeliveryConfirmation = <ThrowOnError extends boolean = true>(options: Options<GetDeliveryConfirmationData, ThrowOnError>) => (options.client ?? client).get<GetDeliveryConfirmationResponses, GetDeliveryConfirmationErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetDeliveryConfirmationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-faxes/{id}/confirmation',
    ...options
});

/**
 * Download the confirmation; 403 while downloads are off
 */
export const downloadDeliveryConfirmation = <ThrowOnError extends boolean = true>(options: Options<DownloadDeliveryConfirmationData, ThrowOnError>) => (options.client ?? client).get<DownloadDeliveryConfirmationResponses, DownloadDeliveryConfirmationErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zDownloadDeliveryConfirmationResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-faxes/{id}/confirmation/download',
    ...options
});

/**
 * Render the pages that this form would send; kept for an hour, or until this member's next preview
 */
export const createOutboundPreview = <ThrowOnError extends boolean = true>(options: Options<CreateOutboundPreviewData, ThrowOnError>) => (options.client ?? client).post<CreateOutboundPreviewResponses, CreateOutboundPreviewErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zCreateOutboundPreviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-previews',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Get a page image of a preview
 */
export const getOutboundPreviewPage = <ThrowOnError extends boolean = true>(options: Options<GetOutboundPreviewPageData, ThrowOnError>) => (options.client ?? client).get<GetOutboundPreviewPageResponses, GetOutboundPreviewPageErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetOutboundPreviewPageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/outbound-previews/{id}/pages/{pageNumber}',
    ...options
});

/**
 * Queue one fax for each unique sender
 */
export const createBulkReply = <ThrowOnError extends boolean = true>(options: Options<CreateBulkReplyData, ThrowOnError>) => (options.client ?? client).post<CreateBulkReplyResponses, CreateBulkReplyErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateBulkReplyResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/bulk-replies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get a bulk reply's progress
 */
export const getBulkReply = <ThrowOnError extends boolean = true>(options: Options<GetBulkReplyData, ThrowOnError>) => (options.client ?? client).get<GetBulkReplyResponses, GetBulkReplyErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetBulkReplyResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/bulk-replies/{id}',
    ...options
});

/**
 * List the numbers that the team faxed most recently
 */
export const listRecentRecipients = <ThrowOnError extends boolean = true>(options?: Options<ListRecentRecipientsData, ThrowOnError>) => (options?.client ?? client).get<ListRecentRecipientsResponses, ListRecentRecipientsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRecentRecipientsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/recipients',
    ...options
});

/**
 * Tell whether the team has used a number
 */
export const getRecipient = <ThrowOnError extends boolean = true>(options: Options<GetRecipientData, ThrowOnError>) => (options.client ?? client).get<GetRecipientResponses, GetRecipientErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRecipientResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/recipients/{number}',
    ...options
});

/**
 * List the senders that the team has named
 */
export const listSenders = <ThrowOnError extends boolean = true>(options?: Options<ListSendersData, ThrowOnError>) => (options?.client ?? client).get<ListSendersResponses, ListSendersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSendersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/senders',
    ...options
});

/**
 * Remove a sender's name
 */
export const deleteSender = <ThrowOnError extends boolean = true>(options: Options<DeleteSenderData, ThrowOnError>) => (options.client ?? client).delete<DeleteSenderResponses, DeleteSenderErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteSenderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/senders/{number}',
    ...options
});

/**
 * Name a sender for the team
 */
export const saveSender = <ThrowOnError extends boolean = true>(options: Options<SaveSenderData, ThrowOnError>) => (options.client ?? client).put<SaveSenderResponses, SaveSenderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSaveSenderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/senders/{number}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List spam numbers
 */
export const listSpamNumbers = <ThrowOnError extends boolean = true>(options?: Options<ListSpamNumbersData, ThrowOnError>) => (options?.client ?? client).get<ListSpamNumbersResponses, ListSpamNumbersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSpamNumbersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/spam-numbers',
    ...options
});

/**
 * Add a spam number (owner, or a member if it has sent a fax); a repeat returns the same entry
 */
export const addSpamNumber = <ThrowOnError extends boolean = true>(options: Options<AddSpamNumberData, ThrowOnError>) => (options.client ?? client).post<AddSpamNumberResponses, AddSpamNumberErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAddSpamNumberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/spam-numbers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove a spam number (owner, or the member who added it)
 */
export const removeSpamNumber = <ThrowOnError extends boolean = true>(options: Options<RemoveSpamNumberData, ThrowOnError>) => (options.client ?? client).delete<RemoveSpamNumberResponses, RemoveSpamNumberErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveSpamNumberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/spam-numbers/{id}',
    ...options
});

/**
 * List protected numbers and organisations
 */
export const listExclusions = <ThrowOnError extends boolean = true>(options?: Options<ListExclusionsData, ThrowOnError>) => (options?.client ?? client).get<ListExclusionsResponses, ListExclusionsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListExclusionsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/exclusions',
    ...options
});

/**
 * Protect a number or organisation (owner)
 */
export const addExclusion = <ThrowOnError extends boolean = true>(options: Options<AddExclusionData, ThrowOnError>) => (options.client ?? client).post<AddExclusionResponses, AddExclusionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAddExclusionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/exclusions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Stop protecting a number or organisation (owner)
 */
export const removeExclusion = <ThrowOnError extends boolean = true>(options: Options<RemoveExclusionData, ThrowOnError>) => (options.client ?? client).delete<RemoveExclusionResponses, RemoveExclusionErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveExclusionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/exclusions/{id}',
    ...options
});

/**
 * Move these numbers' faxes out of Spam
 */
export const restoreSpamFaxes = <ThrowOnError extends boolean = true>(options: Options<RestoreSpamFaxesData, ThrowOnError>) => (options.client ?? client).post<RestoreSpamFaxesResponses, RestoreSpamFaxesErrors, ThrowOnError>({
    responseValidator: async (data) => await zRestoreSpamFaxesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/spam-restorations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List audit events, newest first
 */
export const listActivity = <ThrowOnError extends boolean = true>(options?: Options<ListActivityData, ThrowOnError>) => (options?.client ?? client).get<ListActivityResponses, ListActivityErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListActivityResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/activity',
    ...options
});

/**
 * Download audit events; 403 while downloads are off
 */
export const exportActivity = <ThrowOnError extends boolean = true>(options?: Options<ExportActivityData, ThrowOnError>) => (options?.client ?? client).get<ExportActivityResponses, ExportActivityErrors, ThrowOnError>({
    responseType: 'text',
    responseValidator: async (data) => await zExportActivityResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/activity/export',
    ...options
});

/**
 * List the Deleted Log, newest first
 */
export const listDeletedFaxes = <ThrowOnError extends boolean = true>(options?: Options<ListDeletedFaxesData, ThrowOnError>) => (options?.client ?? client).get<ListDeletedFaxesResponses, ListDeletedFaxesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListDeletedFaxesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/deleted-faxes',
    ...options
});

/**
 * Download the Deleted Log; 403 while downloads are off
 */
export const exportDeletedFaxes = <ThrowOnError extends boolean = true>(options?: Options<ExportDeletedFaxesData, ThrowOnError>) => (options?.client ?? client).get<ExportDeletedFaxesResponses, ExportDeletedFaxesErrors, ThrowOnError>({
    responseType: 'text',
    responseValidator: async (data) => await zExportDeletedFaxesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/deleted-faxes/export',
    ...options
});

/**
 * List the newest 100 bulletins
 */
export const listBulletins = <ThrowOnError extends boolean = true>(options?: Options<ListBulletinsData, ThrowOnError>) => (options?.client ?? client).get<ListBulletinsResponses, ListBulletinsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListBulletinsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/bulletins',
    ...options
});

/**
 * Mark a bulletin as read
 */
export const markBulletinRead = <ThrowOnError extends boolean = true>(options: Options<MarkBulletinReadData, ThrowOnError>) => (options.client ?? client).post<MarkBulletinReadResponses, MarkBulletinReadErrors, ThrowOnError>({
    responseValidator: async (data) => await zMarkBulletinReadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/bulletins/{id}/read',
    ...options
});

/**
 * List this account's newest 50 messages
 */
export const listSupportMessages = <ThrowOnError extends boolean = true>(options?: Options<ListSupportMessagesData, ThrowOnError>) => (options?.client ?? client).get<ListSupportMessagesResponses, ListSupportMessagesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListSupportMessagesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/support',
    ...options
});

/**
 * Forward a message to support or sales
 */
export const sendSupportMessage = <ThrowOnError extends boolean = true>(options: Options<SendSupportMessageData, ThrowOnError>) => (options.client ?? client).post<SendSupportMessageResponses, SendSupportMessageErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSendSupportMessageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/support',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});
