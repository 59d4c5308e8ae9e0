import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode, Fax, FaxList, Sender } from '../../../src/api';
import { createRefusalError, createResponse, parseTarget } from '../adapterMessages';
import { createId, SETTINGS } from '../sampleResponses';
import { createIndexedFax, createOutboundFields, createProfile, MEMBER_ID } from './fixtures';

export interface StandInRequest {
  /** Such as "PATCH /faxes/{id}". */
  route: string;
  id: string;
  query: URLSearchParams;
  key: string;
  body: Record<string, unknown>;
  config: InternalAxiosRequestConfig;
}

export interface Fault {
  /** `request` is lost before the server sees it, and `response` after the server applied it. */
  loss?: 'request' | 'response';
  refusal?: { status: number; code: ErrorCode; message?: string };
  requestDelayMs?: number;
  responseDelayMs?: number;
}

const ID_PATTERN = /[0-9a-f-]{36}/;
const isInInbox = (fax: Fax): boolean => fax.direction === 'in' && !fax.archived && !fax.hidden;

// Written apart from the app's rules, so that a test can compare the two.
const FILTERS: Record<string, (fax: Fax) => boolean> = {
  all: isInInbox,
  new: fax => isInInbox(fax) && fax.status === 'New',
  archived: fax => fax.archived,
  sent: fax => fax.direction === 'out',
};

function delay(delayMs = 0): Promise<void> {
  return delayMs > 0 ? new Promise(resolve => setTimeout(resolve, delayMs)) : Promise.resolve();
}

function parseRequest(config: InternalAxiosRequestConfig): StandInRequest {
  const { route, query } = parseTarget(config);
  const { data } = config;
  return {
    route: route.replace(ID_PATTERN, '{id}'),
    id: ID_PATTERN.exec(route)?.[0] ?? '',
    query,
    key: String(config.headers['Idempotency-Key'] ?? ''),
    body: data instanceof FormData ? Object.fromEntries(data) : JSON.parse(data ?? '{}'),
    config,
  };
}

/** An axios adapter with the contract's versions, cursors and idempotency keys, in memory. */
export class StandInServer {
  profile = createProfile();
  senders: Sender[] = [];
  pageSize = 50;
  maxSyncChangeCount = 500;
  providerStaleSince: string | null = null;
  getFault: (request: StandInRequest) => Fault | undefined = () => undefined;
  readonly requests: StandInRequest[] = [];
  /** The writes that took effect, in order. A repeated key takes effect once. */
  readonly appliedWrites: StandInRequest[] = [];

  private readonly faxes = new Map<string, Fax>();
  private readonly deletionVersions = new Map<string, number>();
  private readonly resultsByKey = new Map<string, unknown>();
  private heldPolls: (() => void)[] = [];
  private version = 0;
  private workspaceVersion = 0;
  private faxCount = 0;

  addFax(fields: Partial<Fax> = {}): Fax {
    const fax = createIndexedFax(++this.faxCount, { ...fields, version: this.incrementVersion() });
    this.faxes.set(fax.id, fax);
    return fax;
  }

  addFaxes(count: number): Fax[] {
    return Array.from({ length: count }, () => this.addFax());
  }

  changeFax(id: string, changes: Partial<Fax>): Fax {
    const fax = { ...(this.faxes.get(id) as Fax), ...changes, version: this.incrementVersion() };
    this.faxes.set(id, fax);
    return fax;
  }

  deleteFax(id: string): void {
    this.faxes.delete(id);
    this.deletionVersions.set(id, this.incrementVersion());
  }

  announceWorkspaceChange(): void {
    this.workspaceVersion = this.incrementVersion();
  }

  listFaxes(filter: string): Fax[] {
    return [...this.faxes.values()]
      .filter(FILTERS[filter] ?? (() => false))
      .sort((first, second) => (first.id < second.id ? 1 : -1));
  }

  listRequests(route: string): StandInRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Applies `fault` to the next `count` requests for `route`. */
  failNext(route: string, fault: Fault, count = 1): void {
    const getOtherFault = this.getFault;
    let remainingCount = count;
    this.getFault = request =>
      request.route === route && remainingCount-- > 0 ? fault : getOtherFault(request);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = parseRequest(config);
    this.requests.push(request);
    const { loss, refusal, requestDelayMs, responseDelayMs } = this.getFault(request) ?? {};
    await delay(requestDelayMs);
    if (refusal) {
      const { status, code, message = 'Refused.' } = refusal;
      throw createRefusalError(config, status, { code, message });
    }
    const data = loss === 'request' ? undefined : await this.handleRequest(request);
    await delay(responseDelayMs);
    if (loss) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return createResponse(config, JSON.stringify(data ?? {}));
  };

  private incrementVersion(): number {
    this.heldPolls.splice(0).forEach(release => release());
    return ++this.version;
  }

  private handleRequest(request: StandInRequest): unknown {
    const { route, id, query, key } = request;
    switch (route) {
      case 'POST /auth/verify':
        return { token: 'next-token' };
      case 'GET /me':
        return this.profile;
      case 'GET /settings':
        return SETTINGS;
      case 'GET /senders':
        return { senders: this.senders };
      case 'GET /faxes':
        return query.has('since') ? this.listChanges(query) : this.getPage(query);
      case 'GET /faxes/{id}':
        return this.faxes.get(id);
      case 'GET /faxes/{id}/timeline':
        return { events: [], nextCursor: null };
      case 'GET /fax-counts': {
        const otherCounts = { mine: 0, spam: 0, hidden: 0, sentInProgress: 0, sentFailed: 0 };
        const count = (filter: string): number => Math.min(100, this.listFaxes(filter).length);
        const counts = { new: count('new'), awaitingReply: count('all') };
        return { ...otherCounts, ...counts, archived: count('archived') };
      }
    }
    if (!key || !this.resultsByKey.has(key)) {
      this.appliedWrites.push(request);
      this.resultsByKey.set(key, this.applyWrite(request));
    }
    return this.resultsByKey.get(key);
  }

  private applyWrite({ route, id, key, body }: StandInRequest): unknown {
    const at = new Date().toISOString();
    const record = { ...body, id: key, faxId: id, byMember: MEMBER_ID, at };
    switch (route) {
      case 'PATCH /faxes/{id}':
        return this.changeFax(id, body);
      case 'PUT /faxes/{id}/assignee':
        return this.changeFax(id, { assigneeId: body.assigneeId as string });
      case 'POST /faxes/{id}/notes':
        this.changeFax(id, {});
        return record;
      case 'POST /outbound-faxes':
        if (body.replyToFaxId) {
          this.changeFax(String(body.replyToFaxId), { status: 'Replied', category: 'RepliedFax' });
        }
        return this.addFax(createOutboundFields(String(body.toNumber), key));
      case 'POST /outbound-faxes/{id}/cancel':
        return this.changeFax(id, { status: 'Failed' });
      case 'POST /bulk-replies': {
        const batch = { createdBy: MEMBER_ID, state: 'queued', createdAt: at, outboundFaxes: [] };
        return { ...body, ...batch, id: createId(800_000) };
      }
      default:
        return undefined;
    }
  }

  private createList(fields: Partial<FaxList>): FaxList {
    return {
      faxes: [],
      nextCursor: null,
      syncCursor: String(this.version),
      deletedFaxIds: [],
      isReset: false,
      isWorkspaceChanged: false,
      providerStaleSince: this.providerStaleSince,
      ...fields,
    };
  }

  private getPage(query: URLSearchParams): FaxList {
    const cursor = query.get('cursor');
    const rows = this.listFaxes(query.get('filter') ?? 'all').filter(
      ({ id }) => !cursor || id < cursor,
    );
    const faxes = rows.slice(0, this.pageSize);
    const nextCursor = rows.length > faxes.length ? faxes[faxes.length - 1]?.id : null;
    return this.createList({ faxes, nextCursor });
  }

  private async listChanges(query: URLSearchParams): Promise<FaxList> {
    const since = Number(query.get('since'));
    if (since === this.version) {
      const change = new Promise<void>(resolve => this.heldPolls.push(resolve));
      await Promise.race([change, delay(Number(query.get('timeoutSeconds')) * 1000)]);
    }
    const faxes = [...this.faxes.values()].filter(({ version }) => version > since);
    if (faxes.length > this.maxSyncChangeCount) {
      return this.createList({ isReset: true });
    }
    const deletions = [...this.deletionVersions].filter(([, version]) => version > since);
    return this.createList({
      faxes,
      deletedFaxIds: deletions.map(([id]) => id),
      isWorkspaceChanged: this.workspaceVersion > since,
    });
  }
}
