import axios, { type AxiosInstance } from 'axios';
import type { Credentials, Role, SubscriptionPhase } from '../src/api/generated';

export interface DevWorkspace {
  workspaceId: string;
  faxNumber: string;
  credentials: Credentials;
  ownerEmail: string;
  ownerToken: string;
  memberEmail: string;
  memberToken: string;
}

export interface TestLogin {
  email: string;
  displayName: string;
  role: Role;
}

export interface SampleWorkspace {
  workspaceId: string;
  credentials: Credentials;
  logins: TestLogin[];
}

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface CaughtPush {
  title: string;
  message: string;
  data: { faxId?: string } | null;
}

export interface Transmission {
  toNumber: string;
  pdfBase64: string;
}

export interface ProviderFaults {
  sendFault?: 'none' | 'busy' | 'drop_response';
  isOutage?: boolean;
  isCredentialRefused?: boolean;
}

export interface InboundFax {
  callerId?: string;
  stationId?: string;
  /** A TIFF or PDF. Without one, the server delivers a sample fax. */
  document?: Uint8Array;
}

/** The dev server's extra routes. */
export interface DevApi {
  createWorkspace(): Promise<DevWorkspace>;
  /** Returns credentials that no workspace uses yet. */
  createProviderAccount(): Promise<Credentials>;
  /** Returns a session token, creating the account if it is new. */
  createSession(email: string): Promise<string>;
  getSampleWorkspace(): Promise<SampleWorkspace>;
  /** Newest first. */
  listMail(to?: string): Promise<CaughtMail[]>;
  /** Oldest first. */
  listPushes(deviceToken: string): Promise<CaughtPush[]>;
  listTransmissions(workspaceId: string): Promise<Transmission[]>;
  /** Returns the provider's ID of the fax, which the server imports at its next poll. */
  deliverFax(workspaceId: string, fax?: InboundFax): Promise<string>;
  setFaults(workspaceId: string, faults: ProviderFaults): Promise<void>;
  setSubscription(
    workspaceId: string,
    change: { state: SubscriptionPhase; trialEndsAt?: string },
  ): Promise<void>;
}

/** A client of its own, which shares no session or interceptor with the app's. */
export function createHttpClient(apiUrl: string, token?: string | null): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return axios.create({ baseURL: apiUrl, headers, proxy: false });
}

export function createDevApi(apiUrl: string): DevApi {
  const http = createHttpClient(`${apiUrl}/dev`);
  return {
    createWorkspace: async () => (await http.post('/workspaces')).data,
    createProviderAccount: async () => (await http.post('/provider-accounts')).data,
    createSession: async email => (await http.post('/sessions', { email })).data.token,
    getSampleWorkspace: async () => (await http.get('/sample')).data,
    listMail: async to => (await http.get('/mail', { params: { to } })).data,
    listPushes: async token => (await http.get('/pushes', { params: { token } })).data,
    listTransmissions: async workspaceId =>
      (await http.get(`/workspaces/${workspaceId}/transmissions`)).data,
    async deliverFax(workspaceId, { document, ...params } = {}) {
      const { data } = await http.post(`/workspaces/${workspaceId}/inbound`, document, {
        params,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
      return data.providerFaxId;
    },
    async setFaults(workspaceId, faults) {
      await http.put(`/workspaces/${workspaceId}/faults`, faults);
    },
    async setSubscription(workspaceId, change) {
      await http.put(`/workspaces/${workspaceId}/subscription`, change);
    },
  };
}

export interface SignInMail {
  code: string;
  /** What the page behind the e-mailed link launches. */
  appLink: string;
}

/** Returns null for any other kind of mail. */
export function parseSignInMail({ text }: CaughtMail): SignInMail | null {
  const token = /\/auth\/link\?token=(\S+)/.exec(text)?.[1];
  const code = /(?:^|\s)(\d{4} ?\d{4})(?:[\s.]|$)/.exec(text)?.[1];
  return token && code
    ? { code: code.replace(' ', ''), appLink: `faxroom://sign-in?token=${token}` }
    : null;
}
