import {
  type ApiError,
  type ApiResult,
  isBlockingError,
  isCertificateError,
} from '@/domain/apiResult';
import type { Command } from '@/domain/command';
import type { Computer } from '@/domain/computer';
import type { Room } from '@/domain/room';
import type { HttpTransport } from '@/lib/device/httpTransport';

import { ApiException, toApiResult } from './apiError';
import { createHttpClient, type Endpoint } from './httpClient';
import {
  type Credentials,
  requestCommand,
  requestComputers,
  requestRooms,
  requestToken,
} from './serverApi';

/** Polls would otherwise repeat a rate-limited sign-in every 10 s and keep the limit in force. */
const RATE_LIMIT_BACKOFF_MS = 60_000;

/** The signed-in calls of one connection. After a blocking error only `signIn` reaches the server. */
export interface Session {
  signIn(): Promise<ApiResult<unknown>>;
  fetchRooms(): Promise<ApiResult<Room[]>>;
  fetchComputers(serverRoomId: string, signal: AbortSignal): Promise<ApiResult<Computer[]>>;
  /** The value holds the ids of the computers that failed. */
  sendCommand(serverRoomId: string, command: Command): Promise<ApiResult<ReadonlySet<string>>>;
}

interface SessionOptions {
  transport: HttpTransport;
  endpoint: Endpoint;
  initialToken: string | null;
  readCredentials(): Promise<Credentials | null>;
  onBlockChange(error: ApiError | null): void;
}

/** Signs in once without a session, for the connection editor. The value is the token. */
export function verifyCredentials(
  transport: HttpTransport,
  endpoint: Endpoint,
  credentials: Credentials,
): Promise<ApiResult<string>> {
  return toApiResult(requestToken(createHttpClient(transport, endpoint), credentials));
}

export function createSession(options: SessionOptions): Session {
  const plainHttp = createHttpClient(options.transport, options.endpoint);
  const signedInHttp = createHttpClient(options.transport, options.endpoint);
  let token = options.initialToken;
  let pendingSignIn: Promise<string> | null = null;
  let blockingError: ApiError | null = null;
  let rateLimit: { error: ApiError; expiresAt: number } | null = null;

  function setBlockingError(error: ApiError | null): void {
    // A repeated certificate error can carry another fingerprint.
    if (error?.kind === blockingError?.kind && !(error && isCertificateError(error))) return;
    blockingError = error;
    options.onBlockChange(error);
  }

  async function runRequest<Value>(request: Promise<Value>): Promise<ApiResult<Value>> {
    const result = await toApiResult(request);
    if (!result.ok && isBlockingError(result.error)) setBlockingError(result.error);
    return result;
  }

  async function requestNewToken(): Promise<string> {
    if (rateLimit && Date.now() < rateLimit.expiresAt) throw new ApiException(rateLimit.error);
    const credentials = await options.readCredentials();
    if (credentials === null) throw new ApiException({ kind: 'missingSecret' });

    const result = await verifyCredentials(options.transport, options.endpoint, credentials);
    if (result.ok) return result.value;
    const { error } = result;
    if (error.kind === 'rateLimited') {
      rateLimit = { error, expiresAt: Date.now() + RATE_LIMIT_BACKOFF_MS };
    }
    // A disabled account is a refusal like a wrong password: polling must not repeat it.
    throw new ApiException(
      error.kind === 'forbidden' ? { ...error, kind: 'invalidCredentials' } : error,
    );
  }

  /** Concurrent callers share one sign-in. */
  function renewToken(): Promise<string> {
    token = null;
    pendingSignIn ??= requestNewToken()
      .then((newToken) => (token = newToken))
      .catch((exception: ApiException) => {
        // Set here as well, because the request that started the sign-in may have been aborted.
        if (isBlockingError(exception.error)) setBlockingError(exception.error);
        throw exception;
      })
      .finally(() => (pendingSignIn = null));
    return pendingSignIn;
  }

  function throwIfBlocked(): void {
    if (blockingError) throw new ApiException(blockingError);
  }

  async function getAuthorization(): Promise<string> {
    throwIfBlocked();
    const currentToken = token ?? (await renewToken());
    // Another request can meet a blocking error during the sign-in.
    throwIfBlocked();
    return `Bearer ${currentToken}`;
  }

  /** With a token at hand nothing is awaited, so the request leaves before React renders the tap. */
  async function sendSignedIn<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
    signedInHttp.defaults.headers.Authorization =
      token && !blockingError ? `Bearer ${token}` : await getAuthorization();
    return sendRequest();
  }

  signedInHttp.interceptors.response.use(async (response) => {
    if (response.status !== 401) return response;
    const { config } = response;
    // A refusal of an older token must not discard the one that has replaced it.
    if (config.headers.Authorization === `Bearer ${token}`) token = null;
    config.headers.setAuthorization(await getAuthorization());
    // plainHttp has no interceptors, so the request is repeated at most once.
    return plainHttp.request(config);
  });

  return {
    signIn: () => runRequest(renewToken().then(() => setBlockingError(null))),
    fetchRooms: () => runRequest(sendSignedIn(() => requestRooms(signedInHttp))),
    fetchComputers: (serverRoomId, signal) =>
      runRequest(sendSignedIn(() => requestComputers(signedInHttp, serverRoomId, signal))),
    sendCommand: (serverRoomId, command) =>
      runRequest(sendSignedIn(() => requestCommand(signedInHttp, serverRoomId, command))),
  };
}
