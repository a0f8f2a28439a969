import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ipRestriction } from 'hono/ip-restriction';
import { z } from 'zod';

import type { ReplaceableCertificate } from './certificate';
import type { FakeServer } from './createFakeServer';
import { faultsSchema } from './faults';
import { lockBodySchema, sessionBodySchema } from './requestSchemas';
import { generateSchool, SEED_SCHOOL } from './school';

const computerUpdateSchema = z
  .strictObject({
    online: z.boolean(),
    loggedInUser: z.string().nullable(),
    mac: z.string().nullable(),
  })
  .partial();

// The maxima exceed the app's limits, so that its refusals can be tried.
const schoolSizeSchema = z.strictObject({
  roomCount: z.int().min(0).max(2500),
  computerCount: z.int().min(0).max(1500),
});

function createControlErrorResponse(error: Error): Response {
  if (error instanceof HTTPException) return error.getResponse();
  if (error instanceof RangeError) return new Response(`${error.message}\n`, { status: 404 });
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  return new Response(`${message}\n`, { status: 400 });
}

/** Exposes the `FakeServer` controls to loopback clients, relative to `/control`. */
export function createControlRoutes(server: FakeServer, certificate: ReplaceableCertificate): Hono {
  const routes = new Hono();
  routes.use(ipRestriction(getConnInfo, { allowList: ['127.0.0.1', '::1'] }));
  routes.onError(createControlErrorResponse);

  routes.get('/faults', (context) => context.json(server.getFaults()));

  routes.post('/faults', async (context) => {
    server.setFaults(faultsSchema.partial().parse(await context.req.json()));
    return context.json(server.getFaults());
  });

  routes.delete('/faults', (context) => {
    server.resetFaults();
    return context.json(server.getFaults());
  });

  routes.delete('/sessions', (context) => {
    server.expireSessions();
    return context.body(null, 204);
  });

  routes.post('/password', async (context) => {
    const { username, password } = sessionBodySchema.parse(await context.req.json());
    server.setPassword(username, password);
    return context.body(null, 204);
  });

  routes.post('/certificate', async (context) =>
    context.json({ fingerprint: await certificate.replaceCertificate() }),
  );

  routes.post('/school', async (context) => {
    server.setRooms(generateSchool(schoolSizeSchema.parse(await context.req.json())));
    return context.body(null, 204);
  });

  routes.delete('/school', (context) => {
    server.setRooms(SEED_SCHOOL);
    return context.body(null, 204);
  });

  routes.delete('/rooms/:roomId', (context) => {
    server.removeRoom(context.req.param('roomId'));
    return context.body(null, 204);
  });

  routes.post('/rooms/:roomId/locks', async (context) => {
    const { computerIds, lock, enabled } = lockBodySchema.parse(await context.req.json());
    server.setLock(context.req.param('roomId'), computerIds, lock, enabled);
    return context.body(null, 204);
  });

  routes.post('/rooms/:roomId/computers/:computerId', async (context) => {
    const { roomId, computerId } = context.req.param();
    server.updateComputer(roomId, computerId, computerUpdateSchema.parse(await context.req.json()));
    return context.body(null, 204);
  });

  routes.delete('/rooms/:roomId/computers/:computerId', (context) => {
    const { roomId, computerId } = context.req.param();
    server.removeComputers(roomId, [computerId]);
    return context.body(null, 204);
  });

  return routes;
}
