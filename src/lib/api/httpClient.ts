import { type AxiosAdapter, type AxiosInstance, create } from 'axios';
import { randomUUID } from 'expo-crypto';

import { formatServerAddress, type ServerAddress } from '@/domain/serverAddress';
import type { HttpTransport } from '@/lib/device/httpTransport';

import { ApiException } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;

export interface Endpoint extends ServerAddress {
  certificateFingerprint: string | null;
}

/** Resolves for every HTTP status; rejects with an ApiException when there is no response. */
export function createHttpClient(transport: HttpTransport, endpoint: Endpoint): AxiosInstance {
  return create({
    baseURL: `https://${formatServerAddress(endpoint)}`,
    headers: { Accept: 'application/json' },
    adapter: createTransportAdapter(transport, endpoint.certificateFingerprint),
  });
}

function createTransportAdapter(
  transport: HttpTransport,
  fingerprint: string | null,
): AxiosAdapter {
  return async (config) => {
    const requestId = randomUUID();
    const cancelRequest = (): void => transport.cancelRequest(requestId);
    config.signal?.addEventListener?.('abort', cancelRequest);
    const result = await transport.sendRequest({
      requestId,
      url: `${config.baseURL}${config.url}`,
      method: config.method === 'post' ? 'POST' : 'GET',
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data ?? null,
      fingerprint,
      timeoutMs: REQUEST_TIMEOUT_MS,
      maxResponseBytes: MAX_RESPONSE_BYTES,
    });
    config.signal?.removeEventListener?.('abort', cancelRequest);

    if (result.kind !== 'response') throw new ApiException(result);
    const { body, status } = result;
    // axios parses `data`; as with XMLHttpRequest, `request.responseText` keeps the text.
    return {
      data: body,
      status,
      statusText: '',
      headers: {},
      config,
      request: { responseText: body },
    };
  };
}
