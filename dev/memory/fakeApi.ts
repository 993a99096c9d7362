import { createHash } from 'node:crypto';

import { AxiosError, AxiosHeaders, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Clock, Network } from '@/adapters/system';
import type { components } from '@/api/schema.generated';

import type { FakePurchase } from '../standIns/billing';
import { SimulatedSocket } from '../standIns/SimulatedSocket';
import type { Credentials } from '../startingState';

type Schemas = components['schemas'];

export const TEST_SIGN_IN_CODE = '482913';
export const TEST_SESSION: Schemas['Session'] = {
  token: 'test-token',
  accountId: '3f0c9a52-7d1e-4b6a-9c48-2e5f8a1b7d30',
  isExistingAccount: false,
};

export const TEST_CREDENTIALS: Credentials = {
  token: TEST_SESSION.token,
  session: { accountId: TEST_SESSION.accountId, email: 'owner@example.com', isExistingAccount: false },
};

export interface ApiRequest {
  /** The method and path, such as `PUT /assets/logo`. */
  route: string;
  body: unknown;
}

export interface ApiReply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** An in-memory server with one account, for tests that render screens. The Playwright flows use the real one. */
export interface FakeApi {
  requests: ApiRequest[];
  /** Answers every later request to `route` with `reply`. Null restores the normal answer. */
  setReply(route: string, reply: ApiReply | null): void;
  publishEvent(event: Schemas['Event']): void;
  transport: AxiosAdapter;
  openSocket: Network['openSocket'];
}

export function createErrorReply(status: number, code: Schemas['ErrorCode'], retryAfterSeconds?: number): ApiReply {
  return { status, body: { code, message: code, retryAfterSeconds } };
}

export function createFakeApi(clock: Clock): FakeApi {
  const requests: ApiRequest[] = [];
  const repliesByRoute = new Map<string, ApiReply | null>();
  const assetsByPath = new Map<string, { content: ArrayBuffer; etag: string }>();
  const sockets: SimulatedSocket[] = [];
  let purchase: FakePurchase | null = null;

  function publishEvent(event: Schemas['Event']): void {
    sockets.forEach((socket) => socket.receiveMessage(JSON.stringify(event)));
  }

  function getEntitlement(): Schemas['Entitlement'] {
    if (!purchase) return { productId: null, active: false, expiresAt: null };
    const { productId, expiresAt } = purchase;
    return { productId, expiresAt, active: new Date(expiresAt) > clock.getNow() };
  }

  async function answerAssetRequest(config: InternalAxiosRequestConfig): Promise<ApiReply> {
    const path = config.url!;
    if (config.method === 'delete') {
      assetsByPath.delete(path);
      return { status: 204 };
    }
    if (config.method === 'put') {
      const content = await (config.data.get('file') as Blob).arrayBuffer();
      const etag = `"${createHash('sha256').update(new Uint8Array(content)).digest('hex')}"`;
      assetsByPath.set(path, { content, etag });
      return { status: 200, body: { etag }, headers: { etag } };
    }
    const asset = assetsByPath.get(path);
    if (!asset) return createErrorReply(404, 'asset_not_found');
    const headers = { etag: asset.etag, 'content-type': 'image/png' };
    const isCurrent = config.headers.get('If-None-Match') === asset.etag;
    return isCurrent ? { status: 304, headers } : { status: 200, body: asset.content, headers };
  }

  async function answerRequest({ route, body }: ApiRequest, config: InternalAxiosRequestConfig): Promise<ApiReply> {
    if (route === 'POST /auth/code') return { status: 204 };
    if (route === 'POST /auth/session') {
      const isCorrect = (body as Schemas['SessionRequest']).code === TEST_SIGN_IN_CODE;
      return isCorrect ? { status: 201, body: TEST_SESSION } : createErrorReply(422, 'wrong_code');
    }
    if (config.headers.get('Authorization') !== `Bearer ${TEST_SESSION.token}`) {
      return createErrorReply(401, 'unauthorized');
    }
    if (route === 'DELETE /auth/session' || route === 'DELETE /account') return { status: 204 };
    if (route === 'GET /entitlements/current') return { status: 200, body: getEntitlement() };
    if (route === 'POST /entitlements/verify') {
      const previousJson = JSON.stringify(getEntitlement());
      purchase = JSON.parse((body as Schemas['VerificationRequest']).receipt);
      if (JSON.stringify(getEntitlement()) !== previousJson) publishEvent({ type: 'entitlement_changed' });
      return { status: 200, body: getEntitlement() };
    }
    if (config.url?.startsWith('/assets/')) return answerAssetRequest(config);
    return createErrorReply(404, 'route_not_found');
  }

  return {
    requests,
    publishEvent,
    setReply: (route, reply) => void repliesByRoute.set(route, reply),
    async transport(config) {
      const request = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      };
      requests.push(request);
      const { status, body, headers } = repliesByRoute.get(request.route) ?? (await answerRequest(request, config));
      const response = { status, statusText: '', data: body, headers: new AxiosHeaders(headers), config };
      if (config.validateStatus?.(status) ?? true) return response;
      throw new AxiosError(`Request failed with status code ${status}`, undefined, config, request, response);
    },
    openSocket(_url, token) {
      const socket = new SimulatedSocket({ isAccepted: token === TEST_SESSION.token });
      sockets.push(socket);
      return socket.asWebSocket();
    },
  };
}
