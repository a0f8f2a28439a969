import type { MiddlewareHandler } from 'hono';

import { createErrorResponse } from './errors';
import { selectFaults, type ApiCall, type Faults } from './faults';
import { lockBodySchema } from './requestSchemas';
import type { ServerState } from './ServerState';

export interface ApiEnv {
  Variables: { body: unknown; faults: Faults };
}
type ApiMiddleware = MiddlewareHandler<ApiEnv>;

const BAD_GATEWAY_PAGE = '<!doctype html><title>502 Bad Gateway</title><h1>Bad Gateway</h1>';

/** Appends the request to `state.requests` and sets the `body` variable. */
export function recordRequest(state: ServerState): ApiMiddleware {
  return async (context, next) => {
    const body: unknown = await context.req.json().catch(() => null);
    const { method, url } = context.req;
    state.requests.push({ method, path: new URL(url).pathname, body });
    context.set('body', body);
    await next();
  };
}

function createFaultResponse(faults: Faults): Response | null {
  if (faults.maintenanceExpired) return createErrorResponse('maintenance_expired');
  if (faults.unsupportedInterface) return createErrorResponse('unsupported_interface');
  if (faults.rateLimited) return createErrorResponse('rate_limited');
  if (faults.serverError) return createErrorResponse('internal_error');
  if (faults.malformedBody) return Response.json({ status: 'ok' });
  if (faults.redirect) {
    return new Response(null, { status: 302, headers: { Location: '/api/login' } });
  }
  if (faults.htmlError) {
    const headers = { 'Content-Type': 'text/html' };
    return new Response(BAD_GATEWAY_PAGE, { status: 502, headers });
  }
  return null;
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Applies the faults that match `call` and sets the `faults` variable. */
export function injectFaults(state: ServerState, call: ApiCall): ApiMiddleware {
  return async (context, next) => {
    const lock = lockBodySchema.safeParse(context.var.body).data?.lock;
    const faults = selectFaults(state.faults, call, lock);
    context.set('faults', faults);
    if (faults.hang) await waitForever();

    const faultResponse = createFaultResponse(faults);
    if (faultResponse) context.res = faultResponse;
    else await next();

    if (faults.hangAfterExecuting) await waitForever();
    if (faults.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, faults.latencyMs));
  };
}

export function requireAccess(state: ServerState, access: 'view' | 'command'): ApiMiddleware {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1];
    const account = token && state.sessions.findAccountByToken(token);
    if (!account) return createErrorResponse('session_expired');
    if (access === 'command' && !account.canSendCommands) return createErrorResponse('forbidden');
    return next();
  };
}
