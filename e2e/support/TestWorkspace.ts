import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import {
  createHttpClient,
  type DevApi,
  type DevWorkspace,
  type ProviderFaults,
  type Transmission,
} from '../../dev/devApi';
import type { Credentials, Fax, FaxList } from '../../src/api/generated';
import { API_URL } from './addresses';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../server/internal/document/testdata');

/** Imani Okafor of Harbor Family Clinic, in the fake address book. */
export const CONTACT_FAX_NUMBER = '+14155550142';
export const SPAM_NUMBER = '+18005550199';

/** Options of `deliverFax`. */
export const THREE_PAGES = { fixture: 'inbound/three_pages.tif' };

/** `name` is relative to server/internal/document/testdata. */
export function getFixturePath(name: string): string {
  return path.join(FIXTURE_DIRECTORY, name);
}

export interface TestUser {
  email: string;
  token: string;
  /** Calls the API as this user. */
  api: AxiosInstance;
}

function createTestUser(email: string, token: string): TestUser {
  return { email, token, api: createHttpClient(API_URL, token) };
}

/** "Northgate Imaging": empty, on trial, owned by Maya Chen, with Dana Ortiz as a member. */
export class TestWorkspace {
  readonly id: string;
  readonly faxNumber: string;
  readonly credentials: Credentials;
  readonly owner: TestUser;
  readonly member: TestUser;
  private readonly devApi: DevApi;

  constructor(devApi: DevApi, workspace: DevWorkspace) {
    this.devApi = devApi;
    this.id = workspace.workspaceId;
    this.faxNumber = workspace.faxNumber;
    this.credentials = workspace.credentials;
    this.owner = createTestUser(workspace.ownerEmail, workspace.ownerToken);
    this.member = createTestUser(workspace.memberEmail, workspace.memberToken);
  }

  /** Resolves once the server has imported the fax. */
  async deliverFax({
    callerId = CONTACT_FAX_NUMBER,
    stationId = '',
    fixture = 'inbound/g4_fine.tif',
  } = {}): Promise<Fax> {
    const { api } = this.owner;
    let { syncCursor } = (await api.get<FaxList>('/faxes')).data;
    const document = await readFile(getFixturePath(fixture));
    const providerFaxId = await this.devApi.deliverFax(this.id, { callerId, stationId, document });
    await api.post('/provider-polls');

    let deliveredFax: Fax | undefined;
    await expect
      .poll(
        async () => {
          const params = { since: syncCursor, timeoutSeconds: 2 };
          const { data } = await api.get<FaxList>('/faxes', { params });
          syncCursor = data.syncCursor;
          deliveredFax = data.faxes.find(fax => fax.providerFaxId === providerFaxId);
          return deliveredFax;
        },
        { message: `Import of fixture "${fixture}"`, intervals: [0] },
      )
      .toBeDefined();
    return deliveredFax!;
  }

  async getFax(faxId: string): Promise<Fax> {
    return (await this.owner.api.get<Fax>(`/faxes/${faxId}`)).data;
  }

  listTransmissions(): Promise<Transmission[]> {
    return this.devApi.listTransmissions(this.id);
  }

  setFaults(faults: ProviderFaults): Promise<void> {
    return this.devApi.setFaults(this.id, faults);
  }

  setSubscription(change: Parameters<DevApi['setSubscription']>[1]): Promise<void> {
    return this.devApi.setSubscription(this.id, change);
  }
}
