import type { FaxFilter } from './generated';

/** A function called without its last argument returns the prefix of all such keys. */
export const queryKeys = {
  profile: ['profile'],
  settings: ['settings'],
  members: ['members'],
  subscription: ['subscription'],
  senders: ['senders'],
  spamNumbers: ['spamNumbers'],
  exclusions: ['exclusions'],
  bulletins: ['bulletins'],
  supportMessages: ['supportMessages'],
  recentRecipients: ['recentRecipients'],
  deviceRegistration: ['deviceRegistration'],
  syncStatus: ['syncStatus'],
  syncStart: ['syncStart'],
  faxCache: ['faxCache'],
  faxCounts: ['faxCounts'],
  faxList: (filter: FaxFilter) => ['faxList', filter],
  faxSearch: (search: object) => ['faxSearch', search],
  fax: (...id: [string?]) => ['fax', ...id],
  timeline: (...faxId: [string?]) => ['timeline', ...faxId],
  confirmation: (faxId: string) => ['confirmation', faxId],
  bulkBatch: (...id: [string?]) => ['bulkBatch', ...id],
  recipient: (...number: [string?]) => ['recipient', ...number],
  activity: (...filter: [object?]) => ['activity', ...filter],
  deletedFaxes: (...filter: [object?]) => ['deletedFaxes', ...filter],
} as const;
