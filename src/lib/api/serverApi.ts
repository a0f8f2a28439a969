import type { AxiosInstance, AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import type { Command } from '@/domain/command';
import type { Computer } from '@/domain/computer';
import type { Room } from '@/domain/room';

import { ApiException, mapErrorResponse } from './apiError';
import {
  commandResponseSchema,
  computersResponseSchema,
  roomsResponseSchema,
  sessionResponseSchema,
} from './responseSchemas';

// The server's five calls. Each rejects with an ApiException.

export interface Credentials {
  username: string;
  password: string;
}

export async function requestToken(http: AxiosInstance, credentials: Credentials): Promise<string> {
  const response = await http.post('/api/v1/session', credentials);
  return parseResponse(response, sessionResponseSchema).token;
}

export async function requestRooms(http: AxiosInstance): Promise<Room[]> {
  return parseResponse(await http.get('/api/v1/rooms'), roomsResponseSchema).rooms;
}

/** Most polls repeat the previous response, and validating it is most of their cost. */
const lastPolls = new WeakMap<AxiosInstance, { responseText: string; computers: Computer[] }>();

export async function requestComputers(
  http: AxiosInstance,
  serverRoomId: string,
  signal: AbortSignal,
): Promise<Computer[]> {
  const response = await http.get(`${getRoomPath(serverRoomId)}/computers`, { signal });
  const { responseText } = response.request as { responseText: string };
  const lastPoll = lastPolls.get(http);
  if (response.status === 200 && lastPoll?.responseText === responseText) return lastPoll.computers;

  const { computers } = parseResponse(response, computersResponseSchema);
  lastPolls.set(http, { responseText, computers });
  return computers;
}

/** Resolves to the ids of the computers that failed. */
export async function requestCommand(
  http: AxiosInstance,
  serverRoomId: string,
  { action, targets }: Command,
): Promise<ReadonlySet<string>> {
  const roomPath = getRoomPath(serverRoomId);
  const computerIds = targets.map(({ serverComputerId }) => serverComputerId);
  const response = await (action.type === 'lock'
    ? http.post(`${roomPath}/locks`, { lock: action.lock, enabled: action.enabled, computerIds })
    : http.post(`${roomPath}/power`, { action: action.power, computerIds }));
  return new Set(parseResponse(response, commandResponseSchema).failedComputerIds);
}

function getRoomPath(serverRoomId: string): string {
  // No encoding keeps these from being resolved as dot segments, which would address another path.
  if (serverRoomId === '.' || serverRoomId === '..') {
    throw new ApiException({ kind: 'roomNotFound', reason: null });
  }
  return `/api/v1/rooms/${encodeURIComponent(serverRoomId)}`;
}

function parseResponse<Body>({ status, data }: AxiosResponse, schema: z.ZodMiniType<Body>): Body {
  if (status !== 200) throw new ApiException(mapErrorResponse(status, data));
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const isTooLarge = result.error.issues.some(({ code }) => code === 'too_big');
  throw new ApiException({ kind: isTooLarge ? 'responseTooLarge' : 'unexpectedResponse' });
}
