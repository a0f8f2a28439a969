import { Hono } from 'hono';

import { createErrorResponse } from './errors';
import { injectFaults, recordRequest, requireAccess, type ApiEnv } from './middleware';
import { lockBodySchema, powerBodySchema, sessionBodySchema } from './requestSchemas';
import type { ServerState } from './ServerState';

const COMMAND_CALLS = [
  { call: 'locks', bodySchema: lockBodySchema },
  { call: 'power', bodySchema: powerBodySchema },
] as const;

/** The five calls of docs/openapi.yaml, relative to `/api`. */
export function createApiRoutes(state: ServerState): Hono<ApiEnv> {
  const routes = new Hono<ApiEnv>();
  routes.use(recordRequest(state));

  routes.post('/v1/session', injectFaults(state, 'session'), (context) => {
    const credentials = sessionBodySchema.safeParse(context.var.body).data;
    if (!credentials) return createErrorResponse('invalid_request');
    const token = state.sessions.createSession(credentials);
    return token ? context.json({ token }) : createErrorResponse('invalid_credentials');
  });

  routes.get('/v1/rooms', injectFaults(state, 'rooms'), requireAccess(state, 'view'), (context) =>
    context.json({ rooms: [...state.roomsById.values()].map((room) => room.getSummary()) }),
  );

  routes.get(
    '/v1/rooms/:roomId/computers',
    injectFaults(state, 'computers'),
    requireAccess(state, 'view'),
    (context) => {
      const room = state.roomsById.get(context.req.param('roomId'));
      if (!room) return createErrorResponse('room_not_found');
      // The contract promises no order; reversing exposes a client that relies on one.
      return context.json({ computers: room.getComputers().reverse() });
    },
  );

  for (const { call, bodySchema } of COMMAND_CALLS) {
    routes.post(
      `/v1/rooms/:roomId/${call}`,
      injectFaults(state, call),
      requireAccess(state, 'command'),
      (context) => {
        const roomId = context.req.param('roomId');
        if (!state.roomsById.has(roomId)) return createErrorResponse('room_not_found');
        const body = bodySchema.safeParse(context.var.body).data;
        if (!body) return createErrorResponse('invalid_request');
        const failedComputerIds = state.executeCommand({ roomId, ...body }, context.var.faults);
        return context.json({ failedComputerIds });
      },
    );
  }

  routes.all('*', () => createErrorResponse('unsupported_interface'));
  return routes;
}
